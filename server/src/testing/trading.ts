import { randomUUID } from "node:crypto";

import { dayOf, toIso } from "@bus-console/domain/calendar";
import { campaignEndpoints } from "@bus-console/domain/contract/campaigns";
import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { channelKeyEndpoints } from "@bus-console/domain/contract/keys";
import { reportEndpoints, type ReportQuery } from "@bus-console/domain/contract/reports";
import { tripEndpoints } from "@bus-console/domain/contract/trips";

import { photos } from "../1-records/tables/photos";
import { everyPage } from "./every-page";
import type { TestServer } from "./test-server";

/** A company with a channel key, and shortcuts for the trade that its figures are made of. */
export const createTrader = async (server: TestServer, name?: string) => {
	const company = await server.newCompany(name);
	const { admin } = company;
	const channel = server.clientWith(
		(await admin.call(channelKeyEndpoints.create, { body: { name: "Shop" } })).key,
	);
	const book = (trip: { id: string }, seats: number, farePaid?: number) =>
		channel.call(channelEndpoints.book, {
			body: { externalRef: randomUUID(), tripId: trip.id, seats, farePaid },
		});
	const complete = async ({ id }: { id: string }) => {
		await admin.call(tripEndpoints.start, { id, body: {} });
		await admin.call(tripEndpoints.end, { id, body: {} });
	};

	return {
		...company,
		channel,
		book,
		complete,
		/** A trip of 40 seats that leaves now, sells `seats` at `fare` each on the marketplace, and is completed. */
		runTrip: async (routeId: string, seats: number, fare: number) => {
			const trip = await company.addTrip({ routeId, departAt: toIso(server.clock.now + 60_000) });
			if (seats > 0) await book(trip, seats, seats * fare);
			await complete(trip);
			return trip;
		},
		addCampaign: async (fields = {}) => {
			const [photo] = await server.db
				.insert(photos)
				.values({ operatorId: company.operator.id, jpeg: Buffer.alloc(1), createdAt: server.clock.now })
				.returning();
			const target = {
				origin: "Bengaluru",
				destination: "Hyderabad",
				from: dayOf(server.clock.now),
				to: "2027-12-31",
			};
			return admin.call(campaignEndpoints.create, {
				body: { imageId: photo!.id, headline: "Sleep well", dailyBudget: 500, ...target, ...fields },
			});
		},
		click: (campaign: { id: string }) =>
			channel.call(campaignEndpoints.bannerEvent, {
				body: { eventId: randomUUID(), campaignId: campaign.id, kind: "click" },
			}),
		report: (query: Partial<ReportQuery>) =>
			everyPage((cursor) =>
				admin.call(reportEndpoints.read, {
					query: { from: "2000-01-01", to: "2100-01-01", ...query, cursor },
				}),
			),
	};
};
export type Trader = Awaited<ReturnType<typeof createTrader>>;
