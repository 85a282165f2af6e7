import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Notice } from "@/components/notice.component";
import { Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { BookingCard } from "@/layouts/bookings/booking-card.component";
import { useQuery } from "@/store/use-query";

const SHOWN = 5;

interface TripBookingsProps {
	tripId: string;
	isCancelled: boolean;
	pollMs: number;
}

/** A trip's latest bookings, and the way to the rest. */
export const TripBookings = ({ tripId, isCancelled, pollMs }: TripBookingsProps): ReactElement => {
	const navigation = useNavigation();
	const query = useQuery(bookingEndpoints.list, { query: { tripId, limit: SHOWN } }, { pollMs });
	return (
		<>
			<Text accessibilityRole="header" variant="strong">
				{query.data?.nextCursor ? "Latest bookings" : "Bookings"}
			</Text>
			<Loaded query={query}>
				{({ items, nextCursor }) => (
					<>
						{items.length === 0 && (
							<Text tone="hint">{isCancelled ? "It had no bookings." : "No bookings yet."}</Text>
						)}
						{items.length > 0 && isCancelled && (
							<Notice
								tone="warning"
								message="Bus Console sends the passengers no message. Open a booking to call its passenger."
							/>
						)}
						{items.map((booking) => (
							<BookingCard
								key={booking.id}
								booking={booking}
								isInTrip
								onPress={() => navigation.navigate("BookingDetail", { id: booking.id })}
							/>
						))}
						{nextCursor ? (
							<Button
								label="All bookings of this trip"
								appearance="ghost"
								onPress={() => navigation.navigate("Bookings", { tripId })}
							/>
						) : null}
					</>
				)}
			</Loaded>
		</>
	);
};
