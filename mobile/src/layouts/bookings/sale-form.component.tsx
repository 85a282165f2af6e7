import type { saleInput } from "@bus-console/domain/contract/bookings";
import type { Stop } from "@bus-console/domain/contract/routes";
import type { TripDetail } from "@bus-console/domain/contract/trips";
import { seatsLeft } from "@bus-console/domain/occupancy";
import { SEGMENT_LABELS } from "@bus-console/domain/offers/describe";
import { allowsDrop, allowsPickup } from "@bus-console/domain/routes/stops";
import { clockAtStop } from "@bus-console/domain/routes/typed-time";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import type { z } from "zod";

import { IconButton } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { ChoiceField, type Option, optionsOf } from "@/components/form/choice-field.component";
import { NumberBox } from "@/components/form/number-field.component";
import { SelectBox, SelectField } from "@/components/form/select-field.component";
import { Columns, Row, Stack } from "@/components/stack.component";

import type { PassengerValues } from "./passenger-fields.component";

type Ticket = Pick<z.input<typeof saleInput>, "seats" | "segment" | "fromStopId" | "toStopId">;
export type SaleValues = Ticket & PassengerValues & { farePaid?: number | null };

interface TicketFieldsProps<Output> {
	control: Control<SaleValues, unknown, Output>;
	trip: TripDetail;
}

const SeatsField = <Output,>({ control, trip }: TicketFieldsProps<Output>): ReactElement => {
	const { field, fieldState } = useController({ control, name: "seats" });
	const [seats, left] = [Math.floor(field.value || 0), seatsLeft(trip)];
	const tooMany = left === 0 ? "The bus is full" : `Only ${countOf(left, "seat is", "seats are")} left`;
	return (
		<Row gap={0} style={styles.seats}>
			<Stack grow>
				<NumberBox
					label="Seats"
					inputMode="numeric"
					selectTextOnFocus
					value={field.value}
					error={seats > left ? tooMany : fieldState.error?.message}
					onChange={field.onChange}
				/>
			</Stack>
			<Row gap={0} style={styles.steps}>
				<IconButton
					icon="remove-circle-outline"
					label="One seat fewer"
					disabled={seats <= 1}
					onPress={() => field.onChange(seats - 1)}
				/>
				<IconButton
					icon="add-circle-outline"
					label="One seat more"
					disabled={seats >= left}
					onPress={() => field.onChange(seats + 1)}
				/>
			</Row>
		</Row>
	);
};

export const TicketFields = <Output,>({ control, trip }: TicketFieldsProps<Output>): ReactElement => {
	const { field: from, fieldState } = useController({ control, name: "fromStopId" });
	const { field: to } = useController({ control, name: "toStopId" });
	const dropsAfter = (stopId: string | undefined): Stop[] =>
		trip.stops.slice(trip.stops.findIndex(({ id }) => id === stopId) + 1).filter(allowsDrop);
	const optionOf = (stop: Stop): Option<string> => ({
		value: stop.id,
		label: stop.name,
		detail: clockAtStop(trip.departAt, stop),
	});
	const onBoardingChange = (stopId: string): void => {
		const drops = dropsAfter(stopId);
		from.onChange(stopId);
		if (!drops.some(({ id }) => id === to.value)) to.onChange(drops.at(-1)?.id);
	};
	return (
		<Card title="The ticket">
			<SeatsField control={control} trip={trip} />
			<ChoiceField control={control} name="segment" label="Passenger" options={optionsOf(SEGMENT_LABELS)} />
			<Columns minWidth={200}>
				<SelectBox
					label="Boarding"
					options={trip.stops.slice(0, -1).filter(allowsPickup).map(optionOf)}
					value={from.value}
					error={fieldState.error?.message}
					onChange={onBoardingChange}
				/>
				<SelectField
					control={control}
					name="toStopId"
					label="Drop"
					options={dropsAfter(from.value).map(optionOf)}
				/>
			</Columns>
		</Card>
	);
};

const styles = StyleSheet.create({
	seats: { alignItems: "flex-start" },
	steps: { marginTop: 25, marginLeft: 4 },
});
