import { reportEndpoints, type ReportPage } from "@bus-console/domain/contract/reports";
import { formatCount } from "@bus-console/domain/money";
import { REPORTS } from "@bus-console/domain/reports/catalogue";
import { COLUMNS, formatCell, isNumeric } from "@bus-console/domain/reports/columns";
import { countOf } from "@bus-console/domain/words";
import { type ReactElement, useState } from "react";

import { EmptyState, Loaded } from "@/components/states.component";
import { Stepper } from "@/components/stepper.component";
import { Table } from "@/components/table.component";
import { Text } from "@/components/text.component";
import type { Loadable } from "@/services/loadable";
import { SELDOM } from "@/store/use-kept-current";
import { useQuery } from "@/store/use-query";

import type { ChosenReport } from "./use-report-choices";

const PAGE_ROWS = 25;

export const useReportPage = (report: ChosenReport | undefined, cursor?: string): Loadable<ReportPage> =>
	useQuery(reportEndpoints.read, report ? { query: { ...report, cursor, limit: PAGE_ROWS } } : null, SELDOM);

/** Key it by the report, so that a new one opens at its first page. */
export const ReportRows = ({ report }: { report: ChosenReport }): ReactElement => {
	const [cursors, setCursors] = useState<string[]>([]);
	const page = useReportPage(report, cursors.at(-1));
	const { items, nextCursor } = page.data ?? {};
	const before = cursors.length * PAGE_ROWS;

	return (
		<>
			{before > 0 || nextCursor ? (
				<Stepper
					label={`Rows ${formatCount(before + 1)} to ${formatCount(before + (items?.length ?? PAGE_ROWS))}`}
					back={{
						label: "Previous rows",
						disabled: before === 0,
						onPress: () => setCursors(cursors.slice(0, -1)),
					}}
					forward={{
						label: "Next rows",
						disabled: !nextCursor,
						onPress: () => nextCursor && setCursors([...cursors, nextCursor]),
					}}
				/>
			) : (
				items?.[0] && <Text variant="strong">{countOf(items.length, "row")}</Text>
			)}
			<Loaded query={page}>
				{({ columns, items: rows }) =>
					rows.length === 0 ? (
						<EmptyState
							icon="document-text-outline"
							title="Nothing on these dates"
							message="Try a wider range."
						/>
					) : (
						<Table
							label={REPORTS[report.type].label}
							columns={columns.map((key) => ({ label: COLUMNS[key].label, isNumeric: isNumeric(key) }))}
							rows={rows.map((row) => columns.map((key) => formatCell(key, row[key])))}
						/>
					)
				}
			</Loaded>
		</>
	);
};
