import { type DraftStop, putStop, timedAround, withUsualKinds } from "./draft";
import { leavesAt } from "./stops";
import { clockAt } from "./typed-time";

/** A stop in its sheet, and its index among the other stops. */
export interface StopAt {
	stop: DraftStop;
	index: number;
}

export interface StopEdit {
	/** The route's stops with this edit. */
	stops: DraftStop[];
	/** How far the later stops would move with it. 0 if they cannot. */
	shiftMin: number;
	laterCount: number;
	movesLater: boolean;
	/** Why its time cannot be right. */
	slip?: { message: string; couldBeNextDay: boolean };
}

/** A stop that was only roughly placed, and now has another name, is looked up again under that name. */
const renamed = (stop: DraftStop, was: DraftStop): DraftStop => {
	const isLookedUpAgain =
		stop.approximate && stop.name !== was.name && stop.lat === was.lat && stop.lng === was.lng;
	const hasOwnCity = stop.hasOwnCity ?? (!was.isGuess && was.city !== "");
	return isLookedUpAgain ? { ...stop, isGuess: true, hasOwnCity, suggestion: undefined } : stop;
};

/** `wantsLaterMoved` is undefined until the user chooses. */
export const editStop = (
	stops: readonly DraftStop[],
	{ stop, index }: StopAt,
	{ opened, departure, wantsLaterMoved }: { opened: StopAt; departure: string; wantsLaterMoved?: boolean },
): StopEdit => {
	const others = stops.filter(({ id }) => id !== stop.id);
	const { before, after } = timedAround(others, index);
	const [now, was] = [stop, opened.stop].map(({ offsetMin, haltMin }) =>
		offsetMin === null ? NaN : leavesAt({ offsetMin, haltMin }),
	) as [number, number];
	const later = others.slice(index).filter(({ offsetMin }) => offsetMin !== null);
	const offsetMin = stop.offsetMin ?? NaN;
	const isTimeNew = offsetMin !== opened.stop.offsetMin;
	const isNew = others.length === stops.length;

	let slip: StopEdit["slip"];
	if (isTimeNew && index > 0 && offsetMin < (before ? leavesAt(before) : 0)) {
		const left = `${before?.name ?? "the first stop"} at ${clockAt(departure, before ? leavesAt(before) : 0)}`;
		slip = {
			message: `${clockAt(departure, offsetMin)} is before the bus leaves ${left}`,
			couldBeNextDay: true,
		};
	} else if (isNew && after && !after.isProposed && offsetMin > after.offsetMin) {
		const reached = `${after.name} at ${clockAt(departure, after.offsetMin)}`;
		slip = {
			message: `${clockAt(departure, offsetMin)} is after the next stop, ${reached}`,
			couldBeNextDay: false,
		};
	}

	const canShift = !isNew && !slip && index === opened.index && later.length > 0;
	const shiftMin = (canShift && now - was) || 0;
	// Overtaking the next stop only makes sense if the later stops move too, and proposed times follow their start.
	const mustMove =
		now > (after?.offsetMin ?? Infinity) || (index === 0 && later.every(({ isProposed }) => isProposed));
	const movesLater = wantsLaterMoved ?? mustMove;
	const edited = renamed({ ...stop, name: stop.name.trim() }, opened.stop);
	// Until it has another name or place, a first or last stop still follows its city.
	const isStill =
		edited.name === opened.stop.name && edited.lat === opened.stop.lat && index === opened.index;
	const kept = { ...edited, standsFor: isStill ? edited.standsFor : undefined };
	return {
		stops: withUsualKinds(putStop(stops, kept, index, movesLater ? shiftMin : 0)),
		shiftMin,
		laterCount: later.length,
		movesLater,
		slip,
	};
};
