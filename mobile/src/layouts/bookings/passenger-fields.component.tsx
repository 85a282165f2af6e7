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
	/** The seat numbers that other tickets hold. */
	soldSeats: string[];
	hidePayment?: boolean;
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
				hint={props.soldSeats.length > 0 ? `Taken: ${props.soldSeats.join(", ")}` : undefined}
				autoCapitalize="characters"
				autoCorrect={false}
			/>
			{!props.hidePayment && (
				<ChoiceField control={control} name="payment" label="Paid by" options={optionsOf(PAYMENT_LABELS)} />
			)}
		</>
	);
};
