import { type RouteDetail, routeEndpoints } from "@bus-console/domain/contract/routes";
import type { StopTable } from "@bus-console/domain/contract/stops";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import {
	type DraftStop,
	nextStopIndex,
	type RouteEnd,
	withCityStop,
	withStops,
} from "@bus-console/domain/routes/draft";
import { routeForm, type RouteFormInput, stopNotes } from "@bus-console/domain/routes/draft-checks";
import { withLearnedOffsets } from "@bus-console/domain/routes/draft-figures";
import { ROUTE_ENDS } from "@bus-console/domain/routes/draft-places";
import { swappedBack } from "@bus-console/domain/routes/place-warnings";
import { EXAMPLE_DEPARTURE } from "@bus-console/domain/routes/typed-time";
import { countOf } from "@bus-console/domain/words";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";

import { cityText } from "@/components/form/city-field.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { Notice } from "@/components/notice.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { CityFaresCard } from "@/layouts/routes/city-fares-card.component";
import { LearnedTimes } from "@/layouts/routes/learned-times.component";
import { CitiesCard, DistanceCard } from "@/layouts/routes/route-form-cards.component";
import { CardsWithMap, RouteMap } from "@/layouts/routes/route-map.component";
import { StopNotices } from "@/layouts/routes/stop-notices.component";
import { StopsCard } from "@/layouts/routes/stops-card.component";
import { useFareReview } from "@/scenes/fares/use-fare-review";
import type { SceneProps } from "@/scenes/shared/screens";
import { useEditor } from "@/scenes/shared/use-editor";
import { useQuery } from "@/store/use-query";

import { ImportSheet } from "./import-sheet.component";
import { newStopAt, type OpenStop, StopSheet } from "./stop-sheet.component";
import { useCalculation } from "./use-calculation";
import { useDraft } from "./use-draft";
import { useImpactQuestion } from "./use-impact-question";
import { useLocating } from "./use-locating";
import { confirmCityFares, useRouteSaving } from "./use-route-saving";
import { useStopMenu } from "./use-stop-menu";

const formValuesOf = (route: RouteDetail | undefined): RouteFormInput => ({
	origin: route ? cityText(route.origin, route.originState) : "",
	destination: route ? cityText(route.destination, route.destinationState) : "",
	fare: route?.fare ?? null,
	nickname: route?.nickname ?? "",
	usualDeparture: route?.usualDeparture ?? EXAMPLE_DEPARTURE,
	stops: route?.stops.map(({ order: _order, ...stop }) => stop) ?? [],
	cityFares: [],
	distanceKm: route?.distanceKm ?? null,
	durationMin: route?.durationMin ?? null,
});

interface RouteEditorProps {
	route?: RouteDetail;
	navigation: SceneProps<"RouteEditor">["navigation"];
}

