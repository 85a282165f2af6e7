import { BUS_TYPES, busClassLabel } from "@bus-console/domain/contract/buses";
import type { RouteFares } from "@bus-console/domain/contract/fare-schemas";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { fare } from "@bus-console/domain/contract/fields";
import { routeEndpoints, routeLabel } from "@bus-console/domain/contract/routes";
import { isSameClass } from "@bus-console/domain/fares/tariff";
import type { ReactElement } from "react";
import { z } from "zod";

import { Card } from "@/components/card.component";
import { NumberField } from "@/components/form/number-field.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { Columns } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useEditor } from "@/scenes/shared/use-editor";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

import { useFareReview } from "./use-fare-review";

const TITLE = "Standard and class fares";
const CLASSES = BUS_TYPES.flatMap((type) => [true, false].map((ac) => ({ type, ac })));

/** `byClass` has a box for each of `CLASSES`. */
const formSchema = z.object({ fare, byClass: z.array(fare.nullable()) });

const StandardFaresEditor = ({ fares }: { fares: RouteFares }): ReactElement => {
	const update = useMutation(fareEndpoints.update);
	const review = useFareReview();
	const route = useQuery(routeEndpoints.read, { id: fares.routeId }).data;
	const editor = useEditor({
		schema: formSchema,
		defaultValues: {
			fare: fares.fare,
			byClass: CLASSES.map((bus) => fares.classFares.find((other) => isSameClass(bus, other))?.fare ?? null),
		},
		updatedAt: fares.updatedAt,
		savedMessage: "Fares saved",
		save: async (values, version, changes) => {
			const classFares = CLASSES.flatMap((bus, index) => {
				const classFare = values.byClass[index];
				return classFare ? { ...bus, fare: classFare } : [];
			});
			const body = { fare: changes.fare, classFares: changes.byClass && classFares, ...version };
			const request = { id: fares.routeId, body };
			const question = { title: "Save these fares?", confirmLabel: "Save fares" };
			await review.beforeSaving(fareEndpoints.previewUpdate, request, question);
			return update(request);
		},
	});

	return (
		<Screen title={TITLE} footer={<SaveBar editor={editor} label="Review and save" />}>
			<Card title={route ? routeLabel(route) : "The whole way"}>
				<NumberField
					control={editor.control}
					name="fare"
					label="Standard fare"
					prefix="₹"
					hint="One seat for the whole way. Fares between stops move in proportion to it; class fares do not."
				/>
			</Card>
			<Card title="By bus class">
				<Text tone="hint">A class left empty takes the standard fare.</Text>
				{BUS_TYPES.map((type) => (
					<Columns key={type} minWidth={120}>
						{CLASSES.map(
							(bus, index) =>
								bus.type === type && (
									<NumberField
										key={index}
										control={editor.control}
										name={`byClass.${index}`}
										label={busClassLabel(bus)}
										prefix="₹"
									/>
								),
						)}
					</Columns>
				))}
			</Card>
			{review.sheet}
		</Screen>
	);
};

export const StandardFaresScene = ({ route }: SceneProps<"StandardFares">): ReactElement => (
	<LoadedScreen
		title={TITLE}
		query={useQuery(fareEndpoints.read, { id: route.params.routeId }, { fresh: true })}
	>
		{(fares) => <StandardFaresEditor key={fares.routeId} fares={fares} />}
	</LoadedScreen>
);
