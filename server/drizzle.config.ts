import { defineConfig } from "drizzle-kit";

export default defineConfig({
	dialect: "postgresql",
	casing: "snake_case",
	schema: ["./server/src/1-records/tables/*.ts", "./server/src/platform/database/tables.ts"],
	out: "./server/migrations",
});
