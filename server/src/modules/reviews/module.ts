import type { Module } from "../../platform/module";

export const reviewsModule: Module = { routes: [] };
