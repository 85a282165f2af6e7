import { channelEndpoints, type ChannelOffer } from "@bus-console/domain/contract/channel";
import { and, eq, ne, not, type SQL, sql } from "drizzle-orm";

import { uuidArray } from "../../platform/database/database";
import { recordView } from "../../platform/database/records";
import { route } from "../../platform/http/route";
import { type OfferRow, offers } from "../../1-records/tables/offers";
import { isUnexpired } from "../../2-pricing/current-offers";
import { offerIdsWithStatus, offerViews } from "../offers/queries";
import { readFeed } from "./feed";

// A draft's terms are the operator's own business, so the channel learns only that there is nothing to show.
const isPublished = (row: OfferRow): boolean => !row.archived && row.setting !== "draft";

export const listOffers = route(channelEndpoints.offers, async ({ db, actor, query, now }) => {
	const hasStatus = async (status: NonNullable<typeof query.status>): Promise<SQL | undefined> => {
		if (status === "expired") return not(isUnexpired(now));
		if (status === "paused") return and(isUnexpired(now), eq(offers.setting, status));
		return sql`${offers.id} = any(${uuidArray(await offerIdsWithStatus(db, actor, status, now))})`;
	};
	const load = async (which: SQL): Promise<ChannelOffer[]> => {
		const rows = await db.select().from(offers).where(which);
		const published = await offerViews(db, actor, rows.filter(isPublished), now);
		return [
			...published.map(({ archived, ...offer }) => ({ ...offer, removed: false as const })),
			...rows
				.filter((row) => !isPublished(row))
				.map((row) => ({ ...recordView(row), removed: true as const })),
		];
	};
	const atFirst = and(
		eq(offers.archived, false),
		ne(offers.setting, "draft"),
		query.status && (await hasStatus(query.status)),
	);
	return readFeed({ db, actor, query }, { table: offers, atFirst, load });
});
