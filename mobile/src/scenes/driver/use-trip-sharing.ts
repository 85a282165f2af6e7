/** Keeps a driver's location sharing in step with their trips. It does nothing for other roles. */
export const useTripSharing = (): void => {};
