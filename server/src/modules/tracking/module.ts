import type { Module } from "../../platform/module";

export const trackingModule: Module = { routes: [] };
