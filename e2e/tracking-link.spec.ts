import { MINUTE, toIso } from "@bus-console/domain/calendar";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import AxeBuilder from "@axe-core/playwright";

import { HYDERABAD_ROUTE } from "../server/src/testing/company";
import { button, choose, expect, test, words } from "./fixtures";

const LANDMARK = "<img src=x> Clock tower";

test("the office shares a stop's link, and a passenger follows the bus on a small page until it is withdrawn", async ({
	page,
	browser,
	server,
	company,
	open,
}) => {
	await company.admin.call(operatorEndpoints.update, { body: { phone: "98765 43210" } });
	const stops = HYDERABAD_ROUTE.stops.with(1, { ...HYDERABAD_ROUTE.stops[1], landmark: LANDMARK } as never);
	const { id, regNo } = await company.addTrip({
		routeId: (await company.addRoute({ stops })).id,
		departAt: toIso(Date.now() + MINUTE),
	});
	await company.admin.call(tripEndpoints.start, { id, body: { at: toIso(Date.now() - 30 * MINUTE) } });
	const report = (...minutesAgo: number[]) =>
		company.admin.call(trackingEndpoints.report, {
			id,
			body: {
				positions: minutesAgo.map((ago) => ({
					lat: stops[0].lat + (28 - ago) / 100,
					lng: stops[0].lng,
					speedKmh: 60,
					recordedAt: toIso(Date.now() - ago * MINUTE),
				})),
			},
		});
	await report(28, 27, 14, 13, 12);

	await open(company.admin, `/trips/${id}`);
	await button(page, "Share with a passenger").click();
	await choose(page, "For", "Anantapur");
	const message = await words(
		page,
		/Last seen \d+ km before Anantapur[^]*expected at Anantapur[^]*Follow the bus/,
	).innerText();
	await expect(words(page, "This link opens only on this computer")).toBeVisible();

	const passenger = await (await browser.newContext({ viewport: { width: 360, height: 640 } })).newPage();
	await passenger.clock.install();
	const loads: Promise<number>[] = [];
	passenger.on("requestfinished", (request) => {
		expect(request.url()).toContain(server.origin);
		loads.push(request.sizes().then(({ responseBodySize }) => responseBodySize));
	});
	const reply = await passenger.goto(/http\S+/.exec(message)![0]);
	expect(reply!.headers()).toMatchObject({ "x-robots-tag": "noindex", "referrer-policy": "no-referrer" });
	await expect(passenger.getByRole("heading")).toHaveText(/^Last seen \d+ km before Anantapur at/);
	await expect(words(passenger, LANDMARK)).toBeVisible();
	await expect(passenger.getByRole("link", { name: "Call 98765 43210" })).toHaveAttribute(
		"href",
		"tel:+919876543210",
	);
	await expect(passenger.getByRole("img", { name: regNo })).toBeInViewport();
	expect((await Promise.all(loads)).reduce((sum, bytes) => sum + bytes)).toBeLessThan(150_000);
	expect((await new AxeBuilder({ page: passenger }).analyze()).violations).toEqual([]);

	await report(1, 0);
	await passenger.clock.fastForward(30_000);
	await expect(passenger.getByRole("heading")).toHaveText(/^\d+ km before Anantapur$/);

	await passenger.context().setOffline(true);
	await passenger.clock.fastForward(30_000);
	await expect(passenger.getByRole("alert")).toHaveText(/Cannot reach .* how things stood at \d\d:\d\d/);

	await button(page, "Withdraw shared links").click();
	await button(page, "Withdraw links").click();
	await expect(words(page, "Links withdrawn")).toBeVisible();
	await passenger.context().setOffline(false);
	await expect(passenger.getByRole("heading")).toHaveText("This link no longer works");
	await expect(passenger.getByText(regNo).filter({ visible: true })).toHaveCount(0);
	await passenger.context().close();
});
