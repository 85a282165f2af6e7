/** A phone has the app installed. Only the web build needs keeping for offline use. */
export const keepAppForOffline = (_part: "office" | "driver"): void => {};
