import type { operatorInput } from "@bus-console/domain/contract/operator";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import type { z } from "zod";

import { CityField } from "@/components/form/city-field.component";
import { TextField } from "@/components/form/text-field.component";

export const CompanyFields = ({
	control,
}: {
	control: Control<z.infer<typeof operatorInput>>;
}): ReactElement => (
	<>
		<TextField control={control} name="name" label="Company name" autoCapitalize="words" />
		<CityField control={control} name="baseCity" label="Base city" />
		<TextField
			control={control}
			name="phone"
			label="Phone for passengers and drivers (optional)"
			inputMode="tel"
		/>
		<TextField
			control={control}
			name="taxId"
			label="GSTIN (optional)"
			autoCapitalize="characters"
			autoCorrect={false}
		/>
	</>
);
