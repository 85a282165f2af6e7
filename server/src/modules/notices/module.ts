import type { Module } from "../../platform/module";

export const noticesModule: Module = { routes: [] };
