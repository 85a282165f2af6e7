import { z } from "zod";

import {
	choosableColumns,
	type Grouping,
	GROUPINGS,
	REPORT_TYPES,
	reportColumns,
	REPORTS,
} from "../reports/catalogue";
import { type ColumnKey, COLUMNS } from "../reports/columns";
import { ADMIN, endpoint } from "./endpoint";
import { day } from "./fields";
import { computedPageQuery, datesInOrder } from "./insights";

/** `columns` is one value, with commas between the names. */
export const splitColumns = (columns: string | undefined): string[] | undefined =>
	columns ? columns.split(",").map((name) => name.trim()) : undefined;

export const reportDates = z.object({ from: day, to: day }).check(datesInOrder);

const reportQuery = computedPageQuery
	.extend({
		type: z.enum(REPORT_TYPES),
		...reportDates.shape,
		columns: z.string().max(1000).optional(),
		groupBy: z.preprocess(
			(value) => value || undefined,
			z.enum(Object.keys(GROUPINGS) as Grouping[]).optional(),
		),
	})
	.check(datesInOrder)
	.superRefine((query, context) => {
		const refuse = (field: string, allowed: readonly string[]): void =>
			context.addIssue({ code: "custom", path: [field], message: `Choose from: ${allowed.join(", ")}` });
		const groupings: readonly Grouping[] = REPORTS[query.type].groupings;
		if (query.groupBy && !groupings.includes(query.groupBy)) return refuse("groupBy", groupings);
		const known: string[] = [...REPORTS[query.type].columns, ...reportColumns(query)];
		if (splitColumns(query.columns)?.some((name) => !known.includes(name)))
			refuse("columns", choosableColumns(query));
	});
export type ReportQuery = z.infer<typeof reportQuery>;

const columnKey = z.enum(Object.keys(COLUMNS) as ColumnKey[]);

const reportPageSchema = z.object({
	columns: z.array(columnKey),
	items: z.array(z.partialRecord(columnKey, z.union([z.string(), z.number(), z.null()]))),
	nextCursor: z.string().nullable(),
	/** About how much of the report this page and the earlier ones hold, from 0 to 100. */
	percentRead: z.number(),
});
export type ReportPage = z.infer<typeof reportPageSchema>;

export const reportEndpoints = {
	read: endpoint({
		method: "GET",
		path: "/reports",
		summary: "Read a page of a report",
		access: ADMIN,
		query: reportQuery,
		reply: reportPageSchema,
	}),
};
