import { fare } from "@bus-console/domain/contract/fields";
import { type Trip, tripEndpoints } from "@bus-console/domain/contract/trips";
import { formatRupees } from "@bus-console/domain/money";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/button.component";
import { NumberField } from "@/components/form/number-field.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { Notice } from "@/components/notice.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { FareReach } from "@/layouts/fares/fare-preview.component";
import { useEditor } from "@/scenes/shared/use-editor";
import { useMutation } from "@/store/use-mutation";

const formSchema = z.object({ baseFare: fare.nullable() });

interface HandFareProps {
	trip: Trip;
	routeFare: number;
	onClose(): void;
}

export const HandFareSheet = ({ trip, routeFare, onClose }: HandFareProps): ReactElement => {
	const update = useMutation(tripEndpoints.update);
	const current = trip.fareOnSale ?? routeFare;
	const editor = useEditor({
		schema: formSchema,
		defaultValues: { baseFare: trip.fareSetByHand ? current : null },
		updatedAt: trip.updatedAt,
		savedMessage: "Fare saved",
		save: (body, version) => update({ id: trip.id, body: { ...body, ...version } }),
		onSaved: onClose,
	});
	const typed = useWatch({ control: editor.control, name: "baseFare" });
	const next = typed ?? routeFare;

	return (
		<Sheet
			title="This trip's fare"
			onClose={editor.closeWith(onClose)}
			footer={
				<SaveBar
					editor={editor}
					label={
						typed === null && trip.fareSetByHand ? `Use the route's ${formatRupees(routeFare)}` : "Save fare"
					}
				/>
			}
		>
			<NumberField
				control={editor.control}
				name="baseFare"
				label="Fare for the whole way"
				autoFocus
				selectTextOnFocus
				prefix="₹"
				placeholder={String(routeFare)}
				hint="Rules, bulk changes and demand steps leave a fare set by hand alone. Offers still apply."
			/>
			{typed !== null && trip.fareSetByHand && (
				<Button
					label="Go back to the route's fare"
					appearance="outline"
					size="small"
					onPress={() => editor.form.setValue("baseFare", null, { shouldDirty: true })}
				/>
			)}
			{next !== current && <FareReach tripCount={1} seatsSold={trip.seatsSold} />}
			{next < current && (
				<Notice
					tone="warning"
					message={`This makes the trip cheaper: ${formatRupees(current)} → ${formatRupees(next)}.`}
				/>
			)}
		</Sheet>
	);
};
