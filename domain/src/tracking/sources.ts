import { HOUR, type Instant, MINUTE } from "../calendar";
import { greatCircleKm, type LatLng } from "../geo";
import { type Fix, SIGNAL_LOST_AFTER } from "./fix";
import { TOP_KMH } from "./passing";

/** What a track remembers once the bus's GPS box has been heard. */
export interface BoxState {
	heardAt: Instant;
	/** The driver's phone was last seen far from the bus, so it cannot cover for the box. */
	isPhoneAway: boolean;
	/** While the box is silent: the furthest from the last stop that such a phone has been. */
	phoneFromKm?: number;
	/** The last moment before the bus was seen to have left this trip behind. */
	overAt?: Instant;
}

/** Longer than the two minutes that the slowest boxes leave between fixes on the move. */
const BOX_FRESH_FOR = 2.5 * MINUTE;
const SAME_BUS_KM = 1;
const CARRIED_ON_KM = 3;

const isBoxFresh = (box: BoxState, fix: Fix): boolean => fix.at - box.heardAt <= BOX_FRESH_FOR;

const isApart = (bus: Fix, phone: Fix): boolean =>
	greatCircleKm(bus, phone) > SAME_BUS_KM + (TOP_KMH * Math.min(phone.at - bus.at, SIGNAL_LOST_AFTER)) / HOUR;

/**
 * `latest` is the last fix of the trail, and `fix` the next one from either source. A phone that is away counts
 * again when it rejoins the bus, or drives on ahead of a silent box, as when another bus has taken the trip.
 */
export const boxAfter = (
	box: BoxState | undefined,
	latest: Fix | null,
	fix: Fix,
	lastStop: LatLng,
): BoxState | undefined => {
	if (fix.fromBox) return { heardAt: fix.at, isPhoneAway: box?.isPhoneAway ?? false };
	if (!box || !latest) return box;
	if (isBoxFresh(box, fix)) return { ...box, isPhoneAway: isApart(latest, fix) };
	if (!box.isPhoneAway) return box;

	const toGoKm = greatCircleKm(fix, lastStop);
	const phoneFromKm = Math.max(box.phoneFromKm ?? 0, toGoKm);
	const hasCarriedOn = toGoKm < Math.min(phoneFromKm, greatCircleKm(latest, lastStop)) - CARRIED_ON_KM;
	return { ...box, phoneFromKm, isPhoneAway: isApart(latest, fix) && !hasCarriedOn };
};

/** Two sources never agree exactly, so a trail through both would zigzag. `box` is as `boxAfter` left it. */
export const isSpare = (box: BoxState | undefined, fix: Fix): boolean =>
	box !== undefined && !fix.fromBox && (box.isPhoneAway || isBoxFresh(box, fix));
