/** Lets the console open without a connection. Browsers allow this only over HTTPS and on localhost. */
export const keepAppForOffline = (): void => {
	if (!__DEV__) navigator.serviceWorker?.register("/service-worker.js").catch(() => {});
};
