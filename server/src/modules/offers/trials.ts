import { offerEndpoints, type OfferTrial } from "@bus-console/domain/contract/offers";
import { previewOffer } from "@bus-console/domain/offers/preview";
import { resetsSwitches, withoutSwitch } from "@bus-console/domain/offers/switches";
import { type NamedTerms, termsOf } from "@bus-console/domain/offers/terms";

import { referencedRows, type Tenant } from "../../platform/access/tenancy";
import type { Db } from "../../platform/database/database";
import { route } from "../../platform/http/route";
import { loadOfferBook } from "./book";
import { offerTripViews } from "./offered-trips";
import { readOpenTrips } from "./open-trips";
import { replayOffer } from "./replay";
import { requireOwnRoutes } from "./save";
import { offers } from "./tables";

const SAVES_NOTHING = { ownTransaction: true };

/** The terms as a running offer, and whether saving them would start its switches afresh. */
const draftOf = async (
	db: Db,
	tenant: Tenant,
	trial: OfferTrial,
): Promise<{ draft: NamedTerms; isReset: boolean }> => {
	const [saved] = await referencedRows(db, tenant, {
		table: offers,
		ids: trial.offerId ? [trial.offerId] : [],
		field: "offerId",
		message: "Choose one of your offers",
	});
	const terms = termsOf(trial);
	await requireOwnRoutes(db, tenant, terms, saved);
	return {
		draft: { ...terms, id: saved?.id ?? "draft", name: "", setting: "active" },
		isReset: saved !== undefined && resetsSwitches(saved, terms),
	};
};

const preview = route(
	offerEndpoints.preview,
	async ({ db, actor, body, now }) => {
		const { draft, isReset } = await draftOf(db, actor, body);
		const book = await loadOfferBook(db, actor, now);
		const coming = (await readOpenTrips(db, actor)).filter(({ departAt }) => departAt >= now);
		const result = previewOffer(
			draft,
			book,
			isReset ? coming.map((trip) => withoutSwitch(trip, draft.id)) : coming,
			now,
		);
		return { ...result, trips: await offerTripViews(db, draft, book, result.trips, now) };
	},
	SAVES_NOTHING,
);

const replay = route(
	offerEndpoints.replay,
	async ({ db, actor, body, now }) => {
		const { draft } = await draftOf(db, actor, body);
		return replayOffer(db, actor, draft, now);
	},
	SAVES_NOTHING,
);

export const trialRoutes = [preview, replay];
