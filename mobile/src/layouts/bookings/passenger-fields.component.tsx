import type { Payment } from "@bus-console/domain/contract/bookings";
import { PAYMENT_LABELS } from "@bus-console/domain/passengers/ticket";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";

import { ChoiceField, optionsOf } from "@/components/form/choice-field.component";
import { TextField } from "@/components/form/text-field.component";
import { Columns } from "@/components/stack.component";

export type PassengerValues = {
	passengerName: string;
	passengerPhone: string;
	seatNumbers: string;
	payment?: Payment | null;
};

export const PassengerFields = <Values extends PassengerValues, Output>(props: {
	control: Control<Values, unknown, Output>;
}): ReactElement => {
	const control = props.control as unknown as Control<PassengerValues>;
	return (
		<>
			<Columns minWidth={200}>
				<TextField
					control={control}
					name="passengerName"
					label="Name"
					autoCapitalize="words"
					autoComplete="off"
				/>
				<TextField control={control} name="passengerPhone" label="Phone" inputMode="tel" autoComplete="off" />
			</Columns>
			<TextField
				control={control}
				name="seatNumbers"
				label="Seat numbers"
				placeholder="L4, L5"
				autoCapitalize="characters"
				autoCorrect={false}
			/>
			<ChoiceField control={control} name="payment" label="Paid by" options={optionsOf(PAYMENT_LABELS)} />
		</>
	);
};
