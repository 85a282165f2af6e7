import type { FieldErrors } from "@bus-console/domain/contract/errors";
import type { Place } from "@bus-console/domain/contract/stops";
import type { LatLng } from "@bus-console/domain/geo";
import { atPlace, type DraftStop, isPlaced, movedTo } from "@bus-console/domain/routes/draft";
import { formatPlace, parsePlace, PLUS_CODE, roundedPlace } from "@bus-console/domain/routes/typed-place";
import { placedAround } from "@bus-console/domain/routes/way";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";

import { Button } from "@/components/button.component";
import { TextBox } from "@/components/form/text-field.component";
import { Row, Stack } from "@/components/stack.component";
import { PinMap } from "@/layouts/routes/pin-map.component";
import { describePlace, PlaceSuggestions } from "@/layouts/routes/place-suggestions.component";
import { asFailure } from "@/services/api-failure";
import { currentPosition } from "@/services/current-position.service";

import { usePlaceSearch } from "./use-place-search";

interface StopPlaceFieldsProps {
	stop: DraftStop;
	/** The route's other stops, and where this one goes among them. */
	others: readonly DraftStop[];
	index: number;
	errors: FieldErrors;
	onChange(revise: (stop: DraftStop) => DraftStop): void;
	/** What is in the Place box cannot be read, or can again. */
	onPlaceProblem(problem: string | undefined): void;
	onSubmit(): void;
}

/** What is in the Place box, with the place that the stop had then. It is shown until the stop is placed some other way. */
interface TypedPlace extends Pick<DraftStop, "lat" | "lng"> {
	text: string;
	problem?: string;
	hint?: string;
}

const UNKNOWN_PLACE = "Choose a suggestion, or clear this box to save the stop as approximate.";
const SHORT_CODE = "A short plus code needs its town after it, as in WJF8+2X Bengaluru.";

