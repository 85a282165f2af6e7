import { addDays, dayOf } from "@bus-console/domain/calendar";

import { newEmail } from "../server/src/testing/company";
import { button, choose, expect, field, signInByMail, test, words } from "./fixtures";

const TILE_PATHS = {
	Revenue: "/bookings",
	"Seats sold": "/bookings",
	Occupancy: "/trips",
	"Active trips": "/live",
	"Unread reviews": "/reviews",
	"Running offers": "/offers",
};

test("a new account follows the Dashboard's steps to its first sale, and each tile opens its module", async ({
	page,
	server,
	mailbox,
}) => {
	const tile = (label: string, figure = "") => button(page, new RegExp(`${label}\\s*${figure}`));
	const goBackToDashboard = async () => {
		await button(page, "Back").click();
		await expect(tile("Running offers")).toBeVisible();
	};

	await page.goto(server.origin);
	await signInByMail(page, mailbox, newEmail());
	await field(page, "Company name").fill("Konkan Lines");
	await field(page, "Base city").fill("Bengaluru");
	await button(page, "Bengaluru, Karnataka").click();
	await button(page, "Create company").click();

	await button(page, "Add your first bus").click();
	await field(page, "Registration number").fill("KA 01 AB 1234");
	await field(page, "Name").fill("Night Rider");
	await field(page, "Seats").fill("40");
	await button(page, "Save bus").click();

	await button(page, "Add your first route").click();
	await field(page, "From").fill("Bangalore");
	await page.getByRole("button", { name: "Bengaluru, Karnataka" }).first().click();
	await field(page, "To").fill("Hyderabad");
	await page.getByRole("button", { name: "Hyderabad, Telangana" }).first().click();
	await field(page, "Standard fare").fill("1,200");
	await field(page, "Usual departure").fill("21:30");
	await button(page, "Calculate").click();
	await expect(field(page, "Distance")).toHaveValue(/^[56]\d\d/);
	await button(page, "Save route").click();
	await expect(button(page, "Edit route")).toBeVisible();
	await goBackToDashboard();

	await button(page, "Schedule your first trip").click();
	await choose(page, "Route", /Bengaluru – Hyderabad/);
	await choose(page, "Bus", /Night Rider/);
	await field(page, "Departure date").fill(addDays(dayOf(Date.now()), 2));
	await expect(field(page, "Departure time")).toHaveValue("21:30");
	await button(page, "Save trip").click();
	await expect(button(page, "Sell seats")).toBeVisible();
	await goBackToDashboard();
	await expect(tile("Revenue", "₹0")).toBeVisible();
	await expect(button(page, "Schedule your first trip")).toHaveCount(0);

	await page.getByRole("tab", { name: "Trips" }).click();
	await button(page, /21:30 – /).click();
	await button(page, "Sell seats").click();
	await expect(words(page, "1 seat × ₹1,200")).toBeVisible();
	const dayOfSale = dayOf(Date.now());
	await button(page, "Sell").click();
	await expect(words(page, "Sold 1 seat for ₹1,200")).toBeVisible();

	await button(page, "Back").click();
	await page.getByRole("tab", { name: "Dashboard" }).click();
	await expect(async () => {
		// The tiles count today's sales, so they rightly start again if midnight IST has passed.
		if (dayOf(Date.now()) !== dayOfSale) return;
		await expect(tile("Revenue", "₹1,200")).toBeVisible();
		await expect(tile("Seats sold", "1")).toBeVisible();
	}).toPass({ timeout: 45_000 });

	for (const [label, path] of Object.entries(TILE_PATHS)) {
		await tile(label).click();
		await expect(page).toHaveURL(server.origin + path);
		await page.goto(server.origin);
	}
});
