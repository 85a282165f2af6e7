import type { Module } from "../../platform/module";

export const faresModule: Module = { routes: [] };
