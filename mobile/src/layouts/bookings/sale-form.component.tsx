import { formatClockFrom, MINUTE } from "@bus-console/domain/calendar";
import type { saleInput } from "@bus-console/domain/contract/bookings";
import type { Stop } from "@bus-console/domain/contract/routes";
import type { TripDetail } from "@bus-console/domain/contract/trips";
import { SEGMENT_LABELS } from "@bus-console/domain/offers/describe";
import { allowsDrop, allowsPickup } from "@bus-console/domain/routes/stops";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import type { z } from "zod";

import { Card } from "@/components/card.component";
import { ChoiceField, type Option, optionsOf } from "@/components/form/choice-field.component";
import { NumberField } from "@/components/form/number-field.component";
import { SelectField } from "@/components/form/select-field.component";
import { Columns } from "@/components/stack.component";

type Ticket = Pick<z.input<typeof saleInput>, "seats" | "segment" | "fromStopId" | "toStopId">;
export type SaleValues = Ticket & { farePaid?: number | null };

interface TicketFieldsProps<Output> {
	control: Control<SaleValues, unknown, Output>;
	trip: TripDetail;
}

export const TicketFields = <Output,>({ control, trip }: TicketFieldsProps<Output>): ReactElement => {
	const fromStopId = useWatch({ control, name: "fromStopId" });
	const boarding = trip.stops.findIndex((stop) => stop.id === fromStopId);
	const optionOf = (stop: Stop): Option<string> => ({
		value: stop.id,
		label: stop.name,
		detail: formatClockFrom(trip.departAt, Date.parse(trip.departAt) + stop.offsetMin * MINUTE),
	});
	return (
		<Card title="The ticket">
			<NumberField control={control} name="seats" label="Seats" inputMode="numeric" selectTextOnFocus />
			<ChoiceField control={control} name="segment" label="Passenger" options={optionsOf(SEGMENT_LABELS)} />
			<Columns minWidth={200}>
				<SelectField
					control={control}
					name="fromStopId"
					label="Boarding"
					options={trip.stops.slice(0, -1).filter(allowsPickup).map(optionOf)}
				/>
				<SelectField
					control={control}
					name="toStopId"
					label="Drop"
					options={trip.stops
						.slice(boarding + 1)
						.filter(allowsDrop)
						.map(optionOf)}
				/>
			</Columns>
		</Card>
	);
};
