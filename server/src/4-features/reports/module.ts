import { reportEndpoints, splitColumns } from "@bus-console/domain/contract/reports";
import { type GroupingOf, reportColumns, type ReportType } from "@bus-console/domain/reports/catalogue";

import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { vehicleGroups } from "./bus-groups";
import { campaignGroups, campaignRows } from "./campaign-rows";
import { collectionGroups, collectionRows } from "./collection-rows";
import { invoiceGroups } from "./invoice-groups";
import { pageOfGroups, type ReportRequest, type Rows } from "./rows";
import { TRIP_GROUPS } from "./trip-groups";
import { tripRows } from "./trip-rows";

const READERS: {
	[Type in ReportType]: (request: ReportRequest, groupBy?: GroupingOf<Type>) => Promise<Rows>;
} = {
	trip_details: async (request, groupBy) =>
		groupBy ? pageOfGroups(await TRIP_GROUPS[groupBy](request), request) : tripRows(request),
	vehicle_performance: async (request, groupBy) =>
		pageOfGroups(await (groupBy ? TRIP_GROUPS[groupBy] : vehicleGroups)(request), request),
	collections: async (request, groupBy) =>
		groupBy ? pageOfGroups(await collectionGroups(request, groupBy), request) : collectionRows(request),
	campaign_transactions: async (request, groupBy) =>
		groupBy ? pageOfGroups(await campaignGroups(request, groupBy), request) : campaignRows(request),
	invoices: async (request, groupBy) =>
		pageOfGroups(await invoiceGroups(request, groupBy ?? "period"), request),
};

const read = route(reportEndpoints.read, async ({ db, actor, query }) => {
	// The contract has checked that the grouping belongs to the type.
	const page = await READERS[query.type](
		{ ...query, db, operatorId: actor.operatorId },
		query.groupBy as never,
	);
	const columns = reportColumns(query, splitColumns(query.columns));
	return {
		columns,
		...page,
		items: page.items.map((row) => Object.fromEntries(columns.map((key) => [key, row[key] ?? null]))),
	};
});

export const reportsModule: Module = { routes: [read] };
