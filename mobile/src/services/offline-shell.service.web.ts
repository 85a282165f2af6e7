const WORKERS = { office: "/service-worker.js", driver: "/driver-worker.js" };

/** Lets the console open without a connection. Browsers allow this only over HTTPS and on localhost. */
export const keepAppForOffline = (part: keyof typeof WORKERS): void => {
	if (!__DEV__) navigator.serviceWorker?.register(WORKERS[part]).catch(() => {});
};
