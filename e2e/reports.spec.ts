import { readFileSync } from "node:fs";

import { addDays, dayOf } from "@bus-console/domain/calendar";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import type { Page } from "@playwright/test";
import Papa from "papaparse";

import { button, choose, expect, field, test, words } from "./fixtures";

const soon = () => addDays(dayOf(Date.now()), 2);

const chooseDates = async (page: Page, from: string, to: string) => {
	await field(page, "From").fill(from);
	await field(page, "To").fill(to);
};

const sharedFile = async (page: Page, meanwhile?: () => Promise<void>) => {
	const arriving = page.waitForEvent("download");
	await button(page, "Share").click();
	await meanwhile?.();
	const download = await arriving;
	const text = readFileSync(await download.path(), "utf8");
	const rows = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
	return { name: download.suggestedFilename(), text, rows };
};

test("report sharing: three completed trips make three rows and a CSV file", async ({
	page,
	company,
	open,
}) => {
	const day = soon();
	for (const [index, name] of ["=1+1", "ಐರಾವತ ಕ್ಲಬ್", 'The "Night", Rider'].entries()) {
		const busId = (await company.addBus({ name })).id;
		const trip = await company.addTrip({ busId, departAt: `${day}T0${index}:15:00+05:30` });
		await company.sell(trip, index + 1);
		await company.admin.call(tripEndpoints.start, { id: trip.id, body: {} });
		await company.admin.call(tripEndpoints.end, { id: trip.id, body: {} });
	}
	await open(company.admin, "/reports");
	await expect(words(page, "Nothing on these dates")).toBeVisible();
	await expect(button(page, "Share")).toBeDisabled();

	await field(page, "From").fill(addDays(day, 1));
	await expect(words(page, "The end cannot be before the start")).toBeVisible();
	await expect(button(page, "Share")).toBeDisabled();

	await chooseDates(page, day, day);
	await expect(words(page, "3 rows")).toBeVisible();
	await expect(page.getByRole("row", { name: /Completed/ })).toHaveCount(3);
	const file = await sharedFile(page);
	expect(file.name).toBe(`trip-details-${day}-to-${day}.csv`);
	expect(file.text.startsWith("\uFEFFDate,Departs,")).toBe(true);
	expect(file.rows).toMatchObject([
		{ Date: day, Departs: "00:15", Bus: "'=1+1", State: "Completed", "Revenue (₹)": "1000" },
		{ Bus: "ಐರಾವತ ಕ್ಲಬ್", "Revenue (₹)": "2000" },
		{ Bus: 'The "Night", Rider', "Occupancy (%)": "7.5" },
	]);

	await page.getByRole("button", { name: "Columns:" }).click();
	await page.getByRole("checkbox", { name: "Occupancy" }).click();
	await button(page, "Done").click();
	await choose(page, "Group by", "Day");
	await expect(page.getByRole("columnheader", { name: "Trips", exact: true })).toBeVisible();
	await expect(page.getByRole("columnheader", { name: "Occupancy" })).toHaveCount(0);
	await expect(page.getByRole("row", { name: /₹6,000/ })).toHaveCount(1);
	const [grouped] = (await sharedFile(page)).rows;
	expect(Object.entries(grouped!).slice(0, 3)).toEqual([
		["Date", day],
		["Trips", "3"],
		["Revenue (₹)", "6000"],
	]);
});

test("today's collections are one press away", async ({ page, company, open }) => {
	await open(company.admin, "/reports");
	await page.getByRole("radio", { name: "Collections" }).click();
	const today = await field(page, "To").inputValue();
	await page.getByRole("radio", { name: "Today" }).click();
	await expect(field(page, "From")).toHaveValue(today);
});

test("Share reads every page, shows its progress, and shares nothing if a page fails", async ({
	page,
	company,
	open,
}) => {
	const from = soon();
	const to = addDays(from, 84);
	for (let bus = 0; bus < 6; bus++)
		await company.addTrip({ departAt: `${from}T08:00:00+05:30`, repeatUntil: to });
	await open(company.admin, "/reports");
	await chooseDates(page, from, to);
	await button(page, "Next rows").click();
	await expect(words(page, "Rows 26 to 50")).toBeVisible();

	const isSecondPage = ({ searchParams }: URL) =>
		searchParams.has("cursor") && searchParams.get("limit") === "500";
	const downloads: unknown[] = [];
	page.on("download", (download) => downloads.push(download));
	const failure = { status: 500, json: { code: "server_error", message: "The second page failed." } };
	await page.route(isSecondPage, (route) => route.fulfill(failure), { times: 1 });
	await button(page, "Share").click();
	await expect(words(page, "The second page failed.")).toBeVisible();

	let release = () => {};
	const released = new Promise<void>((resolve) => (release = resolve));
	await page.route(isSecondPage, (route) => released.then(() => route.continue()));
	const { rows } = await sharedFile(page, async () => {
		await expect(words(page, /Making the file: 500 rows, 9\d%/)).toBeVisible();
		release();
	});
	expect(new Set(rows.map((row) => `${row.Date} ${row.Registration}`)).size).toBe(510);
	expect([rows.length, downloads.length]).toEqual([510, 1]);
});
