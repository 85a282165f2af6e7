import { createContext } from "react";

/** True while the company's deletion is pending, when nothing is on sale or served. */
export const SalesStoppedContext = createContext(false);

export const SALES_STOPPED = { label: "Sales stopped", tone: "warning" } as const;
