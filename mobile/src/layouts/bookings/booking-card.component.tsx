import { formatInstant } from "@bus-console/domain/calendar";
import { type Booking, CHANNEL_LABELS } from "@bus-console/domain/contract/bookings";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { formatRupees } from "@bus-console/domain/money";
import { SEGMENT_LABELS } from "@bus-console/domain/offers/describe";
import { formatTicketNo, seatsInWords } from "@bus-console/domain/passengers/ticket";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Row } from "@/components/stack.component";
import { Text } from "@/components/text.component";

export const BookingTags = ({ booking }: { booking: Booking }): ReactElement => (
	<Row wrap gap={6}>
		{booking.status === "cancelled" && <Tag label="Cancelled" tone="danger" />}
		<Tag label={seatsInWords(booking)} tone="primary" />
		{booking.payment === "on_boarding" && <Tag label="Pays on boarding" tone="warning" />}
		<Tag label={(booking.channel === "marketplace" && booking.soldBy) || CHANNEL_LABELS[booking.channel]} />
		{booking.segment !== "all" && <Tag label={SEGMENT_LABELS[booking.segment]} />}
		{booking.discount > 0 && (
			<Tag label={`${formatRupees(booking.discount)} off`} tone="success" icon="pricetag-outline" />
		)}
	</Row>
);

interface BookingCardProps {
	booking: Booking;
	/** In one trip's own list, the stops take the place of the route and departure. */
	isInTrip?: boolean;
	onPress(): void;
}

export const BookingCard = ({ booking, isInTrip, onPress }: BookingCardProps): ReactElement => {
	const stops = `${booking.fromStopName} to ${booking.toStopName}`;
	return (
		<Card
			title={isInTrip ? stops : routeLabel(booking)}
			accessory={
				<Text variant="strong" tone={booking.status === "cancelled" ? "hint" : "basic"}>
					{formatRupees(booking.farePaid)}
				</Text>
			}
			onPress={onPress}
		>
			<Text>
				{[booking.passengerName, `Ticket ${formatTicketNo(booking.ticketNo)}`].filter(Boolean).join(" · ")}
			</Text>
			<Text variant="caption" tone="hint">
				{`${isInTrip ? "" : `${stops}\nTrip leaves ${formatInstant(booking.departAt)}\n`}Booked ${formatInstant(booking.bookedAt)}`}
			</Text>
			<BookingTags booking={booking} />
		</Card>
	);
};
