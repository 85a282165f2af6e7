import { type Day, dayOf } from "@bus-console/domain/calendar";
import { type FieldErrors, fieldErrorsOf } from "@bus-console/domain/contract/errors";
import { reportDates, type ReportQuery } from "@bus-console/domain/contract/reports";
import { type DayRange, lastDays, periodOf } from "@bus-console/domain/insights/periods";
import { choosableColumns, type ReportType } from "@bus-console/domain/reports/catalogue";
import type { ColumnKey } from "@bus-console/domain/reports/columns";
import { useState } from "react";

import type { ReportChoices } from "@/layouts/reports/report-options.component";

export type ChosenReport = Omit<ReportQuery, "cursor" | "limit">;

const usualDates = (type: ReportType, today: Day): DayRange =>
	type === "invoices" ? { from: periodOf(today, "month", -12).from, to: today } : lastDays(30, today);

interface ReportChooser {
	choices: ReportChoices;
	errors: FieldErrors;
	/** Undefined while there are errors. */
	report: ChosenReport | undefined;
	change(change: Partial<ReportChoices>): void;
}

export const useReportChoices = (): ReportChooser => {
	// Only what the user has set. The rest follows the type of report.
	const [set, setSet] = useState<Partial<Omit<ReportChoices, "columns">>>({});
	// Kept by what was unticked, since grouping changes which columns there are to tick.
	const [unticked, setUnticked] = useState<Partial<Record<ReportType, ColumnKey[]>>>({});
	const { type = "trip_details", groupBy } = set;
	const choosable = choosableColumns({ type, groupBy });
	const leftOut = unticked[type] ?? [];
	const columns = choosable.filter((key) => !leftOut.includes(key));
	const choices = { ...usualDates(type, dayOf(Date.now())), ...set, type, columns };

	const dates = reportDates.safeParse(choices);
	const errors = {
		...(dates.error && fieldErrorsOf(dates.error)),
		...(columns.length === 0 && { columns: "Choose at least one" }),
	};
	return {
		choices,
		errors,
		report:
			dates.data && columns.length > 0
				? { type, groupBy, ...dates.data, columns: columns.join() }
				: undefined,
		change: ({ columns: ticked, ...change }) => {
			// Each type of report has its own ways to group.
			setSet({ ...set, ...("type" in change && { groupBy: undefined }), ...change });
			if (!ticked) return;
			const offered = new Set([...leftOut, ...choosable]);
			setUnticked({ ...unticked, [type]: [...offered].filter((key) => !ticked.includes(key)) });
		},
	};
};
