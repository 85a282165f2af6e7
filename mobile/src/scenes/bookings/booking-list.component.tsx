import { type Booking, bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { type ReactElement, useState } from "react";

import { useSettled } from "@/components/form/search-box.component";
import { Notice } from "@/components/notice.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { BookingCard } from "@/layouts/bookings/booking-card.component";
import { BOOKING_COLUMNS } from "@/layouts/bookings/booking-columns";
import { type BookingChoice, BookingFilters } from "@/layouts/bookings/booking-filters.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useRouteOptions } from "@/scenes/shared/use-options";
import { useCan } from "@/store/use-account";
import { usePagedQuery } from "@/store/use-paged-query";
import { useQuery } from "@/store/use-query";

export const BookingListScene = ({ navigation, route }: SceneProps<"Bookings">): ReactElement => {
	const { tripId, offerId } = route.params ?? {};
	const [choice, setChoice] = useState<BookingChoice>({ search: "" });
	const { kind, date, routeId, seller } = choice;
	const q = useSettled(choice.search.trim()) || undefined;
	const soldBy =
		seller && (seller.memberId ? { soldByMemberId: seller.memberId } : { marketplace: seller.name });
	const bookings = usePagedQuery(
		bookingEndpoints.list,
		{ query: { ...kind, ...soldBy, q, date, routeId, tripId, offerId } },
		{ pollMs: 30_000 },
	);
	const [routes, sellers] = [useRouteOptions(), useQuery(bookingEndpoints.sellers, {}).data?.items];
	const open = ({ id }: Booking): void => navigation.navigate("BookingDetail", { id });
	const sell =
		useCan(bookingEndpoints.sell) &&
		({
			label: "Sell seats",
			icon: "add",
			edits: true,
			onPress: () =>
				tripId ? navigation.navigate("CounterSale", { tripId }) : navigation.navigate("FindRide"),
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
						<BookingFilters
							choice={choice}
							routes={routes}
							sellers={sellers}
							onChange={(change) => setChoice({ ...choice, ...change })}
						/>
					</>
				}
				desk={{ columns: BOOKING_COLUMNS, onPress: open }}
				renderItem={(booking) => <BookingCard booking={booking} onPress={() => open(booking)} />}
				empty={
					!Object.values(choice).some(Boolean)
						? {
								icon: "ticket-outline",
								title: "No bookings yet",
								message: "Marketplace bookings and counter sales appear here as they are made.",
								action: sell,
							}
						: {
								icon: "search-outline",
								title: "No bookings match",
								message:
									q &&
									"Try the whole ticket number, the start of a name, or a phone number's last four digits.",
							}
				}
			/>
		</Screen>
	);
};
