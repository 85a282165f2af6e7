import type { FieldErrors } from "@bus-console/domain/contract/errors";
import type { Place } from "@bus-console/domain/contract/stops";

import { type DraftStop, isPlaced } from "@bus-console/domain/routes/draft";
import { formatPlace, parsePlace, roundedPlace } from "@bus-console/domain/routes/typed-place";
import { type ReactElement, useState } from "react";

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
	onChange(changes: Partial<DraftStop>): void;
	onSubmit(): void;
}

/** A stop's name and every way of placing it. Choosing a suggestion for the name does both at once. */
export const StopPlaceFields = (props: StopPlaceFieldsProps): ReactElement => {
	const { stop, others, errors, onChange, onSubmit } = props;
	// What is in the place box, with the place that it gave. It is shown until the stop is placed some other way.
	const [typed, setTyped] = useState<
		{ text: string; problem?: string; hint?: string } & Pick<DraftStop, "lat" | "lng">
	>();
	const [hasMap, setHasMap] = useState(false);
	const [fitKey, setFitKey] = useState(0);
	const [locationProblem, setLocationProblem] = useState<string>();
	const entry = typed?.lat === stop.lat && typed.lng === stop.lng ? typed : undefined;
	const isSearchingPlace = Boolean(entry?.problem) && /^[^\d:/]+$/.test(entry?.text ?? "");
	const isSearchingName = !isPlaced(stop) && !entry?.text;
	const nameQuery = isSearchingName ? stop.name : "";
	const { places, best, isPartial } = usePlaceSearch(
		isSearchingPlace ? (entry?.text ?? "") : nameQuery,
		others,
	);

	const place = (changes: Partial<DraftStop>): void => {
		setLocationProblem(undefined);
		setFitKey((key) => key + 1);
		onChange(changes);
	};
	const onSuggestionPress = (chosen: Place, name: string): void => {
		const { lat, lng } = chosen;
		setTyped({ lat, lng, text: formatPlace(chosen), hint: `${chosen.name}: ${describePlace(chosen)}` });
		place({ lat, lng, name, landmark: stop.landmark || chosen.landmark });
	};
	const onNameChosen = (chosen: Place): void =>
		onSuggestionPress(chosen, isPartial ? stop.name : chosen.name);
	const onPlaceChosen = (chosen: Place): void => onSuggestionPress(chosen, stop.name || chosen.name);
	const onPlaceTyped = (text: string): void => {
		const read = parsePlace(text);
		if ("problem" in read) {
			setTyped({ text, lat: null, lng: null, problem: text.trim() ? read.problem : undefined });
			onChange({ lat: null, lng: null });
		} else {
			setTyped({ text, lat: read.lat, lng: read.lng, hint: `Placed at ${formatPlace(read)}` });
			place({ lat: read.lat, lng: read.lng, name: stop.name || read.name || "" });
		}
	};
	const onLocatePress = (): Promise<void> =>
		currentPosition().then(
			(point) => place(roundedPlace(point)),
			(error: unknown) => setLocationProblem(asFailure(error).message),
		);

	// A link is pasted whole, so its problem is shown at once. Coordinates are judged when they are finished.
	const typingProblem = !isSearchingPlace && (errors.lat || entry?.text.includes("/")) && entry?.problem;
	return (
		<>
			<Stack gap={4}>
				<TextBox
					label="Stop name"
					placeholder="A town, or one of your stops"
					value={stop.name}
					error={errors.name}
					autoFocus={stop.name === ""}
					autoCorrect={false}
					autoComplete="off"
					autoCapitalize="words"
					submitBehavior="submit"
					blurOnSubmit={false}
					onChange={(name) => onChange({ name })}
					onSubmitEditing={() => (isSearchingName && best ? onNameChosen(best) : onSubmit())}
				/>
				{isSearchingName && <PlaceSuggestions places={places} stops={others} onPlacePress={onNameChosen} />}
			</Stack>
			<Stack gap={4}>
				<TextBox
					label="Place"
					icon="location-outline"
					placeholder="Town, coordinates or map link"
					value={entry?.text ?? (isPlaced(stop) ? formatPlace(stop) : "")}
					hint={entry?.hint}
					error={locationProblem ?? (typingProblem || errors.lat)}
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
				{hasMap && <PinMap {...props} fitKey={fitKey} onPin={(point) => onChange(roundedPlace(point))} />}
			</Stack>
		</>
	);
};
