import type { Instant } from "../calendar";
import type { OfferSetting, OfferStatus } from "../contract/offers";
import type { Load } from "../occupancy";
import { isOpen } from "../trips/lifecycle";
import {
	covers,
	expiresAt,
	type NamedTerms,
	placeInWindow,
	switchesItself,
	type Terms,
	type TripFacts,
} from "./terms";

/** One trip's switches by offer id. It holds only the offers whose window the trip is in. */
export type Switches = Record<string, boolean>;

/** All that a trip remembers about offers. */
export interface OfferMemory {
	switches: Switches;
	pausedOfferIds: string[];
}
export type OfferedTrip = TripFacts & OfferMemory;

/** The fewest seats sold that reach the stop. */
export const seatsAtStop = (stopOccPct: number, seats: number): number =>
	Math.ceil((stopOccPct * seats) / 100);

/** The most seats sold that are at or below the start. */
export const seatsAtStart = (startOccPct: number, seats: number): number =>
	Math.floor((startOccPct * seats) / 100);

export const hasReachedStop = ({ stopOccPct }: Terms, { seats, seatsSold }: Load): boolean =>
	stopOccPct !== null && seatsSold * 100 >= stopOccPct * seats;

export const beginsOn = ({ type }: Terms): boolean => type !== "last_minute";

/** Between the two thresholds a switch stays as it was, so it never flaps. */
export const stepSwitch = (terms: Terms, load: Load, wasOn = beginsOn(terms)): boolean => {
	if (hasReachedStop(terms, load)) return false;
	return wasOn || (terms.startOccPct !== null && load.seatsSold * 100 <= terms.startOccPct * load.seats);
};

const isInWindow = (terms: Terms, trip: TripFacts, now: Instant): boolean =>
	placeInWindow(terms, trip.departAt, now) === "inside" && isOpen(trip.state) && covers(terms, trip);

/** Whether only a pause or the switch could keep the offer off this trip now. */
const isInPlay = (terms: Terms, trip: TripFacts, now: Instant): boolean =>
	isInWindow(terms, trip, now) && now < expiresAt(terms);

/** Paused offers are stepped too, so that one resumes where occupancy has left it. */
export const stepSwitches = (offers: readonly NamedTerms[], trip: OfferedTrip, now: Instant): Switches => {
	const switches: Switches = {};
	for (const offer of offers) {
		if (switchesItself(offer) && isInPlay(offer, trip, now))
			switches[offer.id] = stepSwitch(offer, trip, trip.switches[offer.id]);
	}
	return switches;
};

export const areSameSwitches = (a: Switches, b: Switches): boolean =>
	Object.keys(a).length === Object.keys(b).length && Object.keys(a).every((id) => a[id] === b[id]);

/** A missing switch reads as where it begins, so two sets can differ and yet give the same fares, now and later. */
export const priceAlike = (offers: readonly NamedTerms[], a: Switches, b: Switches): boolean =>
	offers.every((offer) => (a[offer.id] ?? beginsOn(offer)) === (b[offer.id] ?? beginsOn(offer)));

/** Steps the switch as it reads it, so the answer is right however late the stored one is. */
export const isInForce = (offer: NamedTerms, trip: OfferedTrip, now: Instant): boolean =>
	offer.setting === "active" &&
	isInPlay(offer, trip, now) &&
	!trip.pausedOfferIds.includes(offer.id) &&
	stepSwitch(offer, trip, trip.switches[offer.id]);

/** A change of thresholds, window or routes starts every switch afresh. */
export const resetsSwitches = (before: Terms, after: Terms): boolean =>
	(["type", "windowHours", "startOccPct", "stopOccPct", "routeIds"] as const).some(
		(field) => String(before[field]) !== String(after[field]),
	);

export const withoutSwitch = <Trip extends OfferMemory>(trip: Trip, offerId: string): Trip => {
	const { [offerId]: dropped, ...switches } = trip.switches;
	return { ...trip, switches };
};

export interface SwitchCount {
	tripsInWindow: number;
	tripsOn: number;
}

/** A trip paused by hand says nothing about the automatic control, so it is left out. */
export const countSwitches = (
	offer: NamedTerms,
	trips: readonly OfferedTrip[],
	now: Instant,
	mostOn = Infinity,
): SwitchCount => {
	const count = { tripsInWindow: 0, tripsOn: 0 };
	for (const trip of now < expiresAt(offer) ? trips : []) {
		if (!isInWindow(offer, trip, now) || trip.pausedOfferIds.includes(offer.id)) continue;
		count.tripsInWindow++;
		if (stepSwitch(offer, trip, trip.switches[offer.id])) count.tripsOn++;
		if (count.tripsOn === mostOn) break;
	}
	return count;
};

const isOffEverywhere = ({ tripsInWindow, tripsOn }: SwitchCount): boolean =>
	tripsInWindow > 0 && tripsOn === 0;

export const statusOf = (
	offer: Pick<Terms, "validTo"> & { setting: OfferSetting },
	count: SwitchCount | undefined,
	now: Instant,
): OfferStatus => {
	if (now >= expiresAt(offer)) return "expired";
	if (offer.setting !== "active") return offer.setting;
	return count && isOffEverywhere(count) ? "paused_auto" : "active";
};
