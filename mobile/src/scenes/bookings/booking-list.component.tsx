import { type Booking, bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { type ReactElement, useState } from "react";

import { FilterChips } from "@/components/form/choice-field.component";
import { Notice } from "@/components/notice.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { BookingCard, CHANNEL_LABELS } from "@/layouts/bookings/booking-card.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useCan } from "@/store/use-account";
import { usePagedQuery } from "@/store/use-paged-query";

type Filter = Partial<Pick<Booking, "channel" | "status">>;

const EVERY_BOOKING: Filter = {};
const FILTERS: { value: Filter; label: string }[] = [
	{ value: EVERY_BOOKING, label: "All" },
	{ value: { channel: "marketplace" }, label: CHANNEL_LABELS.marketplace },
	{ value: { channel: "counter" }, label: CHANNEL_LABELS.counter },
	{ value: { status: "cancelled" }, label: "Cancelled" },
];

export const BookingListScene = ({ navigation, route }: SceneProps<"Bookings">): ReactElement => {
	const { tripId, offerId } = route.params ?? {};
	const [filter, setFilter] = useState(EVERY_BOOKING);
	const bookings = usePagedQuery(
		bookingEndpoints.list,
		{ query: { ...filter, tripId, offerId } },
		{ pollMs: 30_000 },
	);
	const sell =
		useCan(bookingEndpoints.sell) &&
		({
			label: tripId ? "Sell seats" : "Choose a trip to sell",
			icon: "add",
			edits: true,
			onPress: () =>
				tripId
					? navigation.navigate("CounterSale", { tripId })
					: navigation.navigate("Home", { screen: "Trips" }),
		} as const);

	return (
		<Screen title="Bookings" body="fill" actions={[sell]}>
			<PagedList
				query={bookings}
				header={
					<>
						{Boolean(tripId ?? offerId) && (
							<Notice
								icon="funnel-outline"
								message={tripId ? "Only one trip's bookings" : "Only bookings that got this offer"}
								action={{
									label: "Show all",
									onPress: () => navigation.setParams({ tripId: undefined, offerId: undefined }),
								}}
							/>
						)}
						<FilterChips label="Show" options={FILTERS} value={filter} onChange={setFilter} />
					</>
				}
				renderItem={(booking) => (
					<BookingCard
						booking={booking}
						onPress={() => navigation.navigate("BookingDetail", { id: booking.id })}
					/>
				)}
				empty={
					filter === EVERY_BOOKING
						? {
								icon: "ticket-outline",
								title: "No bookings yet",
								message: "Marketplace bookings and counter sales appear here as they are made.",
								action: sell,
							}
						: { icon: "search-outline", title: "No bookings match" }
				}
			/>
		</Screen>
	);
};
