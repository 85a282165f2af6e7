import { readFileSync } from "node:fs";

import { MINUTE, toIso } from "@bus-console/domain/calendar";
import { joinCodeEndpoints } from "@bus-console/domain/contract/join-codes";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import type { Page } from "@playwright/test";

import type { Company } from "../server/src/testing/company";
import { button, choose, expect, field, test, words } from "./fixtures";

test.use({ serviceWorkers: "allow", viewport: { width: 360, height: 720 } });

const wordsIn = (language: string) =>
	JSON.parse(readFileSync(`mobile/src/assets/languages/${language}.json`, "utf8"));

const newDuty = async (company: Company, page: Page) => {
	await page.context().grantPermissions(["geolocation"]);
	await page.context().setGeolocation({ latitude: 12.9767, longitude: 77.5713 });
	await company.admin.call(operatorEndpoints.update, { body: { phone: "98450 12345" } });
	const driver = await company.addMember("driver");
	const trip = await company.addTrip({
		driverMemberId: driver.member.id,
		departAt: toIso(Date.now() + 5 * MINUTE),
	});
	await company.sell(trip, 12);
	return { driver, trip };
};

/** The words that run off the screen, are cut off by their box, or are broken across lines. */
const clippedWords = (page: Page) =>
	page.evaluate(() => {
		const clipped: string[] = [];
		const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
		for (let node = walker.nextNode(); node; node = walker.nextNode()) {
			const box = node.parentElement!.getBoundingClientRect();
			for (const word of node.textContent!.matchAll(/[^\s-]+/g)) {
				const range = new Range();
				range.setStart(node, word.index);
				range.setEnd(node, word.index + word[0].length);
				const [first, ...rest] = range.getClientRects();
				const isOut =
					first && (first.right > Math.min(innerWidth, box.right) + 1 || first.top > box.bottom - 4);
				if (isOut || rest.some(({ top }) => top > first.top + 8)) clipped.push(word[0]);
			}
		}
		return clipped;
	});

for (const language of ["en", "hi", "kn", "ta", "te", "mr"]) {
	test.describe(() => {
		test.use({ locale: `${language}-IN` });
		test(`a phone set to ${language} gets the driver's screens in it, with nothing clipped`, async ({
			page,
			server,
			company,
			open,
		}) => {
			const said = wordsIn(language);
			const shows = async (text: string) => {
				await expect(words(page, text)).toBeVisible();
				await expect.poll(() => clippedWords(page)).toEqual([]);
			};
			const { driver } = await newDuty(company, page);
			await page.goto(server.origin);
			await shows(said.signIn.sendCode);
			await button(page, said.signIn.haveJoinCode).click();
			await shows(said.signIn.enterCode);

			await open(driver);
			await shows(said.trip.start);
			await button(page, said.trip.start).click();
			await shows(said.sharing.seen);
			await button(page, said.report.title).click();
			await shows(said.report.hint);
			await button(page, said.report.hold_up).click();
			await shows(said.report.sent.split("}}").at(-1));
			await button(page, said.trip.end).click();
			await shows(said.trip.endMessage);
			await button(page, said.trip.keepDriving).click();
			await button(page, said.boarding.passengers).click();
			await shows(said.boarding.boarded);

			await open(company.admin, "/members/edit");
			await expect(button(page, "Back")).toBeVisible();
		});
	});
}

test("a chosen language and a report made with no signal both outlive a reload, and the office can call back", async ({
	page,
	context,
	company,
	open,
}) => {
	const { driver, trip } = await newDuty(company, page);
	await company.admin.call(memberEndpoints.update, { id: driver.member.id, body: { phone: "9876543210" } });
	const { report } = wordsIn("kn");
	await open(driver);
	await button(page, "Start trip").click();
	await expect(words(page, "Sharing location")).toBeVisible();
	await button(page, "Menu").click();
	await button(page, /Language/).click();
	await button(page, /ಕನ್ನಡ/).click();
	await expect(button(page, report.callOffice)).toBeVisible();
	await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

	await context.setOffline(true);
	await button(page, report.title).click();
	await button(page, report.breakdown).click();
	const waiting = words(page, report.waiting.split("}}").at(-1));
	await expect(waiting).toBeVisible();
	await page.reload();
	await expect(waiting).toBeVisible();
	await context.setOffline(false);
	await expect(words(page, report.sent.split("}}").at(-1))).toBeVisible();

	await open(company.admin, "/live");
	await words(page, "Breakdown reported").click();
	await expect(page).toHaveURL(new RegExp(trip.id));
	await expect(button(page, "Call driver, 98765 43210")).toBeVisible();
});

