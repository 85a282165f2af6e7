import { addDays, dayOf, HOUR, type Instant } from "../calendar";
import type { OfferPreview } from "../contract/offers";
import { formatPaise } from "../money";
import { countOf } from "../words";
import { discountedFare, LOWEST_FARE } from "./price";
import { rivalOf } from "./standing";
import { isInForce, type OfferedTrip } from "./switches";
import { covers, coversDay, expiresAt, type NamedTerms, placeInWindow, type Terms } from "./terms";

const MOST_COMPARED = 500;
const MOST_SHOWN = 4;

/** Why no trip, scheduled now or later, could ever get the offer. */
export const whyNeverApplies = (terms: Terms, now: Instant): string | undefined => {
	if (now >= expiresAt(terms)) return "its season is over";
	if (terms.stopOccPct === 0) return "it stops at 0%, which every bus has reached";
	const leadHours = terms.type === "advance_booking" ? (terms.windowHours ?? 0) : 0;
	const earliest = dayOf(now + leadHours * HOUR);
	if (earliest > terms.validTo) return "it is already too late to book that far ahead for this season";
	for (
		let day = earliest > terms.validFrom ? earliest : terms.validFrom;
		day <= terms.validTo;
		day = addDays(day, 1)
	) {
		if (coversDay(terms, day)) return undefined;
	}
	return "its weekdays and blackout dates leave no day of the season";
};

const commonest = (values: number[]): number | null => {
	const counts = new Map<number, number>();
	for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
	return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0] ?? null;
};

/** Tries a draft on the coming trips, which are in order of departure, against the running `offers`. */
export const previewOffer = <Trip extends OfferedTrip>(
	draft: NamedTerms,
	offers: readonly NamedTerms[],
	comingTrips: Trip[],
	now: Instant,
): Omit<OfferPreview, "trips"> & { trips: Trip[] } => {
	const reached = comingTrips.filter(
		(trip) => covers(draft, trip) && placeInWindow(draft, trip.departAt, now) !== "late",
	);
	const compared = reached.slice(0, MOST_COMPARED);
	const beaten = compared.filter((trip) => rivalOf(draft, offers, trip, now));
	const floored = reached.filter((trip) => discountedFare(draft.discount, trip.baseFare) === LOWEST_FARE);
	const on = reached.filter((trip) => isInForce(draft, trip, now));

	const warnings: string[] = [];
	const never = whyNeverApplies(draft, now);
	if (never) warnings.push(`This offer can never apply: ${never}.`);
	else if (reached.length === 0)
		warnings.push("No coming trip matches yet. It will reach matching trips that you schedule later.");
	else if (beaten.length === reached.length)
		warnings.push("Another offer is as good or better on every trip that this one reaches.");
	if (floored.length > 0)
		warnings.push(
			`It takes the fare down to the ${formatPaise(LOWEST_FARE)} floor on ${countOf(floored.length, "trip")}.`,
		);

	// One of each kind that deserves a look, then the nearest.
	const shown = new Set([...floored.slice(0, 1), ...beaten.slice(0, 1), ...on.slice(0, 1)]);
	for (const trip of reached) if (shown.size < MOST_SHOWN) shown.add(trip);
	return {
		tripsReached: reached.length,
		tripsOn: on.length,
		tripsCompared: compared.length,
		tripsBeaten: beaten.length,
		usualSeats: commonest((reached.length > 0 ? reached : comingTrips).map((trip) => trip.seats)),
		trips: reached.filter((trip) => shown.has(trip)),
		warnings,
	};
};
