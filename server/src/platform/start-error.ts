/** A reason not to run that the installer can act on; shown without a stack. */
export class StartError extends Error {}
