import { join } from "node:path";

// The build sets BUNDLED, and puts its files one folder below the package's root.
declare const BUNDLED: boolean | undefined;
const packageRoot = join(import.meta.dirname, typeof BUNDLED === "undefined" ? "../../.." : "..");

export const MIGRATIONS_DIR = join(packageRoot, "server/migrations");
export const WEB_DIR = join(packageRoot, "dist/web");
