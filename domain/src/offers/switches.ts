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

/** One trip's switches by `switchKey`. It holds only the offers whose window the trip is in. */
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

/** A reset changes the key, so it takes effect on every trip without writing to any. */
export const switchKey = ({ id, resets }: Pick<NamedTerms, "id" | "resets">): string =>
	resets ? `${id}:${resets}` : id;

/** The trip's switch at its present occupancy, however late the stored one is. */
export const isSwitchedOn = (offer: NamedTerms, trip: OfferedTrip): boolean =>
	stepSwitch(offer, trip, trip.switches[switchKey(offer)]);

/** Whether only a pause or the switch could keep the offer off this trip now. */
const isInPlay = (terms: Terms, trip: TripFacts, now: Instant): boolean =>
	placeInWindow(terms, trip.departAt, now) === "inside" &&
	isOpen(trip.state) &&
	covers(terms, trip) &&
	now < expiresAt(terms);

/** Paused offers are stepped too, so that one resumes where occupancy has left it. */
export const stepSwitches = (offers: readonly NamedTerms[], trip: OfferedTrip, now: Instant): Switches => {
	const switches: Switches = {};
	for (const offer of offers) {
		if (switchesItself(offer) && isInPlay(offer, trip, now))
			switches[switchKey(offer)] = isSwitchedOn(offer, trip);
	}
	return switches;
};

export const areSameSwitches = (a: Switches, b: Switches): boolean =>
	Object.keys(a).length === Object.keys(b).length && Object.keys(a).every((id) => a[id] === b[id]);

/** The offers whose switch went on or off between two sets. A missing switch reads as where it begins. */
export const flipsBetween = <Offer extends NamedTerms>(
	offers: readonly Offer[],
	before: Switches,
	after: Switches,
): { offer: Offer; isOn: boolean }[] => {
	const byOffer = new Map(Object.entries(before).map(([key, isOn]) => [key.split(":")[0], isOn]));
	return offers.flatMap((offer) => {
		const isOn = after[switchKey(offer)];
		return isOn === undefined || isOn === (byOffer.get(offer.id) ?? beginsOn(offer)) ? [] : { offer, isOn };
	});
};

export const isInForce = (offer: NamedTerms, trip: OfferedTrip, now: Instant): boolean =>
	offer.setting === "active" &&
	isInPlay(offer, trip, now) &&
	!trip.pausedOfferIds.includes(offer.id) &&
	isSwitchedOn(offer, trip);

/** Advance Booking may never come back by itself, so an admin who resumes it switches it on again, below its stop. */
export const resumedOn = <Trip extends OfferedTrip>(trip: Trip, offer: NamedTerms): Trip => ({
	...trip,
	pausedOfferIds: trip.pausedOfferIds.filter((id) => id !== offer.id),
	switches: offer.type === "advance_booking" ? { ...trip.switches, [switchKey(offer)]: true } : trip.switches,
});

/** A change of thresholds, window or routes starts every switch afresh. */
export const resetsSwitches = (before: Terms, after: Terms): boolean =>
	(["type", "windowHours", "startOccPct", "stopOccPct", "routeIds"] as const).some(
		(field) => String(before[field]) !== String(after[field]),
	);

export interface SwitchCount {
	tripsInWindow: number;
	tripsOn: number;
}

/** A trip paused by hand says nothing about the automatic control, so it is left out. */
export const countSwitches = (
	offer: NamedTerms,
	groups: readonly (OfferedTrip & { tripCount: number })[],
	now: Instant,
): SwitchCount => {
	const count = { tripsInWindow: 0, tripsOn: 0 };
	for (const trip of groups) {
		if (!isInPlay(offer, trip, now) || trip.pausedOfferIds.includes(offer.id)) continue;
		count.tripsInWindow += trip.tripCount;
		if (isSwitchedOn(offer, trip)) count.tripsOn += trip.tripCount;
	}
	return count;
};

const isOffEverywhere = ({ tripsInWindow, tripsOn }: SwitchCount): boolean =>
	tripsInWindow > 0 && tripsOn === 0;

export const statusOf = (
	offer: Pick<Terms, "validTo"> & { setting: OfferSetting },
	count: SwitchCount | "no_routes" | undefined,
	now: Instant,
): OfferStatus => {
	if (now >= expiresAt(offer)) return "expired";
	if (offer.setting !== "active") return offer.setting;
	return count && (count === "no_routes" || isOffEverywhere(count)) ? "paused_auto" : "active";
};
