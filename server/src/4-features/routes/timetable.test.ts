import { addDays, dayOf, formatClock, instantOn, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";

const server = await startTestServer();

const routeWithSales = async () => {
	const company = await server.newCompany();
	const route = await company.addRoute({ usualDeparture: "21:00" });
	const day = addDays(dayOf(server.services.clock()), 2);
	const addTrip = (clock: string) =>
		company.addTrip({ routeId: route.id, departAt: toIso(instantOn(day, clock)) });
	const trips = [await addTrip("09:00"), await addTrip("21:00")];
	const body = { seats: 2, fromStopId: route.stops[1].id, toStopId: route.stops[2].id };
	const booking = await company.admin.call(bookingEndpoints.sell, { id: trips[1].id, body });
	const departures = () =>
		Promise.all(
			trips.map(async ({ id }) =>
				formatClock((await company.admin.call(tripEndpoints.read, { id })).departAt),
			),
		);
	return { admin: company.admin, route, booking, departures };
};

test("a new usual departure moves the trips that leave then, only when asked, and names the bookings", async () => {
	const {
		admin,
		route: { id },
		booking,
		departures,
	} = await routeWithSales();
	const body = { usualDeparture: "20:00" };
	const move = { trips: 1, shiftMin: -60, from: "21:00", staying: 1 };
	expect(await admin.call(routeEndpoints.preview, { id, body })).toMatchObject({
		move,
		trips: 0,
		bookings: [],
	});
	expect(await admin.call(routeEndpoints.preview, { id, body: { ...body, moveTrips: true } })).toMatchObject({
		trips: 1,
		seatsWithChangedPickup: 2,
		bookings: [{ id: booking.id, pickup: "Anantapur 23:50, was 00:50", drop: "Kurnool 02:20, was 03:20" }],
	});
	await admin.call(routeEndpoints.update, { id, body: { ...body, moveTrips: true } });
	expect(await departures()).toEqual(["09:00", "20:00"]);
	await admin.call(routeEndpoints.update, { id, body: { usualDeparture: "19:00" } });
	expect(await departures()).toEqual(["09:00", "20:00"]);
});

test("an earlier first pickup moves every trip, and no other stop's time", async () => {
	const { admin, route, departures } = await routeWithSales();
	const first = { name: "Madiwala", lat: 12.92, lng: 77.62, kind: "pickup", offsetMin: 0 };
	const stops = [first, ...route.stops.map((stop) => ({ ...stop, offsetMin: stop.offsetMin + 60 }))];
	const request = {
		id: route.id,
		body: { usualDeparture: "20:00", durationMin: 660, stops, moveTrips: true },
	};
	expect(await admin.call(routeEndpoints.preview, request)).toMatchObject({ trips: 2, bookingCount: 0 });
	await admin.call(routeEndpoints.update, request);
	expect(await departures()).toEqual(["08:00", "20:00"]);
});

test("a changed drop time names its bookings, and a ticket shows its stop's present name", async () => {
	const { admin, route, booking } = await routeWithSales();
	const stops = route.stops.with(2, { ...route.stops[2], name: "Kurnool Bypass", offsetMin: 400 });
	expect(await admin.call(routeEndpoints.preview, { id: route.id, body: { stops } })).toMatchObject({
		seatsWithChangedPickup: 0,
		seatsWithChangedDrop: 2,
		bookings: [
			{ id: booking.id, ticketNo: booking.ticketNo, pickup: null, drop: "Kurnool Bypass 03:40, was 03:20" },
		],
	});
	await admin.call(routeEndpoints.update, { id: route.id, body: { stops } });
	expect(await admin.call(bookingEndpoints.read, { id: booking.id })).toMatchObject({
		fromStopName: "Anantapur",
		toStopName: "Kurnool Bypass",
	});
});
