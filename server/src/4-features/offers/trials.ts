import { offerEndpoints, type OfferTrial } from "@bus-console/domain/contract/offers";
import { previewOffer } from "@bus-console/domain/offers/preview";
import { resetsSwitches } from "@bus-console/domain/offers/switches";
import { type NamedTerms, termsOf } from "@bus-console/domain/offers/terms";

import type { Db } from "../../platform/database/database";
import { referencedRows, type Tenant } from "../../platform/database/tenancy";
import { route } from "../../platform/http/route";
import { offers } from "../../1-records/tables/offers";
import { loadCurrentOffers } from "../../2-pricing/current-offers";
import { findOfferedTrips, isOpenFrom } from "../../2-pricing/offered-trips";
import { replayOffer } from "./replay";
import { requireOwnRoutes } from "./save";
import { offerTripViews } from "./trip-views";

const SAVES_NOTHING = { ownTransaction: true };

/** The terms as the running offer that saving them would make. */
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
	return { ...terms, id: saved?.id ?? "draft", name: "", setting: "active", resets };
};

const preview = route(
	offerEndpoints.preview,
	async ({ db, actor, body, now }) => {
		const draft = await draftOf(db, actor, body);
		const current = await loadCurrentOffers(db, actor, now);
		const coming = await findOfferedTrips(db, isOpenFrom(actor, now), () => true);
		const result = previewOffer(draft, current, coming, now);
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

export const trialRoutes = [preview, replay];
