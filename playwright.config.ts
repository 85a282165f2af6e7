import { defineConfig } from "@playwright/test";

import { findBrowser } from "./scripts/browser";

export default defineConfig({
	testDir: "e2e",
	timeout: 180_000,
	expect: { timeout: 20_000 },
	workers: 2,
	forbidOnly: Boolean(process.env.CI),
	reporter: "list",
	use: {
		viewport: { width: 390, height: 844 },
		// Far from IST, so that any use of the browser's zone fails a test.
		timezoneId: "America/Los_Angeles",
		locale: "en-IN",
		actionTimeout: 30_000,
		// A service worker hides requests from page.route. Tests of offline reloads turn it on.
		serviceWorkers: "block",
		screenshot: "only-on-failure",
		launchOptions: { executablePath: findBrowser() },
	},
});
