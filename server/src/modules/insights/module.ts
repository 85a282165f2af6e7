import type { Module } from "../../platform/module";

export const insightsModule: Module = { routes: [] };
