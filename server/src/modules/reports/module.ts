import type { Module } from "../../platform/module";

export const reportsModule: Module = { routes: [] };
