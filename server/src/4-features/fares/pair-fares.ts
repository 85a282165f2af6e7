import { toIso } from "@bus-console/domain/calendar";
import type { BodyOf } from "@bus-console/domain/contract/endpoint";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import {
	editPairs,
	listPairs,
	mapPairs,
	pairFareProblem,
	partRideCheck,
} from "@bus-console/domain/fares/pairs";
import { pricedRides } from "@bus-console/domain/fares/rides";
import { toPaise, toRupees } from "@bus-console/domain/money";

import type { Db } from "../../platform/database/database";
import { refuseStaleEdit } from "../../platform/database/records";
import { lockOperator } from "../../platform/database/tenancy";
import { invalid } from "../../platform/errors";
import { type Route, route } from "../../platform/http/route";
import { readPlan } from "../../1-records/queries/routes";
import { movesHappening } from "./history";
import { applyPartChange, type PartChange, previewPartChange } from "./part-change";
import { readRideFares, readStatedFares, restated } from "./part-fares";
import { MOST_LISTED } from "./preview";
import { readSheet } from "./sheet";
import { readRouteFares } from "./views";

const proposePairs = async (
	db: Db,
	routeId: string,
	body: BodyOf<typeof fareEndpoints.updatePairs>,
): Promise<PartChange> => {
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

	const stated = await readStatedFares(db, sheet);
	const current = restated(stated, sheet.standard);
	const pairs = editPairs(current.pairs, edits);
	const next = pricedRides(stops, { ...current, pairs });
	const moves = pricedRides(stops, current).flatMap(({ pickup, drop, fare: before }, index) => {
		const after = next[index]?.fare ?? before;
		return after === before ? [] : { from: pickup.name, to: drop.name, before, after };
	});
	return { sheet, stated: { ...stated, pairs, pairsAgainst: sheet.standard }, moves };
};

const read = route(fareEndpoints.readPairs, async ({ db, params }) => {
	const sheet = await readSheet(db, params.id);
	return {
		updatedAt: toIso(sheet.editedAt),
		standardFare: toRupees(sheet.standard),
		fares: mapPairs((await readRideFares(db, sheet)).pairs, toRupees),
	};
});

const update = route(fareEndpoints.updatePairs, async (call) => {
	const { db, actor, params, body, now } = call;
	await lockOperator(db, actor);
	const change = await proposePairs(db, params.id, body);
	await applyPartChange(call, change, movesHappening("pair", change.moves));
	return readRouteFares(db, params.id, now);
});

const preview = route(
	fareEndpoints.previewPairs,
	async (call) => previewPartChange(call, await proposePairs(call.db, call.params.id, call.body)),
	{ ownTransaction: true },
);

export const pairFareRoutes: Route[] = [read, update, preview];
