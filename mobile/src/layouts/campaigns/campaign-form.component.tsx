import { type campaignFields, MAX_HEADLINE } from "@bus-console/domain/contract/campaigns";
import { formatRupees } from "@bus-console/domain/money";
import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import type { z } from "zod";

import { Card } from "@/components/card.component";
import { CityField } from "@/components/form/city-field.component";
import { DateField } from "@/components/form/date-field.component";
import { NumberField } from "@/components/form/number-field.component";
import { PhotosBox } from "@/components/form/photos-field.component";
import { TextField } from "@/components/form/text-field.component";
import { Columns } from "@/components/stack.component";

import { BannerPreview } from "./banner-preview.component";

interface CampaignFormProps {
	control: Control<z.infer<typeof campaignFields>>;
	costPerClick: number | undefined;
}

export const CampaignForm = ({ control, costPerClick }: CampaignFormProps): ReactElement => {
	const { field: image, fieldState } = useController({ control, name: "imageId" });
	const headline = useWatch({ control, name: "headline" });
	return (
		<>
			<Card title="The banner">
				<BannerPreview imageId={image.value} headline={headline} />
				<PhotosBox
					label="Picture"
					hint="Three times as wide as it is tall works best"
					most={1}
					value={image.value ? [image.value] : []}
					onChange={([imageId]) => image.onChange(imageId ?? "")}
					error={fieldState.error?.message}
				/>
				<TextField
					control={control}
					name="headline"
					label="Headline"
					hint={`${headline.length} of ${MAX_HEADLINE} characters`}
				/>
			</Card>
			<Card title="Show it on searches">
				<CityField control={control} name="origin" label="From city" />
				<CityField control={control} name="destination" label="To city" hint="This direction only" />
			</Card>
			<Card title="Dates and budget">
				<Columns>
					<DateField control={control} name="from" label="First day" />
					<DateField control={control} name="to" label="Last day" />
				</Columns>
				<NumberField
					control={control}
					name="dailyBudget"
					label="Daily budget"
					prefix="₹"
					hint={
						costPerClick
							? `A click costs ${formatRupees(costPerClick)}, before GST. Impressions are free.`
							: undefined
					}
				/>
			</Card>
		</>
	);
};
