import { fareEndpoints } from "@bus-console/domain/contract/fares";
import type { CityFares, PairFares } from "@bus-console/domain/contract/ride-fare-schemas";
import { type Route, routeEndpoints, routeLabel } from "@bus-console/domain/contract/routes";
import {
	type CityFareEdit,
	cityFareProblems,
	cityFaresToSave,
	cityRideKey,
	cityRideLabel,
	cityRidesOf,
	faresByRide,
	fillCitiesByDistance,
} from "@bus-console/domain/fares/cities";
import { describeWholeFareRides, pricedRides, ridesAtWholeFare } from "@bus-console/domain/fares/rides";
import { formatRupees, toPaise, toRupees } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { noteField } from "@/components/form/field-labels";
import { SaveBar } from "@/components/form/save-bar.component";
import { Notice } from "@/components/notice.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { Row } from "@/components/stack.component";
import { EmptyState } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { CityFareGrid } from "@/layouts/fares/city-fare-grid.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useEditor } from "@/scenes/shared/use-editor";
import { useCan } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

import { FillByDistanceSheet, type FillTerms } from "./fill-by-distance.component";
import { useFareReview } from "./use-fare-review";

const TITLE = "Fares between cities";

/** By `cityRideKey`, so that two admins' edits of different rides merge. The grid shows what is wrong in a box. */
const formSchema = z.object({ fares: z.record(z.string(), z.number().or(z.nan()).nullable()) });
type Boxes = z.infer<typeof formSchema>["fares"];

interface CityEditorProps {
	route: Route;
	saved: CityFares;
	/** Undefined while they load. */
	pairs: PairFares["fares"] | undefined;
}

const CityEditor = ({ route, saved, pairs }: CityEditorProps): ReactElement => {
	const { stops } = route;
	const { standardFare } = saved;
	const navigation = useNavigation();
	const canEdit = useCan(fareEndpoints.updateCities);
	const update = useMutation(fareEndpoints.updateCities);
	const review = useFareReview();
	const [isFilling, setIsFilling] = useState(false);
	const rides = useMemo(() => cityRidesOf(stops), [stops]);
	const boxesOf = (fares: readonly CityFareEdit[]): Boxes => {
		const byRide = faresByRide(fares);
		return Object.fromEntries(rides.map(cityRideKey).map((key) => [key, byRide.get(key) ?? null]));
	};
	const faresOf = (boxes: Boxes): CityFareEdit[] =>
		rides.map((ride) => ({ ...ride, fare: boxes[cityRideKey(ride)] ?? null }));
	const savedBoxes = boxesOf(saved.fares);

	const editor = useEditor({
		schema: formSchema,
		defaultValues: { fares: savedBoxes },
		updatedAt: saved.updatedAt,
		savedMessage: "Fares saved",
		save: async (values, version) => {
			const edits = faresOf(values.fares).filter((one) => one.fare !== savedBoxes[cityRideKey(one)]);
			const [message] = cityFareProblems(stops, edits, standardFare);
			if (message) throw { status: 422, code: "invalid", message };
			const request = { id: route.id, body: { fares: edits, ...version } };
			const question = { title: "Save these fares?", confirmLabel: "Save fares" };
			await review.beforeSaving(fareEndpoints.previewCities, request, question);
			return update(request);
		},
	});
	for (const ride of rides)
		noteField(editor.control, `fares.${cityRideKey(ride)}`, { label: cityRideLabel(ride), prefix: "₹" });
	const fares = faresOf(useWatch({ control: editor.control, name: "fares" }));
	const setFares = (next: CityFareEdit[]): void =>
		editor.form.setValue("fares", boxesOf(next), { shouldDirty: true });

	const onFill = ({ lowest, roundTo, keepsEntered }: FillTerms): void => {
		const terms = { standard: toPaise(standardFare), lowest: toPaise(lowest), roundTo: toPaise(roundTo) };
		const filled = fillCitiesByDistance(stops, terms).map((one) => ({ ...one, fare: toRupees(one.fare) }));
		setFares(keepsEntered ? [...filled, ...cityFaresToSave(stops, fares)] : filled);
	};

	if (rides.length === 0)
		return (
			<Screen title={TITLE}>
				<EmptyState
					icon="grid-outline"
					title="This route has only the whole way"
					message="Add a stop in a city between its ends, and the shorter rides can have fares of their own."
				/>
			</Screen>
		);

	const typed = { standard: standardFare, pairs: pairs ?? {}, cities: cityFaresToSave(stops, fares) };
	const unpriced = ridesAtWholeFare(stops, typed).length;
	const exceptions = pricedRides(stops, typed).filter(({ source }) => source === "pair").length;
	return (
		<Screen title={TITLE} footer={canEdit && <SaveBar editor={editor} label="Review and save" />}>
			<Card title={routeLabel(route)}>
				<Text variant="caption" tone="hint">
					{`One seat in rupees, from any stop of a city to any stop of another. On a trip that costs more or less than the standard ${formatRupees(standardFare)}, these move in proportion.`}
				</Text>
				<CityFareGrid
					stops={stops}
					standardFare={standardFare}
					fares={fares}
					onChange={canEdit ? setFares : undefined}
				/>
				{canEdit && (
					<Row>
						<Button
							label="Fill by distance"
							icon="color-wand-outline"
							appearance="outline"
							size="small"
							edits
							onPress={() => setIsFilling(true)}
						/>
					</Row>
				)}
			</Card>
			{pairs &&
				(unpriced > 0 ? (
					<Notice tone="warning" message={`${describeWholeFareRides(unpriced)}.`} />
				) : (
					<Notice tone="success" message="Every part ride has a fare." />
				))}
			{exceptions > 0 && (
				<Notice
					tone="basic"
					message={`${countOf(exceptions, "ride has", "rides have")} a fare between stops, which comes before these.`}
					action={{ label: "See", onPress: () => navigation.navigate("PairFares", { routeId: route.id }) }}
				/>
			)}
			{isFilling && (
				<FillByDistanceSheet
					standardFare={standardFare}
					onFill={onFill}
					onClose={() => setIsFilling(false)}
				/>
			)}
			{review.sheet}
		</Screen>
	);
};

export const CityFaresScene = ({ route: { params } }: SceneProps<"CityFares">): ReactElement => {
	const request = { id: params.routeId };
	const routeQuery = useQuery(routeEndpoints.read, request, { fresh: true });
	const citiesQuery = useQuery(fareEndpoints.readCities, request, { fresh: true });
	const pairs = useQuery(fareEndpoints.readPairs, request, { isFleeting: true }).data?.fares;
	return (
		<LoadedScreen title={TITLE} query={routeQuery}>
			{(route) => (
				<LoadedScreen title={TITLE} query={citiesQuery}>
					{(saved) => <CityEditor key={route.id} route={route} saved={saved} pairs={pairs} />}
				</LoadedScreen>
			)}
		</LoadedScreen>
	);
};
