import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { fare } from "@bus-console/domain/contract/fields";
import { type Trip, tripEndpoints } from "@bus-console/domain/contract/trips";
import { formatRupees } from "@bus-console/domain/money";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { NumberField } from "@/components/form/number-field.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { ListRow } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Loaded } from "@/components/states.component";
import { PriceSteps } from "@/layouts/bookings/price-steps.component";
import { FareReach } from "@/layouts/fares/fare-preview.component";
import { useEditor } from "@/scenes/shared/use-editor";
import { useCan } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

const formSchema = z.object({ baseFare: fare.nullable() });

interface HandFareProps {
	trip: Trip;
	routeFare: number;
	onClose(): void;
}

const HandFareSheet = ({ trip, routeFare, onClose }: HandFareProps): ReactElement => {
	const update = useMutation(tripEndpoints.update);
	const current = trip.baseFare ?? routeFare;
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
				hint="Rules and bulk changes leave a fare set by hand alone. Offers still apply."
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

/** A trip's whole-way fare with its reasons, and for an admin the way to set it by hand. */
export const TripFareCard = ({ trip }: { trip: Trip }): ReactElement => {
	const navigation = useNavigation();
	const query = useQuery(fareEndpoints.explainTrip, { id: trip.id });
	const [isEditing, setIsEditing] = useState(false);
	const canSet = useCan(fareEndpoints.update) && trip.state === "scheduled";

	return (
		<Card
			title="Fare"
			accessory={
				canSet && (
					<Button
						label={trip.fareSetByHand ? "Change" : "Set by hand"}
						accessibilityLabel={trip.fareSetByHand ? "Change this trip's fare" : undefined}
						appearance="outline"
						size="small"
						edits
						disabled={!query.data}
						onPress={() => setIsEditing(true)}
					/>
				)
			}
		>
			<Loaded query={query}>
				{({ steps, routeFare }) => (
					<>
						<PriceSteps steps={steps} />
						{isEditing && (
							<HandFareSheet trip={trip} routeFare={routeFare} onClose={() => setIsEditing(false)} />
						)}
					</>
				)}
			</Loaded>
			<ListRow
				icon="cash-outline"
				label="This route's fares"
				onPress={() => navigation.navigate("RouteFares", { routeId: trip.routeId })}
			/>
		</Card>
	);
};
