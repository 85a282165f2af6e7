import { OFFICE } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { BookingDetailScene } from "./booking-detail.component";
import { BookingListScene } from "./booking-list.component";
import { CounterSaleScene } from "./counter-sale.component";
import { FindRideScene } from "./find-ride.component";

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
	screen("FindRide", "bookings/sell", OFFICE, FindRideScene),
	screen("BookingDetail", "bookings/:id", OFFICE, BookingDetailScene),
	screen("CounterSale", "trips/:tripId/sell", OFFICE, CounterSaleScene),
];
