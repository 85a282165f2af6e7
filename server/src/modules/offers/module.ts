import type { Module } from "../../platform/module";

export const offersModule: Module = { routes: [] };
