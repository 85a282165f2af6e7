import {
	BUS_TYPE_LABELS,
	type busInput,
	COMMON_AMENITIES,
	MAX_BUS_PHOTOS,
	MAX_DESCRIPTION,
} from "@bus-console/domain/contract/buses";
import { formatCount } from "@bus-console/domain/money";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import type { z } from "zod";

import { Card } from "@/components/card.component";
import { ChoiceField, MultiChoiceField, optionsOf } from "@/components/form/choice-field.component";
import { NumberField } from "@/components/form/number-field.component";
import { PhotosField } from "@/components/form/photos-field.component";
import { SwitchField } from "@/components/form/switch-field.component";
import { TextField } from "@/components/form/text-field.component";

interface BusFormProps {
	control: Control<Omit<z.infer<typeof busInput>, "active">>;
	/** Kept as choices even when they are not among the common ones. */
	ownAmenities: string[];
	/** Of the box that is saved. */
	heard?: string;
}

export const BusForm = ({ control, ownAmenities, heard }: BusFormProps): ReactElement => (
	<>
		<Card title="The bus">
			<TextField
				control={control}
				name="regNo"
				label="Registration number"
				hint="Such as KA01AB1234"
				autoCapitalize="characters"
				autoCorrect={false}
			/>
			<TextField control={control} name="name" label="Name" hint="What your office calls it" />
			<ChoiceField control={control} name="type" label="Type" options={optionsOf(BUS_TYPE_LABELS)} />
			<SwitchField control={control} name="ac" label="Air conditioned" />
			<NumberField
				control={control}
				name="seats"
				label="Seats"
				inputMode="numeric"
				hint="Count berths as seats"
			/>
		</Card>
		<Card title="For passengers">
			<MultiChoiceField
				control={control}
				name="amenities"
				label="Amenities"
				options={[...new Set([...COMMON_AMENITIES, ...ownAmenities])].map((label) => ({
					value: label,
					label,
				}))}
			/>
			<TextField
				control={control}
				name="description"
				label="Description"
				multiline
				hint={`Up to ${formatCount(MAX_DESCRIPTION)} characters`}
			/>
			<PhotosField
				control={control}
				name="photoIds"
				label="Photos"
				most={MAX_BUS_PHOTOS}
				hint={`Up to ${MAX_BUS_PHOTOS}`}
			/>
		</Card>
		<Card title="On the road">
			<TextField
				control={control}
				name="trackerId"
				label="GPS box (optional)"
				hint={heard ?? "Its IMEI or other id. Connect boxes in Settings"}
				autoCapitalize="none"
				autoCorrect={false}
			/>
			<SwitchField
				control={control}
				name="inWorkshop"
				label="In the workshop"
				hint="Its trips show a warning, and you are asked before giving it another"
			/>
		</Card>
	</>
);
