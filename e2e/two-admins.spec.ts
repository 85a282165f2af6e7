import { addDays, dayOf, formatDay } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";

import type { Company } from "../server/src/testing/company";
import { test } from "./faulty-proxy";
import { button, choose, expect, field, words } from "./fixtures";

const addAsha = async (company: Company) => {
	const asha = await company.addMember("admin");
	await asha.call(memberEndpoints.update, { id: asha.member.id, body: { name: "Asha" } });
	return asha;
};

test("a clash shows both values and who made the other, and either can be kept beside the other edits", async ({
	page,
	network,
	company,
	open,
}) => {
	const asha = await addAsha(company);
	for (const [answer, name] of [
		["Use mine", "Mine"],
		["Use theirs", "Hers"],
	]) {
		const { id } = await company.addBus();
		await open(company.admin, `/buses/edit/${id}`);
		await field(page, "Name").fill("Mine");
		await field(page, "Seats").fill("44");
		await asha.call(busEndpoints.update, { id, body: { name: "Hers", ac: false } });

		await button(page, "Save bus").click();
		await expect(page.getByRole("dialog")).toContainText(/Asha changed this too.*NameYoursMineTheirsHers/);
		await button(page, "Keep editing").click();
		await expect(field(page, "Name")).toHaveValue("Mine");
		await button(page, "Save bus").click();
		await button(page, answer).click();
		await expect(words(page, "Bus saved")).toBeVisible();
		expect(await asha.call(busEndpoints.read, { id })).toMatchObject({ name, seats: 44, ac: false });
	}
	const sent = JSON.parse(network.calls.findLast(({ isWrite }) => isWrite).body);
	expect(Object.keys(sent).sort()).toEqual(["confirmFewerSeats", "seats", "updatedAt"]);
});

test("a landmark is saved beside another admin's new stop and fare, with no question", async ({
	page,
	company,
	open,
}) => {
	const [asha, { id, stops }] = [await addAsha(company), await company.addRoute()];
	await open(company.admin, `/routes/edit/${id}`);
	await button(page, /Kurnool/)
		.first()
		.click();
	await field(page, "Landmark (optional)").fill("Bellary Chowrasta");
	await button(page, "Done").click();
	const gooty = { name: "Gooty", lat: 15.1178, lng: 77.6341, kind: "both", offsetMin: 290 };
	await asha.call(routeEndpoints.update, { id, body: { fare: 1100, stops: stops.toSpliced(2, 0, gooty) } });

	await button(page, "Save route").click();
	await expect(words(page, "Route saved")).toBeVisible();
	expect(await asha.call(routeEndpoints.read, { id })).toMatchObject({
		fare: 1100,
		stops: [{}, {}, { name: "Gooty" }, { name: "Kurnool", landmark: "Bellary Chowrasta" }, {}],
	});
});

test("fares between stops merge ride by ride, and only a ride that both changed is asked about", async ({
	page,
	company,
	open,
}) => {
	const [asha, { id, stops }] = [await addAsha(company), await company.addRoute()];
	const [majestic, anantapur, kurnool, mgbs] = stops.map((stop) => stop.id);
	await open(company.admin, `/routes/${id}/fares/pairs`);
	await field(page, "Fare from Majestic to Anantapur").fill("400");
	await field(page, "Fare from Majestic to Kurnool").fill("650");
	const theirs = { [majestic]: { [kurnool]: 700 }, [kurnool]: { [mgbs]: 350 } };
	await asha.call(fareEndpoints.updatePairs, { id, body: { fares: theirs } });

	await button(page, "Review and save 2 changes").click();
	await expect(page.getByRole("dialog")).toContainText("Majestic – KurnoolYours₹650Theirs₹700Use mine");
	await button(page, "Use theirs").click();
	await button(page, "Save fares").click();
	await expect(words(page, "Fares saved")).toBeVisible();
	expect((await asha.call(fareEndpoints.readPairs, { id })).fares).toEqual({
		...theirs,
		[majestic]: { [anantapur]: 400, [kurnool]: 700 },
	});
});

test("a trip's new bus is saved beside another admin's new time, and a clash names buses, not their ids", async ({
	page,
	company,
	open,
}) => {
	const day = addDays(dayOf(Date.now()), 2);
	const [asha, { id }] = [
		await addAsha(company),
		await company.addTrip({ departAt: `${day}T21:30:00+05:30` }),
	];
	const [relief, spare] = [await company.addBus({ name: "Relief" }), await company.addBus({ name: "Spare" })];
	await open(company.admin, `/trips/edit/${id}`);
	await choose(page, "Bus", /Relief/);
	const { departAt } = await asha
		.call(tripEndpoints.update, { id, body: { busId: spare.id, departAt: `${day}T22:00:00+05:30` } })
		.then(() => asha.call(tripEndpoints.read, { id }));

	await button(page, "Save trip").click();
	await expect(page.getByRole("dialog")).toContainText(/BusYoursRelief · KA.*TheirsSpare · KA/);
	await button(page, "Use mine").click();
	await expect(words(page, "Trip saved")).toBeVisible();
	expect(await asha.call(tripEndpoints.read, { id })).toMatchObject({ busId: relief.id, departAt });
});

