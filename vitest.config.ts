import { defineConfig } from "vitest/config";

export default defineConfig({
	test: {
		// Far from IST, so that any use of the machine's zone fails a test.
		env: { TZ: "America/Los_Angeles" },
		testTimeout: 300_000,
		hookTimeout: 300_000,
		projects: [
			{ extends: true, test: { name: "domain", include: ["domain/src/**/*.test.ts"] } },
			{
				extends: true,
				test: {
					name: "server",
					include: ["server/src/**/*.test.ts"],
					globalSetup: "server/src/testing/global-setup.ts",
				},
			},
		],
	},
});
