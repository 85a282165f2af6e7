import { DAY, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { expect, test } from "vitest";

import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();

test("a sale's passenger, seats and payment can be corrected, but not onto a taken seat or in a past day's takings", async () => {
	const { admin, addTrip } = await server.newCompany();
	const trip = await addTrip({ departAt: toIso(START + 5 * DAY) });
	const sell = (body) => admin.call(bookingEndpoints.sell, { id: trip.id, body: { seats: 2, ...body } });
	await sell({ seatNumbers: ["U1"] });
	const { id, ticketNo } = await sell({
		passengerName: "Asa",
		passengerPhone: "9876543210",
		seatNumbers: ["L4"],
		payment: "cash",
	});
	const correct = async (body) => (await admin.attempt(bookingEndpoints.correct, { id, body })).body;
	const found = async (q: string) => (await admin.call(bookingEndpoints.list, { query: { q } })).items.length;

	expect(await correct({ passengerName: "Usha", seatNumbers: ["l 4", "L5"], payment: "upi" })).toMatchObject({
		...{ ticketNo, passengerName: "Usha", passengerPhone: "+919876543210" },
		...{ seatNumbers: ["L4", "L5"], payment: "upi", farePaid: 2000 },
	});
	expect([await found("Asa"), await found("usha"), await found("98765 43210")]).toEqual([0, 1, 1]);
	expect(await correct({ seatNumbers: ["U1"] })).toMatchObject({ code: "seat_taken" });

	server.clock.now += DAY;
	expect(await correct({ payment: "card" })).toMatchObject({ fields: { payment: expect.any(String) } });
	expect(await correct({ passengerPhone: "" })).toMatchObject({
		passengerName: "Usha",
		passengerPhone: null,
	});
	await admin.call(bookingEndpoints.cancel, { id });
	expect(await correct({ seatNumbers: ["L9"] })).toMatchObject({ code: "booking_cancelled" });
});
