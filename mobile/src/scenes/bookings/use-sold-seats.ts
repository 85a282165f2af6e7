import { boardingEndpoints } from "@bus-console/domain/contract/boarding";
import { sortSeatLabels } from "@bus-console/domain/passengers/seats";

import { useQuery } from "@/store/use-query";

/** The seat numbers that a trip's tickets hold, but for those of the booking that is being corrected. */
export const useSoldSeats = (tripId: string, ownBookingId?: string): string[] => {
	const stops = useQuery(boardingEndpoints.read, { id: tripId }).data?.stops ?? [];
	return sortSeatLabels(
		stops
			.flatMap(({ bookings }) => bookings)
			.flatMap(({ bookingId, seatNumbers }) => (bookingId === ownBookingId ? [] : seatNumbers)),
	);
};
