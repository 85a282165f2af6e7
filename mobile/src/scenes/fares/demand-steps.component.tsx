import { demandStepList, type RouteFares } from "@bus-console/domain/contract/fare-schemas";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { routeEndpoints, routeLabel } from "@bus-console/domain/contract/routes";
import type { DemandStep } from "@bus-console/domain/fares/demand";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { Card } from "@/components/card.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { useSettled } from "@/components/form/search-box.component";
import { Notice } from "@/components/notice.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { Text } from "@/components/text.component";
import { DemandStepFields } from "@/layouts/fares/demand-step-fields.component";
import { TripMoves } from "@/layouts/fares/fare-preview.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useEditor } from "@/scenes/shared/use-editor";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

import { useFareReview } from "./use-fare-review";

const TITLE = "Demand steps";
const formSchema = z.object({ demandSteps: demandStepList });

/** What the steps, as typed so far, would do to the trips on sale. */
const TripsPreview = ({ routeId, typed }: { routeId: string; typed: DemandStep[] }): ReactElement | null => {
	const demandSteps = demandStepList.safeParse(useSettled(typed)).data;
	const { data, failure } = useQuery(
		fareEndpoints.previewUpdate,
		demandSteps ? { id: routeId, body: { demandSteps } } : null,
		{ isFleeting: true, keepPrevious: true },
	);
	if (failure?.fields?.demandSteps) return <Notice tone="danger" message={failure.fields.demandSteps} />;
	if (!data?.demandSteps) return null;
	return (
		<Card title="On your scheduled trips">
			{data.tripCount === 0 && (
				<Text tone="hint">No trip changes its fare now. Each takes its step as it fills.</Text>
			)}
			<TripMoves preview={data} />
		</Card>
	);
};

const DemandStepsEditor = ({ fares }: { fares: RouteFares }): ReactElement => {
	const { routeId, demandSteps } = fares;
	const update = useMutation(fareEndpoints.update);
	const review = useFareReview();
	const route = useQuery(routeEndpoints.read, { id: routeId }).data;
	const editor = useEditor({
		schema: formSchema,
		defaultValues: { demandSteps },
		updatedAt: fares.updatedAt,
		savedMessage: "Demand steps saved",
		save: async (values, version) => {
			const request = { id: routeId, body: { ...values, ...version } };
			const question = { title: "Save these steps?", confirmLabel: "Save steps" };
			await review.beforeSaving(fareEndpoints.previewUpdate, request, question);
			return update(request);
		},
	});
	const typed = useWatch({ control: editor.control, name: "demandSteps" });

	return (
		<Screen title={TITLE} footer={<SaveBar editor={editor} label="Review and save" />}>
			<Card title={route ? routeLabel(route) : TITLE}>
				<Text tone="hint">
					As a bus fills, the highest step that it has reached is added to each new ticket, before offers. A
					fare set by hand takes no step.
				</Text>
				<DemandStepFields control={editor.control} standardFare={fares.fare} />
			</Card>
			<TripsPreview routeId={routeId} typed={typed} />
			{review.sheet}
		</Screen>
	);
};

export const DemandStepsScene = ({ route }: SceneProps<"DemandSteps">): ReactElement => (
	<LoadedScreen
		title={TITLE}
		query={useQuery(fareEndpoints.read, { id: route.params.routeId }, { fresh: true })}
	>
		{(fares) => <DemandStepsEditor key={fares.routeId} fares={fares} />}
	</LoadedScreen>
);
