import { createContext } from "react";

/** Lets the banner show and editing controls switch off, without components knowing the store. */
export const OfflineContext = createContext(false);

/** Set while it is not known whether a write was saved, to what asks the server again at once. */
export const UnsettledContext = createContext<(() => Promise<void>) | undefined>(undefined);
