import { MINUTE, toIso } from "@bus-console/domain/calendar";
import { noticeEndpoints } from "@bus-console/domain/contract/notices";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";

import { slicesOf } from "../../../platform/slices";
import type { Company } from "../../../testing/company";
import { START, type TestServer } from "../../../testing/test-server";

const KM_PER_DEGREE = 111.195;

/** A place so many km north and east of a point near the equator, where both degrees are alike. */
export const place = (north: number, east = 0) => ({
	lat: 1 + north / KM_PER_DEGREE,
	lng: 77 + east / KM_PER_DEGREE,
});

export const minute = (minutes: number) => Math.round(START + minutes * MINUTE);
export const minutesOf = (iso: string | null | undefined) => (Date.parse(iso!) - START) / MINUTE;

export const fix = (minutes: number, north: number, east = 0) => ({
	...place(north, east),
	speedKmh: 60 as number | null,
	recordedAt: toIso(minute(minutes)),
});

type Waypoint = [minutes: number, north: number, east?: number];

/** A fix every 30 s along straight lines between the waypoints. */
export const through = (...waypoints: Waypoint[]) => [
	...waypoints.slice(1).flatMap(([until, north, east = 0], index) => {
		const [since, fromNorth, fromEast = 0] = waypoints[index]!;
		const steps = (until - since) * 2;
		return Array.from({ length: steps }, (_, step) => ({
			...fix(
				since + step / 2,
				fromNorth + ((north - fromNorth) * step) / steps,
				fromEast + ((east - fromEast) * step) / steps,
			),
			speedKmh: north === fromNorth && east === fromEast ? 0 : 60,
		}));
	}),
	fix(...waypoints.at(-1)!),
];

/** Stops are [offset, north, east]. */
export const routeOf = (...stops: Waypoint[]) => ({
	distanceKm: stops.at(-1)![0],
	durationMin: stops.at(-1)![0],
	stops: stops.map(([offsetMin, north, east], index) => ({
		name: "ABCDEFGH"[index],
		...place(north, east),
		kind: "both",
		offsetMin,
	})),
});

/** Due north at a kilometre a minute. */
export const STRAIGHT = routeOf([0, 0], [60, 60], [120, 120], [180, 180]);

interface Options {
	route?: object;
	routeId?: string;
	company?: Company;
	departs?: number;
	isStarted?: boolean;
}

/** A trip with its driver. It leaves at minute 0 and has been started, unless the options differ. */
export const roadTrip = async (server: TestServer, options: Options = {}) => {
	const { route = STRAIGHT, departs = 0, isStarted = true } = options;
	const company = options.company ?? (await server.newCompany());
	const { admin } = company;
	const driver = await company.addMember("driver");
	const routeId = options.routeId ?? (await company.addRoute(route)).id;
	const trip = await company.addTrip({
		routeId,
		departAt: toIso(minute(departs)),
		driverMemberId: driver.member.id,
	});
	const { id } = trip;
	const press = (action: "start" | "end" | "cancel") => admin.call(tripEndpoints[action], { id, body: {} });
	if (isStarted) await press("start");

	const post = (positions: unknown[], sender = driver) =>
		sender.call(trackingEndpoints.report, { id, body: { positions } as never });
	const progress = () => admin.call(trackingEndpoints.progress, { id });
	/** Moves the clock on to the last of the positions, and posts them. */
	const drive = (positions: { recordedAt: string }[]) => {
		server.clock.now = Math.max(
			server.clock.now,
			...positions.map(({ recordedAt }) => Date.parse(recordedAt)),
		);
		return post(positions);
	};
	/** The company's, oldest first. */
	const notices = async () => (await admin.call(noticeEndpoints.list)).items.toReversed();
	return {
		id,
		trip,
		company,
		admin,
		driver,
		press,
		post,
		progress,
		drive,
		/** The same, with the alerts checked after every 5 minutes of them. */
		driveWatched: async (positions: { recordedAt: string }[]) => {
			for (const slice of slicesOf(positions, 10)) {
				await drive(slice);
				await server.runJob("check-trips");
			}
		},
		checkAt: async (minutes: number) => {
			server.clock.now = minute(minutes);
			await server.runJob("check-trips");
		},
		notices,
		noticeKinds: async () => (await notices()).map(({ kind }) => kind),
		read: () => admin.call(tripEndpoints.read, { id }),
		states: async () => (await progress()).stops.map((stop) => stop.state),
		trail: async () =>
			(await admin.call(trackingEndpoints.trail, { id })).points.map((point) => minutesOf(point.recordedAt)),
		marker: async () => (await admin.call(trackingEndpoints.latest)).items.find((item) => item.tripId === id),
	};
};
