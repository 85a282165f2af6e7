import { type Booking, bookingEndpoints, type Quote, saleInput } from "@bus-console/domain/contract/bookings";
import { type TripDetail, tripEndpoints } from "@bus-console/domain/contract/trips";
import { formatRupees } from "@bus-console/domain/money";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { countOf } from "@bus-console/domain/words";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type { z } from "zod";

import { Card } from "@/components/card.component";
import { NumberField } from "@/components/form/number-field.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { Fact } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { LoadedScreen, Screen } from "@/components/screen.component";

import { EmptyState, Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { PriceSteps } from "@/layouts/bookings/price-steps.component";
import { type SaleValues, TicketFields } from "@/layouts/bookings/sale-form.component";
import { TripLoad } from "@/layouts/bookings/trip-load.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useEditor } from "@/scenes/shared/use-editor";
import type { Loadable } from "@/services/loadable";

import { useQuery } from "@/store/use-query";

import { useSale } from "./use-sale";

const ticketSchema = saleInput.omit({ farePaid: true, expectedTotal: true });
const formSchema = ticketSchema.extend({ farePaid: saleInput.shape.farePaid.nullable() });

const REFRESH_MS = 30_000;

const CounterSale = ({ trip }: { trip: TripDetail }): ReactElement => {
	const navigation = useNavigation();
	const sell = useSale(trip.id);
	const editor = useEditor({
		schema: formSchema as z.ZodType<z.output<typeof formSchema>, SaleValues>,
		defaultValues: {
			seats: 1,
			segment: "all",
			fromStopId: trip.stops[0]?.id,
			toStopId: trip.stops.at(-1)?.id,
			farePaid: null,
		},
		savedMessage: ({ seats, farePaid }: { seats: number; farePaid: number }) =>
			`Sold ${countOf(seats, "seat")} for ${formatRupees(farePaid)}`,
		onSaved: () =>
			navigation.canGoBack() ? navigation.goBack() : navigation.navigate("TripDetail", { id: trip.id }),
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

	return (
		<Screen
			title="Counter sale"
			footer={
				<>
					{priced?.offerName && (
						<Text
							variant="label"
							tone="success"
							aria-live="polite"
						>{`Best offer: ${priced.offerName} saves ${formatRupees(priced.discount)}`}</Text>
					)}
					<Fact label="Total" value={priced ? formatRupees(priced.total) : "–"} isTotal />
					<SaveBar editor={editor} label="Sell" />
				</>
			}
		>
			<TripLoad trip={trip} />
			<TicketFields control={editor.control} trip={trip} />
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
				<NumberField
					control={editor.control}
					name="farePaid"
					label="Fare paid"
					prefix="₹"
					placeholder={priced ? String(priced.total) : undefined}
					hint="For all the seats. Leave it empty if the passenger pays the total."
				/>
			</Card>
		</Screen>
	);
};

export const CounterSaleScene = ({ route }: SceneProps<"CounterSale">): ReactElement => (
	<LoadedScreen
		title="Counter sale"
		query={useQuery(tripEndpoints.read, { id: route.params.tripId }, { pollMs: REFRESH_MS })}
	>
		{(trip) =>
			isOpen(trip.state) ? (
				<CounterSale key={trip.id} trip={trip} />
			) : (
				<Screen title="Counter sale">
					<EmptyState
						icon="lock-closed-outline"
						title="Sales are closed"
						message={`This trip is ${trip.state}.`}
					/>
				</Screen>
			)
		}
	</LoadedScreen>
);
