import { formatClock } from "@bus-console/domain/calendar";
import { busClassLabel } from "@bus-console/domain/contract/buses";
import type { FareDay } from "@bus-console/domain/contract/fare-schemas";
import { formatRupees } from "@bus-console/domain/money";
import type { ReactElement } from "react";

import { Icon } from "@/components/icon.component";
import { ListRow } from "@/components/list-row.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { PriceSteps } from "@/layouts/bookings/price-steps.component";

/** One day of the fare calendar: its trips, and why each class costs what it does. */
export const FareDayFacts = ({
	day: { classes, trips },
	onTripPress,
}: {
	day: FareDay;
	onTripPress(id: string): void;
}): ReactElement => (
	<Stack gap={16}>
		<Stack gap={6}>
			<Text variant="strong">Trips</Text>
			{trips.length === 0 && <Text tone="hint">No trip leaves on this day.</Text>}
			{trips.map((trip) => (
				<ListRow
					key={trip.id}
					label={`${formatClock(trip.departAt)} · ${trip.busName}`}
					detail={[
						`${trip.seatsSold} of ${trip.seats} sold`,
						trip.demandStep && `${formatRupees(trip.baseFare)} and ${trip.demandStep.addPercent}% for demand`,
						trip.fareSetByHand && "fare set by hand",
						trip.state !== "scheduled" && "keeps the fare that it left with",
					]
						.filter(Boolean)
						.join(" · ")}
					onPress={() => onTripPress(trip.id)}
					accessory={
						<Row>
							<Text variant="strong">{formatRupees(trip.fareOnSale)}</Text>
							<Icon name="chevron-forward" tone="hint" size={18} />
						</Row>
					}
				/>
			))}
		</Stack>
		{classes.map(({ bus, steps }) => {
			const buses = bus ? busClassLabel(bus) : "Buses without a class fare";
			return (
				<Stack key={buses} gap={6}>
					<Text variant="strong">{classes.length > 1 ? buses : "Why this fare?"}</Text>
					<PriceSteps steps={steps} />
				</Stack>
			);
		})}
	</Stack>
);
