import { MINUTE, SECOND, toIso } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createClient } from "../../../server/src/platform/http/client";
import { createCompany, HYDERABAD_ROUTE } from "../../../server/src/testing/company";
import { phone } from "./fake-phone";

const axios = jest.requireActual("axios");

/** The server's time. Tests set the phone's clock back, so that hours of driving are never in its future. */
export const realNow = Date.now.bind(Date);

/** The built server on a free port. Unlike the demo, it has no simulator that moves the buses. */
export const startServer = async () => {
	const dataDir = mkdtempSync(join(tmpdir(), "bus-console-"));
	const child = spawn(process.execPath, [join(__dirname, "../../../dist/cli.js")], {
		env: { PORT: "0", DATA_DIR: dataDir, SIGN_INS_PER_MINUTE: "100000" } as never,
	});
	let output = "";
	for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
	const printed = async (pattern: RegExp) => {
		while (!pattern.test(output)) {
			if (child.exitCode !== null) throw new Error(`The server ended:\n${output}`);
			await new Promise((resolve) => setTimeout(resolve, 10));
		}
		return pattern.exec(output)![1]!;
	};
	const origin = await printed(/ready at (\S+)\n/);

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
		output = "";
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
		stop: async () => {
			child.kill("SIGKILL");
			await once(child, "close");
			rmSync(dataDir, { recursive: true });
		},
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
