import { MINUTE, SECOND, toIso } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";

import { createClient } from "../../../server/src/platform/http/client";
import { createCompany, HYDERABAD_ROUTE } from "../../../server/src/testing/company";
import { startBuiltServer } from "./built-server";
import { phone } from "./fake-phone";

const axios = jest.requireActual("axios");

/** The server's time. Tests set the phone's clock back, so that hours of driving are never in its future. */
export const realNow = Date.now.bind(Date);

/** Unlike the demo, the real server has no simulator that moves the buses. */
export const startServer = async () => {
	const { origin, printed, stop } = await startBuiltServer("cli");

	const clientWith = (token?: string) =>
		createClient(async ({ method, url, headers, payload }) => {
			const { status, data } = await axios.request({
				adapter: "http",
				url: origin + url,
				method,
				headers: { "content-type": false, ...headers },
				data: payload,
				responseType: "text",
				validateStatus: null,
			});
			return { status, text: data };
		}, token);
	const signIn = async (email: string) => {
		await clientWith().call(authEndpoints.requestCode, { body: { email } });
		const code = await printed(/Sign-in code for \S+: (\d{6})/);
		return clientWith((await clientWith().call(authEndpoints.verify, { body: { email, code } })).token);
	};

	return {
		origin,
		signIn,
		/** A company whose driver has a trip about to leave, and is signed in on the phone. */
		newDuty: async () => {
			const company = await createCompany({ signIn, now: realNow });
			const driver = await company.addMember("driver");
			const trip = await company.addTrip({
				driverMemberId: driver.member.id,
				departAt: toIso(realNow() + 5 * MINUTE),
			});
			phone.token = driver.token!;
			phone.storage.set("server-address", origin);
			const { admin } = company;
			const trail = async () => {
				const positions = [];
				let cursor: string | undefined;
				do {
					const page = await admin.call(trackingEndpoints.positions, {
						id: trip.id,
						query: { limit: 500, cursor },
					});
					positions.push(...page.items);
					cursor = page.nextCursor ?? undefined;
				} while (cursor);
				return positions;
			};
			return {
				...company,
				driver,
				trip,
				trail,
				readTrip: () => admin.call(tripEndpoints.read, { id: trip.id }),
			};
		},
		stop,
	};
};

const DEGREES_PER_METRE = 1 / 111_195;

/** A bus that drives north from the route's first stop, and the phone's clock with it. */
export const newBus = (startAt: number) => {
	const { lng } = HYDERABAD_ROUTE.stops[0]!;
	let { lat } = HYDERABAD_ROUTE.stops[0]!;
	let now = startAt;
	jest.spyOn(Date, "now").mockImplementation(() => now);

	const hand = (locations: object[]) =>
		phone.tasks.get("share-trip-location")!({ data: { locations }, error: null });
	const next = ({ seconds = 30, metresPerSecond = 20, ...coords }: Record<string, number | null> = {}) => {
		now += seconds! * SECOND;
		lat += seconds! * metresPerSecond! * DEGREES_PER_METRE;
		const speed = metresPerSecond;
		return { timestamp: now, coords: { latitude: lat, longitude: lng, accuracy: 8, speed, ...coords } };
	};
	return {
		next,
		hand,
		setClock: (at: number) => void (now = at),
		/** Hands the background task one reading at a time, for as long as the system has updates running. */
		drive: async (count: number, step?: Record<string, number | null>) => {
			for (let index = 0; index < count; index++) {
				const reading = next(step);
				if (phone.updates) await hand([reading]);
			}
		},
	};
};
