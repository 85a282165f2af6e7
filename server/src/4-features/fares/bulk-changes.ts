import { MAX_BULK_CHANGES_AHEAD } from "@bus-console/domain/contract/fare-schemas";
import { bulkChangeEndpoints } from "@bus-console/domain/contract/fares";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { adjustmentOf } from "@bus-console/domain/fares/adjustment";
import { and, eq } from "drizzle-orm";

import { newId } from "../../platform/database/columns";
import { only } from "../../platform/database/database";
import { keyset } from "../../platform/database/keyset";
import { created } from "../../platform/database/records";
import { ownedBy } from "../../platform/database/tenancy";
import { found, invalid } from "../../platform/errors";
import { type Route, route } from "../../platform/http/route";
import { type BulkChangeRow, bulkFareChanges } from "../../1-records/tables/fares";
import { chosenRoutes, countAhead, describeModifier, refuseIfOver } from "./modifiers";
import { previewedWide } from "./previewed";
import { bulkChangeView } from "./views";

const newestFirst = keyset<BulkChangeRow>({
	by: [bulkFareChanges.id],
	keyOf: ({ id }) => [id],
	updatedAt: bulkFareChanges.updatedAt,
	descending: true,
});

const list = route(bulkChangeEndpoints.list, async ({ db, actor, query }) => {
	const rows = await db
		.select()
		.from(bulkFareChanges)
		.where(and(ownedBy(bulkFareChanges, actor), newestFirst.where(query)))
		.orderBy(...newestFirst.order)
		.limit(query.limit + 1);
	return newestFirst.page(rows, query, bulkChangeView);
});

const create = previewedWide(bulkChangeEndpoints.create, bulkChangeEndpoints.previewCreate, async (call) => {
	const { db, actor, body, now } = call;
	const { routeIds, name, from, to, weekdays = [] } = body;
	const change = { id: newId(), name, from, to, weekdays, ...adjustmentOf(body) };
	refuseIfOver(call, change.to);
	return {
		routes: await chosenRoutes(call, routeIds),
		revise: (tariff, way) => {
			if (countAhead(call, tariff.bulkChanges) >= MAX_BULK_CHANGES_AHEAD)
				throw invalid({
					routeIds: `${routeLabel(way)} already has ${MAX_BULK_CHANGES_AHEAD} bulk changes ahead. Undo one first.`,
				});
			return { ...tariff, bulkChanges: [...tariff.bulkChanges, change] };
		},
		field: "value",
		happenings: [{ kind: "bulk", summary: `Made the bulk change ${describeModifier(change)}` }],
		write: async () => {
			const row = {
				...change,
				routeIds: [...new Set(routeIds)],
				operatorId: actor.operatorId,
				...created(now),
			};
			return bulkChangeView(only(await db.insert(bulkFareChanges).values(row).returning()));
		},
	};
});

const undo = previewedWide(bulkChangeEndpoints.undo, bulkChangeEndpoints.previewUndo, async (call) => {
	const { db, params } = call;
	const isChange = eq(bulkFareChanges.id, params.id);
	const change = found(await db.select().from(bulkFareChanges).where(isChange));
	return {
		routes: await chosenRoutes(call, change.routeIds),
		revise: (tariff) => ({ ...tariff, bulkChanges: tariff.bulkChanges.filter(({ id }) => id !== change.id) }),
		happenings: [{ kind: "bulk", summary: `Undid the bulk change ${describeModifier(change)}` }],
		write: async () => void (await db.delete(bulkFareChanges).where(isChange)),
	};
});

export const bulkChangeRoutes: Route[] = [list, ...create, ...undo];