/** A stop's name and every way of placing it. Choosing a suggestion for the name does both at once. */
export const StopPlaceFields = (props: StopPlaceFieldsProps): ReactElement => {
	const { stop, others, index, errors, onChange, onPlaceProblem, onSubmit } = props;
	const [typed, setTyped] = useState<TypedPlace>();
	const [hasMap, setHasMap] = useState(false);
	const [fitKey, setFitKey] = useState(0);
	const [locationProblem, setLocationProblem] = useState<string>();
	const entry = typed?.lat === stop.lat && typed.lng === stop.lng ? typed : undefined;
	const isSearchingPlace = entry?.problem === UNKNOWN_PLACE || entry?.problem === SHORT_CODE;
	// The name for which a town was chosen, so that the list closes though the stop stays approximate.
	const [settledName, setSettledName] = useState(stop.standsFor ? stop.name : undefined);
	const isSearchingName = stop.approximate && stop.name !== settledName && !isSearchingPlace;
	const nameQuery = isSearchingName ? stop.name : "";
	const way = isPlaced(stop) && !stop.isGuess ? [stop] : placedAround(others, index);
	const { places, best } = usePlaceSearch(isSearchingPlace ? (entry?.text ?? "") : nameQuery, way);

	const place = (revise: (now: DraftStop) => DraftStop): void => {
		setLocationProblem(undefined);
		setFitKey((key) => key + 1);
		onChange(revise);
	};
	const choose = (chosen: Place, name: string, text = formatPlace(chosen)): void => {
		const hint = `${chosen.name}: ${describePlace(chosen)}`;
		setTyped({
			lat: chosen.lat,
			lng: chosen.lng,
			text,
			hint: chosen.source === "plus_code" ? `Placed at ${formatPlace(chosen)}` : hint,
		});
		setSettledName(name);
		place((now) => ({ ...atPlace(now, chosen), name }));
	};
	// A stop that is already on the route keeps the name that its passengers know.
	const [openedName] = useState(stop.name);
	const onNameChosen = (chosen: Place): void =>
		choose(chosen, chosen.isPartOfTyped || stop.name === openedName ? stop.name : chosen.name);
	const onPlaceChosen = (chosen: Place): void => choose(chosen, stop.name || chosen.name);
	const onPlaceTyped = (text: string): void => {
		const read = parsePlace(text);
		if ("lat" in read) {
			setTyped({ text, lat: read.lat, lng: read.lng, hint: `Placed at ${formatPlace(read)}` });
			return place((now) => ({ ...movedTo(now, read), name: now.name || read.name || "" }));
		}
		const isName = /^[^:/]*\p{L}{2}[^:/]*$/u.test(text) ? UNKNOWN_PLACE : read.problem;
		const problem = PLUS_CODE.test(text) ? SHORT_CODE : isName;
		setTyped({ text, lat: null, lng: null, problem: text.trim() ? problem : undefined });
		onChange((now) => ({ ...now, lat: null, lng: null, approximate: true }));
	};
	const pin = (point: LatLng) => (now: DraftStop) => movedTo(now, roundedPlace(point));
	const onLocatePress = (): Promise<void> =>
		currentPosition().then(
			(point) => place(pin(point)),
			(error: unknown) => setLocationProblem(asFailure(error).message),
		);

	// A plus code is read by the server, which knows the towns, and has only one answer.
	const onCodeRead = useEffectEvent((code: Place) => choose(code, stop.name, entry?.text));
	useEffect(() => {
		if (best?.source === "plus_code" && isSearchingPlace) onCodeRead(best);
	}, [best, isSearchingPlace]);
	useEffect(() => onPlaceProblem(entry?.problem), [entry?.problem, onPlaceProblem]);

	// A link is pasted whole, so its problem is shown at once. Anything else is judged when it is finished.
	const linkProblem = !isSearchingPlace && entry?.text.includes("/") ? entry.problem : undefined;
	const roughHint = isPlaced(stop)
		? "Approximate. Pin it when you can: it sells all the same."
		: "Left empty, it is looked up by its name.";
	return (
		<>
			<Stack gap={4}>
				<TextBox
					label="Stop name"
					placeholder="A boarding point or a town"
					value={stop.name}
					error={errors.name}
					autoFocus={stop.name === ""}
					autoCorrect={false}
					autoComplete="off"
					autoCapitalize="words"
					submitBehavior="submit"
					blurOnSubmit={false}
					onChange={(name) => onChange((now) => ({ ...now, name }))}
					onSubmitEditing={() => (isSearchingName && best ? onNameChosen(best) : onSubmit())}
				/>
				{isSearchingName && <PlaceSuggestions places={places} stops={others} onPlacePress={onNameChosen} />}
			</Stack>
			<Stack gap={4}>
				<TextBox
					label="Place"
					icon="location-outline"
					placeholder="Name, coordinates, plus code or link"
					value={entry?.text ?? (isPlaced(stop) ? formatPlace(stop) : "")}
					hint={entry?.hint ?? (stop.approximate && !entry?.text ? roughHint : undefined)}
					error={locationProblem ?? linkProblem ?? errors.place}
					autoCorrect={false}
					autoComplete="off"
					autoCapitalize="none"
					selectTextOnFocus
					onChange={onPlaceTyped}
					onSubmitEditing={() => (isSearchingPlace && best ? onPlaceChosen(best) : onSubmit())}
				/>
				{isSearchingPlace && <PlaceSuggestions places={places} stops={others} onPlacePress={onPlaceChosen} />}
				<Row wrap gap={0}>
					<Button
						appearance="ghost"
						size="small"
						icon="map-outline"
						label={hasMap ? "Hide map" : "Pin on map"}
						onPress={() => setHasMap(!hasMap)}
					/>
					<Button
						appearance="ghost"
						size="small"
						icon="locate-outline"
						label="My location"
						onPress={onLocatePress}
					/>
				</Row>
				{hasMap && <PinMap {...{ stop, others, index, fitKey }} onPin={(point) => onChange(pin(point))} />}
			</Stack>
		</>
	);
};
