import { formatInstant } from "@bus-console/domain/calendar";
import type { RouteImpact } from "@bus-console/domain/contract/routes";
import { describeImpact } from "@bus-console/domain/routes/impact";
import { formatTicketNo } from "@bus-console/domain/passengers/ticket";
import { countOf } from "@bus-console/domain/words";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { ListRow } from "@/components/list-row.component";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { LostFares } from "@/layouts/fares/lost-fares.component";

const BOOKINGS_A_STEP = 20;

/** What a change of a route touches: trips, fares, and each booking whose passengers must be told. */
export const ImpactFacts = ({
	impact,
	onBookingPress,
}: {
	impact: RouteImpact;
	onBookingPress(id: string): void;
}): ReactElement => {
	const [shown, setShown] = useState(BOOKINGS_A_STEP);
	const { bookings, bookingCount } = impact;
	return (
		<>
			{describeImpact(impact).map((line) => (
				<Text key={line}>{line}</Text>
			))}
			<LostFares changes={impact.fareChanges} />
			{bookingCount > 0 && (
				<Stack gap={6}>
					<Text variant="strong">{`${countOf(bookingCount, "booking")} to tell`}</Text>
					{bookings.slice(0, shown).map(({ id, departAt, seats, ticketNo, externalRef, pickup, drop }) => (
						<ListRow
							key={id}
							label={[
								formatInstant(departAt, "EEE d MMM"),
								countOf(seats, "seat"),
								externalRef ?? `Ticket ${formatTicketNo(ticketNo)}`,
							].join(" · ")}
							detail={[pickup && `Pickup: ${pickup}`, drop && `Drop: ${drop}`].filter(Boolean).join("\n")}
							onPress={() => onBookingPress(id)}
						/>
					))}
					{shown < bookings.length && (
						<Button appearance="ghost" size="small" label="Show more" onPress={() => setShown(shown * 3)} />
					)}
					{shown >= bookings.length && bookingCount > bookings.length && (
						<Text
							variant="caption"
							tone="hint"
						>{`These are the soonest ${bookings.length}. The rest are on their trips' pages.`}</Text>
					)}
				</Stack>
			)}
		</>
	);
};
