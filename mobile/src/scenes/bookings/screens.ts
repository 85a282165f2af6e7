import { ADMIN, OFFICE } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { BookingDetailScene } from "./booking-detail.component";
import { BookingListScene } from "./booking-list.component";
import { CounterSaleScene } from "./counter-sale.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Bookings: { tripId?: string; offerId?: string } | undefined;
		BookingDetail: { id: string };
		CounterSale: { tripId: string };
	}
}

export const bookingScreens: ScreenEntry[] = [
	screen("Bookings", "bookings", OFFICE, BookingListScene),
	screen("BookingDetail", "bookings/:id", OFFICE, BookingDetailScene),
	screen("CounterSale", "trips/:tripId/sell", ADMIN, CounterSaleScene),
];
