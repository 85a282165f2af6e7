import { DAY, type Day, HOUR, type Instant, startOfDay, weekdayOf } from "../calendar";
import type { OfferSetting, OfferType, TermsInput } from "../contract/offer-terms";
import type { Segment } from "../contract/pricing";
import type { TripState } from "../contract/trips";
import type { SteppedTrip } from "../fares/demand";
import { type Paise, toPaise, toRupees } from "../money";

export type Discount =
	{ kind: "flat"; amount: Paise } | { kind: "percent"; percent: number; cap: Paise | null };

/** What an offer gives, to whom and when. The last three are null unless it switches itself. */
export interface Terms {
	type: OfferType;
	discount: Discount;
	routeIds: string[];
	segment: Segment;
	validFrom: Day;
	validTo: Day;
	weekdays: number[];
	blackoutDates: Day[];
	skipFestivalDays: boolean;
	windowHours: number | null;
	startOccPct: number | null;
	stopOccPct: number | null;
}

export interface NamedTerms extends Terms {
	id: string;
	name: string;
	setting: OfferSetting;
	/** How often its switches have been started afresh. */
	resets: number;
}

/** What the rules need to know of a trip. */
export interface TripFacts extends SteppedTrip {
	routeId: string;
	departAt: Instant;
	travelDate: Day;
	state: TripState;
	isFestival: boolean;
}

export const switchesItself = ({ type }: { type: OfferType }): boolean =>
	type === "last_minute" || type === "advance_booking";

export const valueKindOf = ({ type, valueKind }: Pick<TermsInput, "type" | "valueKind">): Discount["kind"] =>
	type === "flat" || type === "percent" ? type : (valueKind ?? "percent");

/** Fills in what was left out, and drops what the type has no use for. */
export const termsOf = (input: TermsInput): Terms => {
	const automatic = switchesItself(input) ? input : undefined;
	return {
		type: input.type,
		discount:
			valueKindOf(input) === "flat"
				? { kind: "flat", amount: toPaise(input.value) }
				: {
						kind: "percent",
						percent: input.value,
						cap: input.maxDiscount ? toPaise(input.maxDiscount) : null,
					},
		routeIds: input.routeIds ?? [],
		segment: input.segment ?? "all",
		validFrom: input.validFrom,
		validTo: input.validTo,
		weekdays: input.weekdays ?? [],
		blackoutDates: input.blackoutDates ?? [],
		skipFestivalDays: input.skipFestivalDays ?? false,
		windowHours: automatic?.windowHours ?? null,
		startOccPct: automatic?.startOccPct ?? null,
		stopOccPct: automatic?.stopOccPct ?? null,
	};
};

type TermsView = Required<TermsInput> & { valueKind: Discount["kind"] };

export const termsView = (terms: Terms): TermsView => {
	const { discount } = terms;
	return {
		type: terms.type,
		valueKind: discount.kind,
		value: discount.kind === "flat" ? toRupees(discount.amount) : discount.percent,
		maxDiscount: discount.kind === "percent" && discount.cap !== null ? toRupees(discount.cap) : null,
		routeIds: terms.routeIds,
		segment: terms.segment,
		validFrom: terms.validFrom,
		validTo: terms.validTo,
		weekdays: terms.weekdays,
		blackoutDates: terms.blackoutDates,
		skipFestivalDays: terms.skipFestivalDays,
		windowHours: terms.windowHours,
		startOccPct: terms.startOccPct,
		stopOccPct: terms.stopOccPct,
	};
};

export const expiresAt = ({ validTo }: Pick<Terms, "validTo">): Instant => startOfDay(validTo) + DAY;

export const coversDay = (terms: Terms, travelDate: Day): boolean =>
	terms.validFrom <= travelDate &&
	travelDate <= terms.validTo &&
	(terms.weekdays.length === 0 || terms.weekdays.includes(weekdayOf(travelDate))) &&
	!terms.blackoutDates.includes(travelDate);

export const covers = (
	terms: Terms,
	trip: Pick<TripFacts, "routeId" | "travelDate" | "isFestival">,
): boolean =>
	(terms.routeIds.length === 0 || terms.routeIds.includes(trip.routeId)) &&
	!(terms.skipFestivalDays && trip.isFestival) &&
	coversDay(terms, trip.travelDate);

export const suits = (terms: Terms, segment: Segment): boolean =>
	terms.segment === "all" || terms.segment === segment;

/** Where a Last Minute window opens and an Advance Booking window closes. */
export const windowEdge = (terms: Terms, departAt: Instant): Instant =>
	departAt - (terms.windowHours ?? 0) * HOUR;

/** The first and last departures that are in the window now. The edge itself belongs to Last Minute. */
export const departuresInWindow = (terms: Terms, now: Instant): { first: Instant; last: Instant } => {
	if (!switchesItself(terms)) return { first: -Infinity, last: Infinity };
	const edge = now + (terms.windowHours ?? 0) * HOUR;
	return terms.type === "advance_booking" ? { first: edge + 1, last: Infinity } : { first: now, last: edge };
};

/** Flat and Percent have no window, and so are always inside. */
export const placeInWindow = (terms: Terms, departAt: Instant, now: Instant): "early" | "inside" | "late" => {
	const { first, last } = departuresInWindow(terms, now);
	if (departAt > last) return "early";
	return departAt >= first ? "inside" : "late";
};
