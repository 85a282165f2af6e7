import type { FarePreview } from "@bus-console/domain/contract/fare-schemas";
import type { RideMove } from "@bus-console/domain/fares/rides";
import { toRupees } from "@bus-console/domain/money";

import { trips } from "../../1-records/tables/trips";
import { changeTrips, toEach } from "../../3-trip-changes/change-trips";
import { type Context, isOpenOn, isScheduled } from "./change";
import { type Happening, recordFareEvents } from "./history";
import { keepStartedFares } from "./kept-fares";
import { type StatedFares, writeStatedFares } from "./part-fares";
import { MOST_LISTED, NO_EFFECT, reachOf } from "./preview";
import type { Sheet } from "./sheet";

export type PricedMove = RideMove & { after: number };

/** One change to the fares of part rides. Its preview and its saving both start from this. */
export interface PartChange {
	sheet: Sheet;
	stated: StatedFares;
	/** The rides whose price changes, in the order of the stops. */
	moves: PricedMove[];
}

/** Without a `happening` no price changes, so the channel and the history are told nothing. The operator must be locked. */
export const applyPartChange = async (
	{ db, actor, now }: Context,
	{ sheet, stated }: Omit<PartChange, "moves">,
	happening: Happening | undefined,
): Promise<void> => {
	const { changed } = await changeTrips(db, isOpenOn(actor, [sheet]), { now }, async (open) => {
		await keepStartedFares(db, [sheet.id], now);
		await writeStatedFares(db, sheet, stated, now);
		return happening ? toEach()(open.filter(isScheduled)) : [];
	});
	if (happening)
		await recordFareEvents(db, actor, [{ ...happening, routeId: sheet.id, tripCount: changed.length }], now);
};

export const previewPartChange = async (
	{ db, actor }: Context,
	{ sheet, moves }: PartChange,
): Promise<FarePreview> => {
	if (moves.length === 0) return NO_EFFECT;
	const open = await db
		.select()
		.from(trips)
		.where(isOpenOn(actor, [sheet]));
	const cheaper = moves.filter(({ before, after }) => after < before);
	return {
		...NO_EFFECT,
		...reachOf(open.filter(isScheduled)),
		pairCount: moves.length,
		cheaperPairCount: cheaper.length,
		pairs: [...cheaper, ...moves.filter(({ before, after }) => after > before)]
			.slice(0, MOST_LISTED)
			.map((move) => ({ ...move, before: toRupees(move.before), after: toRupees(move.after) })),
	};
};
