import { setTimeout } from "node:timers/promises";

import { HOUR, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect } from "vitest";

import type { ServerProcess } from "./server-process";

/** Four running buses that sell seats and report positions at once, retrying as the app does. */
export const startSteadyTrade = async (currentServer: () => ServerProcess) => {
	const company = await currentServer().newCompany();
	const counts = { acknowledged: 0, retries: 0 };
	const persistently = async (endpoint, request, headers?) => {
		for (; ; counts.retries++) {
			const answer = await currentServer()
				.clientWith(company.admin.token)
				.attempt(endpoint, request, headers)
				.catch(() => undefined);
			if (answer && answer.status < 300) return answer.body;
			expect(answer?.status ?? 503, JSON.stringify(answer?.body)).toBe(503);
			await setTimeout(50);
		}
	};

	const began = Date.now() - HOUR;
	const buses = await Promise.all(
		[1, 2, 3, 4].map(async () => {
			const { id } = await company.addTrip();
			await persistently(tripEndpoints.start, { id, body: { at: toIso(began) } });
			return { id, bookingIds: [] as string[] };
		}),
	);

	const sellAndReport = async ({ id, bookingIds }: (typeof buses)[number]) => {
		const round = bookingIds.length;
		const headers = { "idempotency-key": `${id} ${round}` };
		bookingIds.push((await persistently(bookingEndpoints.sell, { id, body: { seats: 1 } }, headers)).id);
		const recordedAt = toIso(began + (round + 1) * 30_000);
		const position = { lat: 12.98 + round * 0.004, lng: 77.57, speedKmh: 50, recordedAt };
		await persistently(trackingEndpoints.report, { id, body: { positions: [position] } });
		counts.acknowledged++;
	};

	return {
		company,
		counts,
		/** Each round takes one of a bus's 40 seats. */
		run: (rounds: number) =>
			Promise.all(
				buses.map(async (bus) => {
					for (let round = 0; round < rounds; round++) await sellAndReport(bus);
				}),
			),
		expectEachStoredOnce: async () => {
			for (const { id, bookingIds } of buses) {
				const stored = await persistently(bookingEndpoints.list, { query: { tripId: id } });
				expect(stored.items.map((booking) => booking.id).sort()).toEqual(bookingIds.toSorted());
				expect(await persistently(tripEndpoints.read, { id })).toMatchObject({
					seatsSold: bookingIds.length,
					revenue: bookingIds.length * 1000,
				});
				expect((await persistently(trackingEndpoints.positions, { id })).items).toHaveLength(
					bookingIds.length,
				);
			}
		},
	};
};
