import { toIso } from "@bus-console/domain/calendar";
import type { BodyOf } from "@bus-console/domain/contract/endpoint";
import type { FarePreview } from "@bus-console/domain/contract/fare-schemas";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import {
	editPairs,
	listPairs,
	mapPairs,
	pairFareProblem,
	pairShifts,
	type PairTable,
	partRideCheck,
} from "@bus-console/domain/fares/pairs";
import { formatCount, formatRupees, toPaise, toRupees } from "@bus-console/domain/money";

import type { Db } from "../../platform/database/database";
import { refuseStaleEdit } from "../../platform/database/records";
import { lockOperator } from "../../platform/database/tenancy";
import { invalid } from "../../platform/errors";
import { type Route, route } from "../../platform/http/route";
import { readPlan } from "../../1-records/queries/routes";
import { trips } from "../../1-records/tables/trips";
import { changeTrips, toEach } from "../../3-trip-changes/change-trips";
import { type Context, isOpenOn, isScheduled } from "./change";
import { recordFareEvents } from "./history";
import { keepStartedFares } from "./kept-fares";
import { MOST_LISTED, NO_EFFECT, reachOf } from "./preview";
import { pairsAgainst, readSheet, readStatedPairs, type Sheet, type StatedPairs, writePairs } from "./sheet";
import { readRouteFares } from "./views";

const NAMED_IN_HISTORY = 5;

type Move = FarePreview["pairs"][number];

interface PairChange {
	sheet: Sheet;
	table: PairTable;
	/** Cheaper ones first. */
	moves: Move[];
}

const isCheaper = ({ before, after }: Move): boolean => after < before;

const proposePairs = async (
	db: Db,
	routeId: string,
	body: BodyOf<typeof fareEndpoints.updatePairs>,
): Promise<PairChange> => {
	const sheet = await readSheet(db, routeId);
	refuseStaleEdit(sheet, body.updatedAt);
	const { stops } = await readPlan(db, sheet.planId);
	const isPartRide = partRideCheck(stops);
	const edits = mapPairs(body.fares, (fare) => (fare === null ? null : toPaise(fare)));
	const problems = listPairs(edits).flatMap(({ fare, ...pair }) => {
		if (fare === null) return [];
		const problem = isPartRide(pair)
			? pairFareProblem(fare, sheet.standard)
			: "Choose a pickup and a later drop of this route. The whole way has the standard fare.";
		return problem ? [[`fares.${pair.fromStopId}.${pair.toStopId}`, problem] as const] : [];
	});
	if (problems.length > 0) throw invalid(Object.fromEntries(problems.slice(0, MOST_LISTED)));

	const current = pairsAgainst(await readStatedPairs(db, sheet), sheet.standard);
	const table = editPairs(current, edits);
	const byId = new Map(stops.map((stop) => [stop.id, stop]));
	const orderOf = (stopId: string): number => byId.get(stopId)?.order ?? 0;
	const moves = pairShifts(current, table)
		.sort(
			(a, b) => orderOf(a.fromStopId) - orderOf(b.fromStopId) || orderOf(a.toStopId) - orderOf(b.toStopId),
		)
		.map((shift) => ({
			from: byId.get(shift.fromStopId)?.name ?? "",
			to: byId.get(shift.toStopId)?.name ?? "",
			before: toRupees(shift.before ?? sheet.standard),
			after: toRupees(shift.after ?? sheet.standard),
		}))
		.filter(({ before, after }) => before !== after);
	return { sheet, table, moves: [...moves.filter(isCheaper), ...moves.filter((move) => !isCheaper(move))] };
};

const describeMoves = (moves: Move[]): string => {
	const named = moves
		.slice(0, NAMED_IN_HISTORY)
		.map(
			({ from, to, before, after }) => `${from} to ${to} ${formatRupees(before)} → ${formatRupees(after)}`,
		);
	const others = moves.length - named.length;
	return [...named, ...(others > 0 ? [`and ${formatCount(others)} more`] : [])].join("; ");
};

/** Gives the route new pairs and its scheduled trips a change for the channel to see. The operator must be locked. */
export const replacePairs = async (
	{ db, actor, now }: Context,
	sheet: Sheet,
	pairs: StatedPairs,
	summary: string | null,
): Promise<void> => {
	const { changed } = await changeTrips(db, isOpenOn(actor, [sheet]), { now }, async (open) => {
		await keepStartedFares(db, [sheet.id], now);
		await writePairs(db, sheet, pairs, now);
		return summary === null ? [] : toEach()(open.filter(isScheduled));
	});
	if (summary === null) return;
	await recordFareEvents(
		db,
		actor,
		[{ routeId: sheet.id, kind: "pair", summary, tripCount: changed.length }],
		now,
	);
};

const read = route(fareEndpoints.readPairs, async ({ db, params }) => {
	const sheet = await readSheet(db, params.id);
	return {
		updatedAt: toIso(sheet.editedAt),
		standardFare: toRupees(sheet.standard),
		fares: mapPairs(pairsAgainst(await readStatedPairs(db, sheet), sheet.standard), toRupees),
	};
});

const update = route(fareEndpoints.updatePairs, async (call) => {
	const { db, actor, params, body, now } = call;
	await lockOperator(db, actor);
	const { sheet, table, moves } = await proposePairs(db, params.id, body);
	const summary = moves.length > 0 ? describeMoves(moves) : null;
	await replacePairs(call, sheet, { statedAgainst: sheet.standard, table }, summary);
	return readRouteFares(db, sheet.id, now);
});

const preview = route(
	fareEndpoints.previewPairs,
	async ({ db, actor, params, body }) => {
		const { moves } = await proposePairs(db, params.id, body);
		if (moves.length === 0) return NO_EFFECT;
		const open = await db
			.select()
			.from(trips)
			.where(isOpenOn(actor, [params]));
		return {
			...NO_EFFECT,
			...reachOf(open.filter(isScheduled)),
			pairCount: moves.length,
			cheaperPairCount: moves.filter(isCheaper).length,
			pairs: moves.slice(0, MOST_LISTED),
		};
	},
	{ ownTransaction: true },
);

export const pairFareRoutes: Route[] = [read, update, preview];
