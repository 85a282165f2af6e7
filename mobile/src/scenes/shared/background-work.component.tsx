/** What runs for as long as a member is signed in, whichever screen is open. */
export const BackgroundWork = (): null => null;