const RouteEditor = ({ route, navigation }: RouteEditorProps): ReactElement => {
	const fareReview = useFareReview();
	const impactQuestion = useImpactQuestion();
	const save = useRouteSaving(route, fareReview, impactQuestion);
	const [completed, setCompleted] = useState<{ wasEstimated: boolean }>();
	const [isCompleting, setIsCompleting] = useState(false);
	const editor = useEditor({
		schema: routeForm,
		defaultValues: formValuesOf(route),
		updatedAt: route?.updatedAt,
		savedMessage: (): string =>
			completed?.wasEstimated ? "Route saved, with the missing figures estimated" : "Route saved",
		save: (values, version, changed): Promise<RouteDetail> =>
			save(values, calculation.roadLine, version, changed),
		onSaved: route ? undefined : ({ id }) => navigation.replace("RouteDetail", { id }),
	});
	const { control, form } = editor;
	const { stops, error, changes, notice, undo } = useDraft(form);
	const { changeStops } = changes;
	const locating = useLocating(stops, changes, route);
	const calculation = useCalculation(stops, changes, locating, route);
	const learned = useQuery(trackingEndpoints.learnedOffsets, route ? { id: route.id } : null, {
		isFleeting: true,
	}).data;
	const [sheet, setSheet] = useState<OpenStop | "import">();
	const { onPointPress, ...menu } = useStopMenu(changes, setSheet);
	const notes = useMemo(() => stopNotes(stops), [stops]);
	const closeSheet = (): void => setSheet(undefined);

	// Saves a render after the estimate, which brings the road line with it.
	const onCompleted = useEffectEvent(editor.submit);
	useEffect(() => {
		if (completed) void onCompleted();
	}, [completed]);
	const submit = async (): Promise<void> => {
		if (isCompleting || editor.isSaving) return;
		setIsCompleting(true);
		const typedFor = changes.read().stops;
		const wasEstimated = await calculation.complete();
		if (await confirmCityFares(form.getValues("cityFares"), typedFor, changes.read().stops))
			setCompleted({ wasEstimated });
		setIsCompleting(false);
	};
	// A figure or a place is missing only because working it out failed, so that is what to say.
	const { errors } = form.formState;
	const isIncomplete = errors.stops ?? errors.distanceKm ?? errors.durationMin;
	const problem =
		editor.problem && isIncomplete && calculation.problem
			? { message: `Not saved. ${calculation.problem}`, canRetry: false }
			: editor.problem;

	const onAddPress = (): void => {
		locating.takeTypedCities();
		setSheet(newStopAt(nextStopIndex(changes.read().stops)));
	};
	// Cities that only came with a list go with it, so that the right list can follow a wrong one.
	const listedCities = useRef<Partial<Record<RouteEnd, string>>>({});
	const ownCities = (): Record<RouteEnd, string> => {
		const own = (end: RouteEnd): string =>
			form.getValues(end) === listedCities.current[end] ? "" : form.getValues(end);
		return { origin: own("origin"), destination: own("destination") };
	};
	const onImport = (imported: DraftStop[], table: StopTable): void => {
		const cities = ownCities();
		for (const end of ROUTE_ENDS) {
			const town = table[end];
			if (!cities[end] && town) cities[end] = listedCities.current[end] = cityText(town.name, town.state);
		}
		changes.change(
			(draft) => {
				const next = withStops(draft, imported);
				return { ...next, ...cities, usualDeparture: table.departure ?? next.usualDeparture };
			},
			`Imported ${countOf(imported.length, "stop")}`,
		);
		closeSheet();
	};

	return (
		<Screen
			title={route ? "Edit route" : "New route"}
			body="fill"
			actions={[
				{ label: "Undo last change", icon: "arrow-undo-outline", disabled: !undo, onPress: () => undo?.() },
			]}
			footer={
				<>
					{notice && undo && (
						<Notice tone="basic" message={notice} action={{ label: "Undo", onPress: undo }} />
					)}
					<SaveBar
						editor={{ ...editor, submit, problem, isSaving: editor.isSaving || isCompleting }}
						label="Save route"
					/>
				</>
			}
		>
			<CardsWithMap
				map={
					<RouteMap
						stops={stops}
						roadLine={calculation.roadLine}
						onStopPress={menu.onStopPress}
						onPointPress={onPointPress}
					/>
				}
			>
				{(map) => (
					<>
						<CitiesCard
							control={control}
							onTownChosen={(end, town) => {
								changeStops((now) => withCityStop(now, end, { ...town, id: randomUUID() }));
								locating.refresh();
							}}
						/>
						{!route && <CityFaresCard control={control} stops={stops} />}
						<StopsCard
							{...{ control, stops, notes, error, map, ...menu }}
							onAddPress={onAddPress}
							onImportPress={() => setSheet("import")}
						>
							<StopNotices
								stops={stops}
								calculation={calculation}
								onStopPress={menu.onStopPress}
								onSwapBackPress={() =>
									changeStops((now) =>
										now.map((stop) =>
											swappedBack(stop) === stop ? stop : { ...swappedBack(stop), city: "" },
										),
									)
								}
							/>
							{learned && (
								<LearnedTimes
									learned={learned}
									stops={stops}
									onAccept={() =>
										changeStops(
											(now) => withLearnedOffsets(now, learned.stops),
											"Times set from real arrivals",
										)
									}
								/>
							)}
						</StopsCard>
						<DistanceCard control={control} calculation={calculation} />
					</>
				)}
			</CardsWithMap>
			{sheet === "import" && (
				<ImportSheet draft={{ ...changes.read(), ...ownCities() }} onImport={onImport} onClose={closeSheet} />
			)}
			{typeof sheet === "object" && (
				<StopSheet
					first={sheet}
					stops={stops}
					departure={form.getValues("usualDeparture") ?? EXAMPLE_DEPARTURE}
					changeStops={changeStops}
					onClose={closeSheet}
				/>
			)}
			{fareReview.sheet}
			{impactQuestion.sheet}
		</Screen>
	);
};

export const RouteEditorScene = ({
	route: { params },
	navigation,
}: SceneProps<"RouteEditor">): ReactElement => {
	const id = params?.id;
	const query = useQuery(routeEndpoints.read, id ? { id } : null, { fresh: true });
	if (!id) return <RouteEditor navigation={navigation} />;
	return (
		<LoadedScreen title="Edit route" query={query}>
			{(route) => <RouteEditor key={route.id} route={route} navigation={navigation} />}
		</LoadedScreen>
	);
};
