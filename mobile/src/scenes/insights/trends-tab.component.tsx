import { dayOf } from "@bus-console/domain/calendar";
import { insightEndpoints } from "@bus-console/domain/contract/insights";
import { chartRange, formatRange, type PeriodUnit } from "@bus-console/domain/insights/periods";
import { type ReactElement, useState } from "react";

import { FilterChips, optionsOf } from "@/components/form/choice-field.component";
import { EmptyState, Loaded } from "@/components/states.component";
import { Stepper } from "@/components/stepper.component";
import { Text } from "@/components/text.component";
import { TrendCharts } from "@/layouts/insights/trend-charts.component";
import { SELDOM } from "@/store/use-kept-current";
import { useQuery } from "@/store/use-query";

const UNITS = optionsOf<PeriodUnit>({ day: "By day", week: "By week", month: "By month" });

export const TrendsTab = (): ReactElement => {
	const [{ by, step }, setView] = useState({ by: "day" as PeriodUnit, step: 0 });
	const range = chartRange(by, dayOf(Date.now()), step);
	const trends = useQuery(insightEndpoints.trends, { query: { ...range, by } }, SELDOM);
	return (
		<>
			<FilterChips
				label="Period"
				options={UNITS}
				value={by}
				onChange={(unit) => setView({ by: unit, step: 0 })}
			/>
			<Stepper
				label={formatRange(range)}
				back={{ label: "Earlier", onPress: () => setView({ by, step: step - 1 }) }}
				forward={{ label: "Later", onPress: () => setView({ by, step: step + 1 }) }}
			/>
			<Text variant="caption" tone="hint">
				By travel date, not booking date, with what is sold so far on trips still to come. Cancelled trips and
				bookings are left out.
			</Text>
			<Loaded query={trends}>
				{(data) =>
					data.totals.trips > 0 ? (
						<TrendCharts trends={data} by={by} />
					) : (
						<EmptyState
							icon="bar-chart-outline"
							title="No trips on these dates"
							message="Use the arrows to see earlier trips, or those still to come."
						/>
					)
				}
			</Loaded>
		</>
	);
};
