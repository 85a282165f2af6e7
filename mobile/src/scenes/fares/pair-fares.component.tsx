import { fareEndpoints } from "@bus-console/domain/contract/fares";
import type { CityFares, PairFares } from "@bus-console/domain/contract/ride-fare-schemas";
import { type Route, routeEndpoints, routeLabel } from "@bus-console/domain/contract/routes";
import {
	editPairs,
	isPartRide,
	listPairs,
	mapPairs,
	pairFareProblem,
	type PairTable,
} from "@bus-console/domain/fares/pairs";
import { formatRupees, toPaise } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { z } from "zod";

import { Button } from "@/components/button.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { confirm } from "@/components/sheet/prompts.component";
import { Row, Stack } from "@/components/stack.component";
import { EmptyState } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { PairList } from "@/layouts/fares/pair-list.component";
import { PickupPicker } from "@/layouts/fares/pickup-picker.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useEditor } from "@/scenes/shared/use-editor";
import { useCan } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

import { useFareReview } from "./use-fare-review";
import { usePairEdits } from "./use-pair-edits";

const TITLE = "Fares between stops";

// The form library compares all its values on each keystroke, so it holds only the count of edits.
const formSchema = z.object({ editCount: z.number() });

const fareText = (fare: unknown): string => (typeof fare === "number" ? formatRupees(fare) : "Empty");

const PairEditor = ({
	route,
	saved,
	cities,
}: {
	route: Route;
	saved: PairFares;
	cities: CityFares;
}): ReactElement => {
	const { stops } = route;
	const { standardFare } = saved;
	const canEdit = useCan(fareEndpoints.updatePairs);
	const update = useMutation(fareEndpoints.updatePairs);
	const review = useFareReview();
	const pickups = useMemo(
		() => stops.filter((_, from) => stops.some((_drop, to) => isPartRide(stops, from, to))),
		[stops],
	);
	const [pickupId, setPickupId] = useState<string>();
	const pickup = pickups.find(({ id }) => id === pickupId) ?? pickups[0];
	const { edits, count, shownFares, setFare, setFares, replaceAll } = usePairEdits(saved.fares, pickup?.id);

	const nameOf = (stopId: unknown): string | undefined => stops.find(({ id }) => id === stopId)?.name;
	const refuseBadFares = (): void => {
		for (const { fromStopId, toStopId, fare } of listPairs(edits)) {
			const problem = fare !== null && pairFareProblem(toPaise(fare), toPaise(standardFare));
			if (!problem) continue;
			setPickupId(fromStopId);
			throw {
				status: 422,
				code: "invalid",
				message: `${nameOf(fromStopId)} – ${nameOf(toStopId)}: ${problem}`,
			};
		}
	};
	const editor = useEditor({
		schema: formSchema,
		defaultValues: { editCount: 0 },
		updatedAt: saved.updatedAt,
		beside: {
			saved: saved.fares,
			withEdits: (table: PairTable<number>) => editPairs(table, edits),
			replace: replaceAll,
			describe: ({ path: [from, to], mine, theirs }) => ({
				label: `${nameOf(from)} – ${nameOf(to)}`,
				mine: fareText(mine),
				theirs: fareText(theirs),
			}),
		},
		savedMessage: "Fares saved",
		save: async (_, version) => {
			refuseBadFares();
			const request = { id: route.id, body: { fares: edits, ...version } };
			const question = { title: "Save these fares?", confirmLabel: "Save fares" };
			await review.beforeSaving(fareEndpoints.previewPairs, request, question);
			return update(request);
		},
	});
	const { setValue } = editor.form;
	useEffect(() => setValue("editCount", count, { shouldDirty: true }), [count, setValue]);

	const onClearPress = async (): Promise<void> => {
		const message =
			"This empties the boxes of every pickup, so each ride takes its cities' fare. Nothing changes until you save.";
		if (
			await confirm({
				title: "Clear all fares between stops?",
				message,
				confirmLabel: "Clear them",
				tone: "danger",
			})
		)
			setFares(mapPairs(editPairs(saved.fares, edits), () => null));
	};

	if (!pickup)
		return (
			<Screen title={TITLE}>
				<EmptyState
					icon="swap-horizontal-outline"
					title="This route has only the whole way"
					message="Add a stop between its ends, and the shorter rides can have fares of their own."
				/>
			</Screen>
		);
	const saveLabel = count > 0 ? `Review and save ${countOf(count, "change")}` : "Review and save";
	return (
		<Screen title={TITLE} body="fill" footer={canEdit && <SaveBar editor={editor} label={saveLabel} />}>
			<PairList
				route={route}
				pickup={pickup}
				standardFare={standardFare}
				cityFares={cities.fares}
				fares={shownFares}
				onChange={canEdit ? setFare : undefined}
				header={
					<>
						<Row>
							<Stack grow>
								<Text variant="strong">{routeLabel(route)}</Text>
							</Stack>
							{canEdit && (
								<Button label="Clear all" appearance="ghost" size="small" edits onPress={onClearPress} />
							)}
						</Row>
						<Text variant="caption" tone="hint">
							These are the exceptions. A ride with an empty box costs the fare between its cities, or else
							the whole way's.
						</Text>
						<PickupPicker pickups={pickups} pickup={pickup} onChange={setPickupId} />
					</>
				}
			/>
			{review.sheet}
		</Screen>
	);
};

export const PairFaresScene = ({ route: { params } }: SceneProps<"PairFares">): ReactElement => {
	const request = { id: params.routeId };
	const routeQuery = useQuery(routeEndpoints.read, request, { fresh: true });
	// A long route's table is near a megabyte, which would crowd the lists out of the offline cache.
	const pairsQuery = useQuery(fareEndpoints.readPairs, request, { fresh: true, isFleeting: true });
	const citiesQuery = useQuery(fareEndpoints.readCities, request, { fresh: true, isFleeting: true });
	return (
		<LoadedScreen title={TITLE} query={routeQuery}>
			{(route) => (
				<LoadedScreen title={TITLE} query={pairsQuery}>
					{(saved) => (
						<LoadedScreen title={TITLE} query={citiesQuery}>
							{(cities) => <PairEditor key={route.id} route={route} saved={saved} cities={cities} />}
						</LoadedScreen>
					)}
				</LoadedScreen>
			)}
		</LoadedScreen>
	);
};
