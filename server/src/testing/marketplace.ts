import { randomUUID } from "node:crypto";

import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { channelKeyEndpoints } from "@bus-console/domain/contract/keys";
import type { ReplyOf } from "@bus-console/domain/contract/endpoint";

import type { Client } from "../platform/http/client";
import type { TestServer } from "./test-server";

type ListName = "trips" | "offers" | "bookings" | "reviews";

/** Follows one of the channel's lists as a marketplace would, keeping the last it saw of each record. */
export const mirrorOf = <Name extends ListName>(channel: Client, name: Name, query = {}) => {
	type Item = ReplyOf<(typeof channelEndpoints)[Name]>["items"][number];
	const mirror = {
		records: new Map<string, Item>(),
		syncCursor: undefined as string | undefined,
		readPage: async () => {
			const endpoint = channelEndpoints[name as "trips"];
			const page = await channel.call(endpoint, { query: { ...query, syncCursor: mirror.syncCursor } });
			mirror.syncCursor = page.syncCursor;
			for (const item of page.items) mirror.records.set(item.id, item);
			return { items: page.items as Item[], hasMore: page.nextCursor !== null };
		},
		/** Everything that has changed since the last call. */
		sync: async (): Promise<Item[]> => {
			const { items, hasMore } = await mirror.readPage();
			return hasMore ? [...items, ...(await mirror.sync())] : items;
		},
	};
	return mirror;
};

/** A new company with a marketplace connected to it. */
export const companyWithChannel = async (server: Pick<TestServer, "newCompany" | "clientWith">) => {
	const company = await server.newCompany();
	const key = await company.admin.call(channelKeyEndpoints.create, { body: { name: "Marketplace" } });
	const channel = server.clientWith(key.key);
	const book = (tripId: string, fields = {}) =>
		channel.attempt(channelEndpoints.book, {
			body: { tripId, externalRef: randomUUID(), seats: 1, ...fields },
		});
	return { ...company, key, channel, book };
};
