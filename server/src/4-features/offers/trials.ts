import { dayOf } from "@bus-console/domain/calendar";
import { offerAdviceEndpoints } from "@bus-console/domain/contract/offer-advice";
import { offerEndpoints, type OfferTrial } from "@bus-console/domain/contract/offers";
import { previewOffer } from "@bus-console/domain/offers/preview";
import { suggestThresholds } from "@bus-console/domain/offers/suggestion";
import { resetsSwitches } from "@bus-console/domain/offers/switches";
import { type NamedTerms, termsOf } from "@bus-console/domain/offers/terms";
import { RECENT_DAYS } from "@bus-console/domain/pace/history";
import { and, sql } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { ownedBy, referencedRows, type Tenant } from "../../platform/database/tenancy";
import { route } from "../../platform/http/route";
import { idsOf, isOnRoutes } from "../../1-records/queries/trips";
import { offers } from "../../1-records/tables/offers";
import { trips } from "../../1-records/tables/trips";
import { loadCurrentOffers } from "../../2-pricing/current-offers";
import { isFinished, leftSince, readCurves } from "../pace/finished-trips";
import { readReach } from "./reach";
import { replayOffer } from "./replay";
import { requireOwnRoutes } from "./save";
import { offerTripViews } from "./trip-views";

const SAVES_NOTHING = { ownTransaction: true };
/** Beyond this, a suggestion rests on a fixed sample. */
const MOST_TRIPS_LEARNED_FROM = 1000;

/** The terms as the offer that saving them would make. */
const draftOf = async (db: Db, tenant: Tenant, trial: OfferTrial): Promise<NamedTerms> => {
	const [saved] = await referencedRows(db, tenant, {
		table: offers,
		ids: trial.offerId ? [trial.offerId] : [],
		field: "offerId",
		message: "Choose one of your offers",
	});
	const terms = termsOf(trial);
	await requireOwnRoutes(db, tenant, terms, saved);
	const resets = saved ? saved.resets + Number(resetsSwitches(saved, terms)) : 0;
	// Saving leaves a paused offer paused. A draft is shown as it would run.
	const setting = saved?.setting === "paused" ? "paused" : "active";
	return { ...terms, id: saved?.id ?? "draft", name: "", setting, resets };
};

const preview = route(
	offerEndpoints.preview,
	async ({ db, actor, body, now }) => {
		const draft = await draftOf(db, actor, body);
		const current = await loadCurrentOffers(db, actor, now);
		const result = previewOffer(draft, current, await readReach(db, actor, draft, now), now);
		return { ...result, trips: await offerTripViews(db, draft, current, result.trips, now) };
	},
	SAVES_NOTHING,
);

const replay = route(
	offerEndpoints.replay,
	async ({ db, actor, body, now }) => {
		const draft = await draftOf(db, actor, body);
		return replayOffer(db, actor, draft, now);
	},
	SAVES_NOTHING,
);

const suggest = route(
	offerAdviceEndpoints.suggest,
	async ({ db, actor, body: { type, routeIds }, now }) => {
		await requireOwnRoutes(db, actor, { routeIds });
		const sample = await db
			.select({ id: trips.id })
			.from(trips)
			.where(
				and(
					ownedBy(trips, actor),
					routeIds.length > 0 ? isOnRoutes(routeIds) : undefined,
					isFinished,
					leftSince(dayOf(now), RECENT_DAYS),
				),
			)
			.orderBy(sql`hashtext(${trips.id}::text)`)
			.limit(MOST_TRIPS_LEARNED_FROM);
		return suggestThresholds(type, await readCurves(db, idsOf(sample)));
	},
	SAVES_NOTHING,
);

export const trialRoutes = [preview, replay, suggest];
