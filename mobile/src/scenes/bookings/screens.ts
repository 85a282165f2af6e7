import { OFFICE } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { BookingListScene } from "./booking-list.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Bookings: { tripId?: string; offerId?: string } | undefined;
		BookingDetail: { id: string };
		CounterSale: { tripId: string; fromStopId?: string; toStopId?: string };
		FindRide: undefined;
	}
}

export const bookingScreens: ScreenEntry[] = [
	screen("Bookings", "bookings", OFFICE, BookingListScene),
	screen("FindRide", "bookings/sell", OFFICE, later("FindRideScene")),
	screen("BookingDetail", "bookings/:id", OFFICE, later("BookingDetailScene")),
	screen("CounterSale", "trips/:tripId/sell", OFFICE, later("CounterSaleScene")),
];
