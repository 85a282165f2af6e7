import type { Module } from "../../platform/module";

export const campaignsModule: Module = { routes: [] };
