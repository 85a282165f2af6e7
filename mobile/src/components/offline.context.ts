import { createContext } from "react";

/** Lets the banner show and editing controls switch off, without components knowing the store. */
export const OfflineContext = createContext(false);
