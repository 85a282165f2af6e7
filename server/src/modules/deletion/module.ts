import type { Module } from "../../platform/module";

export const deletionModule: Module = { routes: [] };
