import type { Module } from "../../platform/module";

export const invoicesModule: Module = { routes: [] };
