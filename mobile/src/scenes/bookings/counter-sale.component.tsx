import {
	type Booking,
	bookingEndpoints,
	counterSaleInput,
	type Quote,
} from "@bus-console/domain/contract/bookings";
import { type TripDetail, tripEndpoints } from "@bus-console/domain/contract/trips";
import { formatRupees } from "@bus-console/domain/money";
import { splitSeatLabels } from "@bus-console/domain/passengers/seats";
import { formatTicketNo } from "@bus-console/domain/passengers/ticket";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { countOf } from "@bus-console/domain/words";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { Card } from "@/components/card.component";
import { NumberField } from "@/components/form/number-field.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { Fact } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { SideBySide } from "@/components/stack.component";
import { EmptyState, Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { PassengerFields } from "@/layouts/bookings/passenger-fields.component";
import { PriceSteps } from "@/layouts/bookings/price-steps.component";
import { type SaleValues, TicketFields } from "@/layouts/bookings/sale-form.component";
import { TripLoad } from "@/layouts/bookings/trip-load.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useEditor } from "@/scenes/shared/use-editor";
import type { Loadable } from "@/services/loadable";

import { useAccount, useCan } from "@/store/use-account";
import { useQuery } from "@/store/use-query";

import { useSale } from "./use-sale";
import { useSoldSeats } from "./use-sold-seats";

const { shape } = counterSaleInput;
const ticketSchema = counterSaleInput.pick({ seats: true, segment: true, fromStopId: true, toStopId: true });
const formSchema = counterSaleInput.omit({ expectedTotal: true }).extend({
	farePaid: shape.farePaid.nullable(),
	seatNumbers: z.string().transform(splitSeatLabels),
});

type Ride = SceneProps<"CounterSale">["route"]["params"];

const REFRESH_MS = 30_000;

const CounterSale = ({ trip, ride }: { trip: TripDetail; ride: Ride }): ReactElement => {
	const navigation = useNavigation();
	const sell = useSale(trip.id);
	const soldSeats = useSoldSeats(trip.id);
	const maySetPrice = useAccount().member?.role === "admin";
	const stopOr = (wanted: string | undefined, end: number): string | undefined =>
		(trip.stops.find(({ id }) => id === wanted) ?? trip.stops.at(end))?.id;
	const editor = useEditor({
		schema: formSchema as z.ZodType<z.output<typeof formSchema>, SaleValues>,
		defaultValues: {
			seats: 1,
			segment: "all",
			fromStopId: stopOr(ride.fromStopId, 0),
			toStopId: stopOr(ride.toStopId, -1),
			farePaid: null,
			passengerName: "",
			passengerPhone: "",
			seatNumbers: "",
			payment: "cash",
		},
		savedMessage: ({ seats, farePaid, ticketNo }: Booking) =>
			`Sold ${countOf(seats, "seat")} for ${formatRupees(farePaid)}. Ticket ${formatTicketNo(ticketNo)}`,
		onSaved: ({ id, passengerName, passengerPhone }: Booking) => {
			// A named passenger is usually handed or sent the ticket next.
			if (passengerName ?? passengerPhone) navigation.dispatch(StackActions.replace("BookingDetail", { id }));
			else if (navigation.canGoBack()) navigation.goBack();
			else navigation.navigate("TripDetail", { id: trip.id });
		},
		save: ({ farePaid, ...sold }): Promise<Booking> =>
			sell({ ...sold, farePaid: farePaid ?? undefined }, quote),
	});
	const ticket = ticketSchema.safeParse(useWatch({ control: editor.control })).data;
	const quote: Loadable<Quote> = useQuery(
		bookingEndpoints.quote,
		ticket ? { id: trip.id, query: ticket } : null,
		{
			isFleeting: true,
			pollMs: REFRESH_MS,
		},
	);
	const priced = ticket && quote.data;
	const typedFare = shape.farePaid.safeParse(useWatch({ control: editor.control, name: "farePaid" })).data;

	return (
		<Screen
			title="Counter sale"
			body="table"
			footer={
				<>
					{priced?.offerName && (
						<Text
							variant="label"
							tone="success"
							aria-live="polite"
						>{`Best offer: ${priced.offerName} saves ${formatRupees(priced.discount)}`}</Text>
					)}
					{priced && typedFare !== undefined && typedFare !== priced.total ? (
						<Fact
							label={`To record, in place of ${formatRupees(priced.total)}`}
							value={formatRupees(typedFare)}
							isTotal
						/>
					) : (
						<Fact label="Total" value={priced ? formatRupees(priced.total) : "–"} isTotal />
					)}
					<SaveBar editor={editor} label="Sell" />
				</>
			}
		>
			<SideBySide>
				<>
					<TripLoad trip={trip} />
					<TicketFields control={editor.control} trip={trip} />
				</>
				<>
					<Card title="Who is travelling (optional)">
						<PassengerFields control={editor.control} soldSeats={soldSeats} />
					</Card>
					<Card title="Why this fare?">
						{!ticket ? (
							<Text tone="hint">Enter the number of seats to see the price.</Text>
						) : quote.failure?.fields ? (
							<Notice tone="warning" message={quote.failure.message} />
						) : (
							<Loaded query={quote}>
								{({ steps, total }) => <PriceSteps steps={steps} ticket={{ seats: ticket.seats, total }} />}
							</Loaded>
						)}
						{maySetPrice && (
							<NumberField
								control={editor.control}
								name="farePaid"
								label="Fare paid"
								prefix="₹"
								placeholder={priced ? String(priced.total) : undefined}
								hint="For all the seats. Leave it empty if the passenger pays the total."
							/>
						)}
					</Card>
				</>
			</SideBySide>
		</Screen>
	);
};

const whyClosed = (
	trip: TripDetail,
	maySell: boolean,
	isDeleting: boolean,
): { title: string; message: string } | undefined => {
	if (!maySell)
		return { title: "You cannot sell yet", message: "An admin can allow it in Settings, under Members." };
	if (isDeleting) return { title: "Sales have stopped", message: "The company's deletion is pending." };
	return isOpen(trip.state)
		? undefined
		: { title: "Sales are closed", message: `This trip is ${trip.state}.` };
};

export const CounterSaleScene = ({ route: { params } }: SceneProps<"CounterSale">): ReactElement => {
	const maySell = useCan(bookingEndpoints.sell);
	const isDeleting = Boolean(useAccount().company?.deletionRequestedAt);
	return (
		<LoadedScreen
			title="Counter sale"
			query={useQuery(tripEndpoints.read, { id: params.tripId }, { pollMs: REFRESH_MS })}
		>
			{(trip) => {
				const closed = whyClosed(trip, maySell, isDeleting);
				return closed ? (
					<Screen title="Counter sale">
						<EmptyState icon="lock-closed-outline" {...closed} />
					</Screen>
				) : (
					<CounterSale key={trip.id} trip={trip} ride={params} />
				);
			}}
		</LoadedScreen>
	);
};