test("one admin's time never lands on another's date, nor their rupees on another's percent", async ({
	page,
	company,
	open,
}) => {
	const [day, nextDay] = [2, 3].map((days) => addDays(dayOf(Date.now()), days));
	const [asha, { id }] = [
		await addAsha(company),
		await company.addTrip({ departAt: `${day}T23:30:00+05:30` }),
	];
	await open(company.admin, `/trips/edit/${id}`);
	await field(page, "Departure time").fill("22:00");
	await asha.call(tripEndpoints.update, { id, body: { departAt: `${nextDay}T00:15:00+05:30` } });

	await button(page, "Save trip").click();
	await expect(page.getByRole("dialog")).toContainText(
		`Departure dateYours${formatDay(day)}Theirs${formatDay(nextDay)}Departure timeYours22:00Theirs00:15`,
	);
	await button(page, "Use mine").click();
	await expect(words(page, "Trip saved")).toBeVisible();
	expect(Date.parse((await asha.call(tripEndpoints.read, { id })).departAt)).toBe(
		Date.parse(`${day}T22:00:00+05:30`),
	);

	const offer = await asha.call(offerEndpoints.create, {
		body: { name: "Diwali", type: "flat", value: 50, validFrom: day, validTo: nextDay },
	});
	await open(company.admin, `/offers/edit/${offer.id}`);
	await field(page, "Discount").fill("80");
	await asha.call(offerEndpoints.update, { id: offer.id, body: { type: "percent", value: 10 } });
	await button(page, "Save offer").click();
	await expect(page.getByRole("dialog")).toContainText(/TypeYoursFlat.*TheirsPercent.*AmountYours80Theirs10/);
	await page.waitForTimeout(800);
	await button(page, "Use mine").click();
	await expect(words(page, "Offer saved")).toBeVisible();
	expect(await asha.call(offerEndpoints.read, { id: offer.id })).toMatchObject({ type: "flat", value: 80 });
});

test("a Start of a trip that was just cancelled, and a save after losing one's role, say that they did not work", async ({
	page,
	company,
	open,
}) => {
	const [asha, { id, busId }] = [await addAsha(company), await company.addTrip()];
	await open(asha, `/trips/${id}`);
	await button(page, "Start trip").click();
	await expect(button(page, "Start now")).toBeVisible();
	await company.admin.call(tripEndpoints.cancel, { id, body: {} });
	await button(page, "Start now").click();
	await expect(words(page, "This trip is already cancelled")).toBeVisible();

	await open(asha, `/buses/edit/${busId}`);
	await field(page, "Name").fill("Mine");
	await company.admin.call(memberEndpoints.update, { id: asha.member.id, body: { role: "staff" } });
	await button(page, "Save bus").click();
	await expect(button(page, "Save bus")).toHaveCount(0);
	await expect(words(page, "Not saved. Not allowed")).toBeVisible();
});

test("a form that opened on a cached copy takes the newer values when they arrive", async ({
	page,
	network,
	company,
	open,
}) => {
	const { id } = await company.addBus({ name: "Old name" });
	await open(company.admin, `/buses/edit/${id}`);
	await expect(field(page, "Name")).toHaveValue("Old name");
	await button(page, "Back").click();
	await expect(button(page, /Old name/)).toBeVisible();
	await company.admin.call(busEndpoints.update, { id, body: { seats: 50 } });
	const caught = network.catchNext(({ url }) => url === `/api/buses/${id}`);
	await button(page, /Old name/).click();
	await expect(field(page, "Seats")).toHaveValue("40");
	await (await caught).pass();
	await expect(field(page, "Seats")).toHaveValue("50");
	await button(page, "Back").click();
	await expect(button(page, "Add bus")).toBeVisible();
});

test("a booking that is open shows that someone else has cancelled it", async ({ page, company, open }) => {
	const { id } = await company.sell(await company.addTrip(), 1);
	await open(company.admin, `/bookings/${id}`);
	await expect(button(page, "Cancel sale")).toBeVisible();
	await company.admin.call(bookingEndpoints.cancel, { id });
	await expect(words(page, "Cancelled")).toBeVisible({ timeout: 40_000 });
});

test("deleting a bus or route that history refers to says that it is archived, also if that history came during the question", async ({
	page,
	company,
	open,
}) => {
	const addCancelledTrip = async (fields = {}) => {
		const trip = await company.addTrip(fields);
		await company.admin.call(tripEndpoints.cancel, { id: trip.id, body: {} });
		return trip;
	};
	await open(company.admin, `/routes/${(await addCancelledTrip()).routeId}`);
	await button(page, "More actions").click();
	await button(page, /^Delete/).click();
	await expect(page.getByRole("dialog")).toContainText("Archive Bengaluru – Hyderabad?");
	await button(page, "Archive").click();
	await expect(words(page, "Route archived")).toBeVisible();

	const bus = await company.addBus();
	await open(company.admin, `/buses/edit/${bus.id}`);
	await button(page, "Delete bus").click();
	await expect(words(page, "it goes for good")).toBeVisible();
	await addCancelledTrip({ busId: bus.id });
	await button(page, "Delete").click();
	await expect(words(page, "Bus archived")).toBeVisible();
});
