import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { BookingCard } from "@/layouts/bookings/booking-card.component";
import { useQuery } from "@/store/use-query";

const SHOWN = 5;

/** A trip's latest bookings, and the way to the rest. */
export const TripBookings = ({ tripId, pollMs }: { tripId: string; pollMs: number }): ReactElement => {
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
						{items.length === 0 && <Text tone="hint">No bookings yet.</Text>}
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
