import { formatWait, type Instant } from "../calendar";
import type { StandingState, StandingView } from "../contract/offers";
import { fareOnSale } from "../fares/demand";
import { toRupees } from "../money";
import { occupancyPct } from "../occupancy";
import { isOpen } from "../trips/lifecycle";
import { countOf } from "../words";
import { type AppliedOffer, bestOffer, discountedFare } from "./price";
import {
	hasReachedStop,
	isInForce,
	isSwitchedOn,
	type OfferedTrip,
	resumedOn,
	seatsAtStop,
} from "./switches";
import { expiresAt, type NamedTerms, placeInWindow, windowEdge } from "./terms";

const stateAndReason = (offer: NamedTerms, trip: OfferedTrip, now: Instant): [StandingState, string] => {
	const place = placeInWindow(offer, trip.departAt, now);
	if (!isOpen(trip.state)) return ["closed", "Sales are closed"];
	if (now >= expiresAt(offer)) return ["closed", "The offer has expired"];
	if (place === "late") return ["closed", "Window has closed"];
	if (offer.setting === "draft") return ["paused", "The offer is a draft"];
	if (offer.setting === "paused") return ["paused", "The offer is paused"];
	if (trip.pausedOfferIds.includes(offer.id)) return ["paused", "Paused for this trip"];
	if (place === "early")
		return ["not_open", `Window opens in ${formatWait(windowEdge(offer, trip.departAt) - now)}`];
	if (offer.stopOccPct === null) return ["on", "On"];

	if (isSwitchedOn(offer, trip))
		return [
			"on",
			`On: stops in ${countOf(seatsAtStop(offer.stopOccPct, trip.seats) - trip.seatsSold, "seat")}`,
		];
	const sold = `${occupancyPct(trip)}% sold`;
	if (hasReachedStop(offer, trip)) return ["stopped", `Stopped: ${sold}, stops at ${offer.stopOccPct}%`];
	return offer.startOccPct === null
		? ["stopped", `Stopped: it reached ${offer.stopOccPct}% earlier`]
		: ["waiting", `Off: too full at ${sold}; it needs ${offer.startOccPct}% or less`];
};

/**
 * The other offer that this one's passengers would get instead, now or once its window opens, if occupancy stays
 * as it is. `offers` come oldest first; an offer that is not among them counts as the newest.
 */
export const rivalOf = (
	offer: NamedTerms,
	offers: readonly NamedTerms[],
	trip: OfferedTrip,
	now: Instant,
): AppliedOffer | undefined => {
	const at = offer.type === "last_minute" ? Math.max(now, windowEdge(offer, trip.departAt)) : now;
	const others = offers.filter(({ id }) => id !== offer.id);
	const rival = bestOffer(others, trip, { segment: offer.segment, fare: fareOnSale(trip) }, at);
	if (!rival) return undefined;
	const ownFare = discountedFare(offer.discount, fareOnSale(trip));
	const winsTies = offers.find(({ id }) => id === offer.id || id === rival.offer.id) === rival.offer;
	return rival.fare < ownFare || (rival.fare === ownFare && winsTies) ? rival : undefined;
};

/** How an offer stands on a trip that it covers, and why. */
export const standingOf = (
	offer: NamedTerms,
	offers: readonly NamedTerms[],
	trip: OfferedTrip,
	now: Instant,
): StandingView => {
	const [state, reason] = stateAndReason(offer, trip, now);
	const rival = state === "closed" ? undefined : rivalOf(offer, offers, trip, now);
	return {
		state,
		reason,
		isPausedForTrip: trip.pausedOfferIds.includes(offer.id),
		isOnIfResumed: state !== "on" && isInForce(offer, resumedOn(trip, offer), now),
		baseFare: toRupees(fareOnSale(trip)),
		offerFare: toRupees(discountedFare(offer.discount, fareOnSale(trip))),
		beatenBy: rival ? { id: rival.offer.id, name: rival.offer.name, fare: toRupees(rival.fare) } : null,
	};
};