test("a driver with no email joins by the code that the office shows, past a slip and a lost reply", async ({
	page,
	browser,
	server,
	company,
	open,
}) => {
	await open(company.admin, "/members/edit");
	await button(page, "Add a driver with no email").click();
	await field(page, "Name").fill("Ravi");
	await button(page, "Add and show code").click();
	const code = await words(page, /^\d{4} \d{4} \d{4}$/).innerText();

	const phone = await browser.newPage({ serviceWorkers: "block" });
	await phone.goto(server.origin);
	await button(phone, "I have a code from my office").click();
	await field(phone, "Join code").fill("0000 0000 0000");
	await button(phone, "Sign in").click();
	await expect(words(phone, "That code is wrong")).toBeVisible();
	await phone.route(
		`**/api${joinCodeEndpoints.join.path}`,
		(route) => route.fetch().then(() => route.abort()),
		{ times: 1 },
	);
	await field(phone, "Join code").fill(code);
	await button(phone, "Sign in").click();
	await button(phone, "Retry").click();
	await expect(words(phone, "No trips today")).toBeVisible();
	await button(phone, "Menu").click();
	await button(phone, /Sign out/).click();
	await expect(words(phone, "You will need a new code from the office")).toBeVisible();
	await phone.close();

	await expect(words(page, "Ravi has joined.")).toBeVisible();
	await button(page, "Done").click();
	await words(page, "Ravi").click();
	await field(page, "Phone (optional)").fill("98765 43210");
	await button(page, "Save member").click();
	await expect(words(page, "98765 43210")).toBeVisible();
});

test("a bus in the workshop is swapped for a free one, after a question about its class", async ({
	page,
	company,
	open,
}) => {
	const [busy, idle] = [await company.addMember("driver"), await company.addMember("driver")].sort((a, b) =>
		a.member.email.localeCompare(b.member.email),
	);
	const { routeId } = await company.addTrip({
		busId: (await company.addBus({ name: "Airavat" })).id,
		driverMemberId: busy.member.id,
	});
	const trip = await company.addTrip({ routeId, busId: (await company.addBus({ name: "Bhima" })).id });
	const spare = await company.addBus({ name: "Chetak", type: "seater", ac: false });
	await company.sell(trip, 12);

	await open(company.admin, `/buses/edit/${trip.busId}`);
	await page.getByRole("switch", { name: "In the workshop" }).click();
	await button(page, "Save bus").click();
	await expect(words(page, "Bus saved")).toBeVisible();
	await open(company.admin, `/trips/${trip.id}`);
	await button(page, "Swap bus").click();

	const options = page.getByRole("dialog").last().getByRole("radio");
	await page.getByRole("button", { name: "Driver:" }).click();
	await expect(options).toContainText(["No driver yet", idle.member.email, "On Bengaluru – Hyderabad until"]);
	await button(page, "Close").click();
	await page.getByRole("button", { name: "Bus:" }).click();
	await expect(options).toHaveText([
		/Chetak/,
		/Airavat.*On Bengaluru – Hyderabad until/,
		/Bhima.*In the workshop/,
	]);
	await button(page, "Close").click();
	await choose(page, "Bus", /Chetak/);
	await button(page, "Save trip").click();
	await expect(words(page, "AC sleeper becomes Non-AC seater, with 12 seats sold.")).toBeVisible();
	expect((await company.admin.call(tripEndpoints.read, trip)).busId).toBe(trip.busId);
	await button(page, "Change the class").click();
	await expect(words(page, "Trip saved")).toBeVisible();
	expect((await company.admin.call(tripEndpoints.read, trip)).busId).toBe(spare.id);

	await button(page, "Edit trip").click();
	await choose(page, "Bus", /Bhima/);
	await button(page, "Save trip").click();
	await expect(words(page, "Use Bhima only if it will be back in time.")).toBeVisible();
});
