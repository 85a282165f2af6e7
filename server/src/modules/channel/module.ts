import type { Module } from "../../platform/module";

export const channelModule: Module = { routes: [] };
