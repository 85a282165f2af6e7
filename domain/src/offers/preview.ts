import { addDays, dayOf, HOUR, type Instant } from "../calendar";
import type { OfferPreview } from "../contract/offers";
import { fareOnSale } from "../fares/demand";
import { formatPaise, type Paise } from "../money";
import { countOf } from "../words";
import { discountedFare, LOWEST_FARE } from "./price";
import { rivalOf } from "./standing";
import { isInForce, type OfferedTrip } from "./switches";
import { coversDay, expiresAt, type NamedTerms, type Terms } from "./terms";

export const MOST_COMPARED = 500;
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

/** The coming trips that a draft covers, and whose window has not closed. */
export interface Reach<Trip> {
	/** The first `MOST_COMPARED`, in order of departure. */
	nearest: Trip[];
	tripCount: number;
	usualSeats: number | null;
	/** The lowest whole-way fare of those trips, or of its routes while it has none. */
	lowestFare: Paise | undefined;
}

const describeHalving = ({ discount }: Terms, lowestFare: Paise | undefined): string | undefined => {
	if (lowestFare !== undefined && 2 * discountedFare(discount, lowestFare) <= lowestFare)
		return `It takes half the fare or more: ${formatPaise(lowestFare)} becomes ${formatPaise(discountedFare(discount, lowestFare))}.`;
	const halvesAnyFare = discount.kind === "percent" && discount.percent >= 50 && discount.cap === null;
	return halvesAnyFare ? "It takes half the fare or more." : undefined;
};

/** Tries a draft on the trips that it reaches, against the running `offers`. */
export const previewOffer = <Trip extends OfferedTrip>(
	draft: NamedTerms,
	offers: readonly NamedTerms[],
	{ nearest, tripCount, usualSeats, lowestFare }: Reach<Trip>,
	now: Instant,
): Omit<OfferPreview, "trips"> & { trips: Trip[] } => {
	const beaten = new Set(nearest.filter((trip) => rivalOf(draft, offers, trip, now)));
	const floored = nearest.filter((trip) => discountedFare(draft.discount, fareOnSale(trip)) === LOWEST_FARE);
	const on = nearest.filter((trip) => isInForce(draft, trip, now) && !beaten.has(trip));

	const why = whyNeverApplies(draft, now);
	const never = why && `This offer can never apply: ${why}.`;
	const halving = describeHalving(draft, lowestFare);
	const warnings = never ? [never] : [];
	if (draft.setting === "paused") warnings.push("It is paused, so nobody gets it until you resume it.");
	if (tripCount === 0 && !never)
		warnings.push("No coming trip matches yet. It will reach matching trips that you schedule later.");
	if (tripCount > 0 && beaten.size === nearest.length)
		warnings.push(
			`Another offer is as good or better on ${tripCount > nearest.length ? `the next ${nearest.length} trips` : "every trip"} that this one reaches.`,
		);
	if (floored.length > 0)
		warnings.push(
			`It takes the fare down to the ${formatPaise(LOWEST_FARE)} floor on ${tripCount > nearest.length ? "at least " : ""}${countOf(floored.length, "trip")}.`,
		);
	else if (halving) warnings.push(halving);

	// One of each kind that deserves a look, then the nearest.
	const shown = new Set([floored, [...beaten], on].flatMap((trips) => trips.slice(0, 1)));
	for (const trip of nearest) if (shown.size < MOST_SHOWN) shown.add(trip);
	return {
		tripsReached: tripCount,
		tripsOn: on.length,
		tripsCompared: nearest.length,
		tripsBeaten: beaten.size,
		usualSeats,
		trips: nearest.filter((trip) => shown.has(trip)),
		warnings,
		cautions: [never, halving].filter((caution) => caution !== undefined),
	};
};
