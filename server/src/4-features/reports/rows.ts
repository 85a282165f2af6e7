import { type Day, daysBetween, monthOf } from "@bus-console/domain/calendar";
import type { ComputedPageQuery } from "@bus-console/domain/contract/insights";
import type { ReportPage, ReportQuery } from "@bus-console/domain/contract/reports";
import { type DayRange, periodOf, periodsIn, type PeriodUnit } from "@bus-console/domain/insights/periods";
import type { ReportRow } from "@bus-console/domain/reports/columns";
import { z } from "zod";

import type { Db } from "../../platform/database/database";
import { decodeCursor, encodeCursor } from "../../platform/database/keyset";
import { invalid } from "../../platform/errors";
import { giveWay } from "../../platform/slices";

export interface ReportRequest extends ReportQuery {
	db: Db;
	operatorId: string;
}

/** A page with every column that its rows have. */
export type Rows = Omit<ReportPage, "columns">;

/** One row of a grouped report, which is added up only if its page is asked for. */
export interface Group {
	key: string;
	/** Undefined leaves the group out. */
	read(): Promise<ReportRow | undefined>;
}

/** Reads only this page's groups, so a whole report reads each record once however many pages it has. */
export const pageOfGroups = async (groups: Group[], { cursor, limit }: ComputedPageQuery): Promise<Rows> => {
	const firstKey = cursor && decodeCursor(cursor, z.string());
	const start = firstKey ? groups.findIndex((group) => group.key === firstKey) : 0;
	if (start < 0) throw invalid({ cursor: "The report has changed. Read it again from the start" });

	const items: ReportRow[] = [];
	for (const [offset, group] of groups.slice(start).entries()) {
		const row = await group.read();
		if (row && items.length === limit) {
			const percentRead = Math.floor(((start + offset) * 100) / groups.length);
			return { items, nextCursor: encodeCursor(group.key), percentRead };
		}
		if (row) items.push(row);
		await giveWay();
	}
	return { items, nextCursor: null, percentRead: 100 };
};

/** `span` is the stretch that has records, so that dates far apart do not make thousands of empty groups. */
export const periodGroups = (
	span: DayRange | undefined,
	unit: PeriodUnit,
	sum: (dates: DayRange) => Promise<ReportRow | undefined>,
): Group[] =>
	(span ? [...periodsIn(span, unit)] : []).map((dates) => {
		const start = periodOf(dates.from, unit).from;
		return {
			key: start,
			read: () => named({ date: start, week: start, month: monthOf(start) }, sum(dates)),
		};
	});

export const named = async (
	names: ReportRow,
	sums: Promise<ReportRow | undefined>,
): Promise<ReportRow | undefined> => {
	const figures = await sums;
	return figures && { ...names, ...figures };
};

/** For rows in order of their `date`: how far through `span` the last one is. */
export const withProgress = (page: Omit<Rows, "percentRead">, span: DayRange | undefined): Rows => {
	const reached = page.nextCursor && (page.items.at(-1)?.date as Day);
	if (!reached || !span) return { ...page, percentRead: 100 };
	return {
		...page,
		percentRead: Math.floor((daysBetween(span.from, reached) * 100) / (daysBetween(span.from, span.to) + 1)),
	};
};
