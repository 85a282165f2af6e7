import { formatInstant } from "@bus-console/domain/calendar";
import { type Booking, bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { formatRupees } from "@bus-console/domain/money";
import { formatPhone } from "@bus-console/domain/passengers/phone";
import { formatTicketNo, PAYMENT_LABELS, ticketEnds } from "@bus-console/domain/passengers/ticket";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { countOf } from "@bus-console/domain/words";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { dial } from "@/components/dial";
import { attempt } from "@/components/flash.component";
import { Fact, ListRow } from "@/components/list-row.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { confirm } from "@/components/sheet/prompts.component";
import { Text } from "@/components/text.component";
import { BookingTags } from "@/layouts/bookings/booking-card.component";
import { PriceSteps } from "@/layouts/bookings/price-steps.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useCan } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

import { CorrectionSheet } from "./correction-sheet.component";
import { TicketButtons } from "./ticket-buttons.component";
import { TicketLinkCard } from "./ticket-link-card.component";

export const BookingDetailScene = ({ navigation, route }: SceneProps<"BookingDetail">): ReactElement => {
	const query = useQuery(bookingEndpoints.read, { id: route.params.id });
	const tripId = query.data?.tripId;
	const trip = useQuery(tripEndpoints.read, tripId ? { id: tripId } : null).data;
	const cancel = useMutation(bookingEndpoints.cancel);
	const mayCorrect = useCan(bookingEndpoints.correct);
	const [isCorrecting, setIsCorrecting] = useState(false);

	const onCancelPress = async ({ id, ticketNo, passengerName, seats, farePaid }: Booking): Promise<void> => {
		const isSure = await confirm({
			title: `Cancel ticket ${formatTicketNo(ticketNo)}${passengerName ? ` of ${passengerName}` : ""}?`,
			message: `This frees ${countOf(seats, "seat")} and takes ${formatRupees(farePaid)} off your revenue. It cannot be undone.`,
			confirmLabel: "Yes, cancel it",
			cancelLabel: "Keep it",
			tone: "danger",
		});
		if (isSure) await attempt(() => cancel({ id }), "Sale cancelled");
	};

	return (
		<LoadedScreen title="Booking" query={query}>
			{(booking) => {
				const { offerId, passengerPhone } = booking;
				const isAhead = booking.status === "confirmed" && trip !== undefined && isOpen(trip.state);
				return (
					<Screen
						title="Booking"
						footer={booking.status === "confirmed" && <TicketButtons booking={booking} />}
					>
						<Card title={routeLabel(booking)}>
							<BookingTags booking={booking} />
							<Fact label="Ticket" value={formatTicketNo(booking.ticketNo)} isTotal />
							{booking.passengerName && <Fact label="Passenger" value={booking.passengerName} />}
							{ticketEnds(booking, trip?.stops).map(([label, value]) => (
								<Fact key={label} label={label} value={value} />
							))}
							{booking.fromStopId !== trip?.stops[0]?.id && (
								<Fact label="Trip leaves" value={formatInstant(booking.departAt)} />
							)}
							<Fact label="Booked" value={formatInstant(booking.bookedAt)} />
							{booking.soldBy && <Fact label="Sold by" value={booking.soldBy} />}
							{booking.payment && <Fact label="Paid by" value={PAYMENT_LABELS[booking.payment]} />}
							{booking.cancelledAt && <Fact label="Cancelled" value={formatInstant(booking.cancelledAt)} />}
							{booking.externalRef && <Fact label="Reference" value={booking.externalRef} />}
							{isAhead && mayCorrect && booking.channel === "counter" && (
								<ListRow
									label="Correct the name, phone or seats"
									icon="create-outline"
									edits
									onPress={() => setIsCorrecting(true)}
								/>
							)}
						</Card>
						{isAhead && <TicketLinkCard booking={booking} trip={trip} />}
						<Card title="Why this fare?">
							<PriceSteps
								steps={booking.steps}
								ticket={{ seats: booking.seats, total: booking.quotedTotal, paid: booking.farePaid }}
							/>
						</Card>
						<Card>
							{passengerPhone && (
								<ListRow
									label={`Call ${formatPhone(passengerPhone)}`}
									icon="call-outline"
									onPress={() => dial(passengerPhone)}
								/>
							)}
							<ListRow
								label="Open the trip"
								icon="bus-outline"
								onPress={() => navigation.navigate("TripDetail", { id: booking.tripId })}
							/>
							{offerId && (
								<ListRow
									label="Open the offer"
									icon="pricetag-outline"
									onPress={() => navigation.navigate("OfferDetail", { id: offerId })}
								/>
							)}
						</Card>
						{isCorrecting && <CorrectionSheet booking={booking} onClose={() => setIsCorrecting(false)} />}
						{isAhead &&
							(booking.channel === "counter" ? (
								<Button
									label="Cancel sale"
									appearance="outline"
									tone="danger"
									edits
									onPress={() => onCancelPress(booking)}
								/>
							) : (
								<Text variant="caption" tone="hint">
									A marketplace booking is cancelled by the marketplace, or with its trip.
								</Text>
							))}
					</Screen>
				);
			}}
		</LoadedScreen>
	);
};
