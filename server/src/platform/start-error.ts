/** A reason not to run that the installer can act on; shown without a stack. */
export class StartError extends Error {}

/** Another process holds the embedded database. */
export class FolderInUse extends StartError {}
