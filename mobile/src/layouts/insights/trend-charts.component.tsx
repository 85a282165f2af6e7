import { formatDay } from "@bus-console/domain/calendar";
import type { Trends } from "@bus-console/domain/contract/insights";
import type { DayRange, PeriodUnit } from "@bus-console/domain/insights/periods";
import { formatCount, formatRupees } from "@bus-console/domain/money";
import type { ReactElement } from "react";

import { Table } from "@/components/table.component";

import { ChartCard } from "./chart-card.component";

const PERIODS: Record<PeriodUnit, { heading: string; pattern: string }> = {
	day: { heading: "Day", pattern: "EEE d MMM" },
	week: { heading: "Week of", pattern: "d MMM" },
	month: { heading: "Month", pattern: "MMM yyyy" },
};

export const TrendCharts = ({
	trends: { totals, items },
	by,
}: {
	trends: Trends;
	by: PeriodUnit;
}): ReactElement => {
	const nameOf = (period: DayRange | undefined): string =>
		period ? formatDay(period.from, PERIODS[by].pattern) : "";
	const ends: [string, string] = [nameOf(items[0]), nameOf(items.at(-1))];
	return (
		<>
			<ChartCard
				title="Revenue"
				unit="₹"
				total={formatRupees(totals.revenue)}
				values={items.map((item) => item.revenue)}
				ends={ends}
			/>
			<ChartCard
				title="Occupancy"
				unit="%"
				total={`${totals.occupancyPct}%`}
				values={items.map((item) => item.occupancyPct)}
				ends={ends}
			/>
			<ChartCard
				title="Seats sold"
				total={formatCount(totals.seatsSold)}
				values={items.map((item) => item.seatsSold)}
				ends={ends}
			/>
			<Table
				label="The charts' figures"
				columns={[
					{ label: PERIODS[by].heading },
					...["Revenue", "Full", "Seats"].map((label) => ({ label, isNumeric: true })),
				]}
				rows={items
					.filter((item) => item.trips > 0)
					.map((item) => [
						nameOf(item),
						formatRupees(item.revenue),
						`${item.occupancyPct}%`,
						formatCount(item.seatsSold),
					])}
			/>
		</>
	);
};
