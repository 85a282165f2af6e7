import { standInEndpoints } from "@bus-console/domain/contract/stand-in";

import { startServerProcess } from "../server/src/testing/server-process";
import { button, expect, openAs, test, words } from "./fixtures";

// The demo has what these screens need: months of trips, rivals, and the night's jobs already run.
test("thin market data, beside a benchmark, the charts, the best routes and the invoices", async ({
	page,
}) => {
	const demo = await startServerProcess({}, { entry: "stand-in/main.ts" });
	try {
		const admin = await demo.clientWith().call(standInEndpoints.signIn, { body: { role: "admin" } });
		await openAs(page, demo.origin, admin, "/insights");
		const tab = (name: string) => page.getByRole("tab", { name, exact: true }).click();
		const card = (title: string) =>
			page.getByText(title, { exact: true }).filter({ visible: true }).locator("../../..");

		await expect(page.getByRole("img", { name: "Chart of occupancy" })).toContainText("75%");
		await expect(page.getByRole("row")).toHaveCount(31);
		await page.getByRole("radio", { name: "By week" }).click();
		await expect(page.getByRole("columnheader", { name: "Week of" })).toBeVisible();

		// Two operators run to Chennai, and three to Hyderabad.
		await tab("Benchmark");
		await expect(card("Bengaluru – Chennai")).toContainText("Not enough market data");
		await expect(card("Bengaluru – Chennai")).not.toContainText("Market median");
		await expect(card("Bengaluru – Hyderabad")).toContainText(/3 operators.*Market medianAbout \d*0%/);
		await expect(card("Bengaluru – Hyderabad")).not.toContainText("Not enough market data");

		await tab("Best routes");
		await button(page, /on \w+days$/)
			.first()
			.click();
		await expect(page).toHaveURL(/fares/);
		await expect(words(page, "Standard fare")).toBeVisible();

		await page.goto(`${demo.origin}/reports`);
		await page.getByRole("radio", { name: "Invoices" }).click();
		await expect(page.getByRole("row", { name: /INV-/ }).first()).toContainText("Paid");
		await expect(page.getByRole("row", { name: /Open/ }).first()).toBeVisible();
	} finally {
		await page.close();
		await demo.stop();
	}
});
