import { createContext } from "react";

/** The width that the side rail takes, or 0. Sheets and flashes centre on what it leaves. */
export const RailContext = createContext(0);

/** True in a screen that the side rail lists, which needs no Back beside it. */
export const ModuleContext = createContext(false);
