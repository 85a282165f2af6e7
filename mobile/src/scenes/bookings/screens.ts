import type { ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Bookings: { tripId?: string } | undefined;
		BookingDetail: { id: string };
		CounterSale: { tripId: string };
	}
}

export const bookingScreens: ScreenEntry[] = [];
