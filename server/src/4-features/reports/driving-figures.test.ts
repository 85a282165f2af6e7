import { DAY, MINUTE, toIso } from "@bus-console/domain/calendar";
import { reportEndpoints } from "@bus-console/domain/contract/reports";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { DRIVING_COLUMNS } from "@bus-console/domain/reports/catalogue";
import { expect, test } from "vitest";

import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const STOPS = [
	{ name: "Majestic", lat: 13, lng: 77.6, kind: "pickup", offsetMin: 0 },
	{ name: "MGBS", lat: 13.6, lng: 77.6, kind: "drop", offsetMin: 60 },
];

test("Trip details has each trip's delays, top speed and halts, and a group has their average, highest and sum", async () => {
	const { admin, addTrip, addRoute, addMember, addBus } = await server.newCompany();
	const [routeId, busId] = [(await addRoute({ stops: STOPS })).id, (await addBus()).id];
	const driverMemberId = (await addMember("driver")).member.id;
	const drives = [
		{ lateMin: 10, haltMin: 0, speedKmh: 67 },
		{ lateMin: 30, haltMin: 20, speedKmh: 72 },
		undefined,
	];
	for (const [day, drive] of drives.entries()) {
		const departAt = START + day * DAY + 60 * MINUTE;
		const { id } = await addTrip({ routeId, busId, driverMemberId, departAt: toIso(departAt) });
		server.clock.now = departAt + 150 * MINUTE;
		await admin.call(tripEndpoints.start, { id, body: { at: toIso(departAt) } });
		const { lateMin, haltMin, speedKmh } = drive ?? {};
		const drivenMin = (minute) =>
			Math.min(30, Math.max(0, minute - lateMin)) +
			Math.min(30, Math.max(0, minute - lateMin - 30 - haltMin));
		const positions = Array.from({ length: drive ? 130 : 0 }, (_, minute) => ({
			lat: 13 + drivenMin(minute) / 100,
			lng: 77.6,
			speedKmh: drivenMin(minute) > drivenMin(minute - 1) ? speedKmh : 0,
			recordedAt: toIso(departAt + minute * MINUTE),
		}));
		await admin.call(trackingEndpoints.report, { id, body: { positions } });
		await admin.call(tripEndpoints.end, { id, body: {} });
	}

	const figures = async (groupBy?) => {
		const query = {
			type: "trip_details",
			from: "2027-03-10",
			to: "2027-03-12",
			groupBy,
			columns: DRIVING_COLUMNS.join(),
		};
		const { items } = await admin.call(reportEndpoints.read, { query });
		return items.map((row) => DRIVING_COLUMNS.map((column) => row[column]));
	};
	// An arrival between two positions is known to the minute.
	const about = (minutes) => expect.closeTo(minutes, -0.5);
	const each = [
		[10, about(10), 67, 0, 0],
		[30, about(50), 72, 1, 20],
		[null, null, null, null, null],
	];
	expect([await figures(), await figures("day")]).toEqual([each, each]);
	for (const groupBy of ["driver", "route", "bus", "month"])
		expect(await figures(groupBy)).toEqual([[20, about(30), 72, 1, 20]]);
});
