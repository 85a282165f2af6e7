import { PAYMENT_LABELS } from "@bus-console/domain/passengers/ticket";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";

import { Card } from "@/components/card.component";
import { ChoiceField, optionsOf } from "@/components/form/choice-field.component";
import { TextField } from "@/components/form/text-field.component";
import { Columns } from "@/components/stack.component";

import type { SaleValues } from "./sale-form.component";

export const PassengerFields = <Output,>({
	control,
}: {
	control: Control<SaleValues, unknown, Output>;
}): ReactElement => (
	<Card title="Who is travelling (optional)">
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
	</Card>
);
