import type { Located, Unlocated } from "../contract/stops";
import { foldName } from "../words";
import {
	type Draft,
	type DraftStop,
	isPlaced,
	type RouteEnd,
	withCityStop,
	withStops,
	withUsualKinds,
} from "./draft";

export const ROUTE_ENDS: RouteEnd[] = ["origin", "destination"];

const isOpen = (stop: DraftStop): boolean => !isPlaced(stop) || stop.isGuess === true;

export const needsLocating = (stops: readonly DraftStop[]): boolean =>
	stops.some((stop) => isOpen(stop) || !stop.city);

/** The stops as the server is asked about them. What it guessed before is left out, to be guessed afresh. */
export const unlocated = (stops: readonly DraftStop[]): Unlocated[] =>
	stops.map((stop) => {
		const { lat, lng, city, approximate, kind, hasUsualKind } = stop;
		const told = {
			name: stop.name.slice(0, 100),
			offsetMin: stop.offsetMin,
			kind: hasUsualKind ? undefined : kind,
		};
		return isOpen(stop)
			? { ...told, city: stop.hasOwnCity ? city : undefined }
			: { ...told, lat, lng, city, approximate };
	});

export const withLocated = (stops: readonly DraftStop[], located: readonly Located[]): DraftStop[] =>
	withUsualKinds(
		stops.map((stop, index) => {
			const { isGuess, isUnknown: _isUnknown, suggestion, ...place } = located[index]!;
			if (!isOpen(stop)) return { ...stop, city: stop.city || place.city };
			// A guess for a city that the list lacks keeps the name that was typed.
			const city = stop.standsFor && isGuess ? stop.name : place.city;
			return {
				...stop,
				...place,
				city,
				isGuess: isGuess || undefined,
				suggestion: isGuess ? suggestion : undefined,
			};
		}),
	);

/** A city that was typed, and not chosen from the suggestions, gets its first or last stop all the same. */
export const withTypedCities = (draft: Draft, newId: () => string): Draft =>
	ROUTE_ENDS.reduce((now, end) => {
		const name = (now[end].split(",")[0] ?? "").trim();
		const standing = now.stops.find((stop) => stop.standsFor === end);
		if (!name || (standing && foldName(standing.name) === foldName(name))) return now;
		return withStops(now, withCityStop(now.stops, end, { id: newId(), name, lat: null, lng: null }));
	}, draft);
