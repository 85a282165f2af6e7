import { type Day, formatDay, WEEKDAY_NAMES } from "../calendar";
import type { OfferDetail, OfferStatus, OfferType, StandingView, SwitchCause } from "../contract/offers";
import type { Segment } from "../contract/pricing";
import { formatPaise, formatRupees, type Paise } from "../money";
import { countOf } from "../words";
import { discountedFare } from "./price";
import { seatsAtStart, seatsAtStop } from "./switches";
import type { Discount, NamedTerms, Terms } from "./terms";

export const OFFER_TYPE_LABELS: Record<OfferType, string> = {
	flat: "Flat",
	percent: "Percent",
	last_minute: "Last Minute",
	advance_booking: "Advance Booking",
};

export const OFFER_STATUS_LABELS: Record<OfferStatus, string> = {
	active: "Active",
	paused_auto: "Auto-paused",
	paused: "Paused",
	draft: "Draft",
	expired: "Expired",
};

export const SEGMENT_LABELS: Record<Segment, string> = {
	all: "Anyone",
	senior: "Senior",
	student: "Student",
	women: "Women",
	returning: "Returning",
};

export const SWITCH_CAUSE_LABELS: Record<SwitchCause, string> = {
	booking: "After a booking",
	cancellation: "After a cancellation",
	bus_change: "After a change of bus",
	time_change: "After a change of time",
	trip_created: "When the trip was scheduled",
	clock: "When the window opened",
	offer_saved: "When the offer was saved",
	by_hand: "By hand",
};

const AUDIENCES: Record<Segment, string> = {
	all: "Every passenger gets",
	senior: "Senior citizens get",
	student: "Students get",
	women: "Women get",
	returning: "Returning passengers get",
};

const listed = (names: string[]): string =>
	names.length > 1 ? `${names.slice(0, -1).join(", ")} and ${names.at(-1)}` : names.join("");

/** "15% off, up to ₹200" */
export const describeDiscount = (discount: Discount): string =>
	discount.kind === "flat"
		? `${formatPaise(discount.amount)} off`
		: `${discount.percent}% off${discount.cap === null ? "" : `, up to ${formatPaise(discount.cap)}`}`;

/** The offer's line in a price. On a shorter ride a flat amount or a cap shrinks, so it says what is taken off. */
export const describeOfferStep = (
	{ name, discount }: Pick<NamedTerms, "name" | "discount">,
	{ fare, wholeWay }: { fare: Paise; wholeWay: Paise },
): string => {
	const takenOff = fare - discountedFare(discount, fare, wholeWay);
	const isScaled = takenOff !== fare - discountedFare(discount, fare);
	return `${name}: ${describeDiscount(discount)}${isScaled ? ` the whole way, ${formatPaise(takenOff)} for this ride` : ""}`;
};

const describeSeason = (from: Day, to: Day): string => {
	const last = formatDay(to, "d MMM yyyy");
	if (from === to) return `on ${last}`;
	return `from ${formatDay(from, from.slice(0, 4) === to.slice(0, 4) ? "d MMM" : "d MMM yyyy")} to ${last}`;
};

export const describeHours = (hours: number): string =>
	hours >= 48 && hours % 24 === 0 ? countOf(hours / 24, "day") : countOf(hours, "hour");

const describeRoutes = (routeIds: string[], labelOf: (routeId: string) => string | undefined): string => {
	if (routeIds.length === 0) return "every route";
	const labels = routeIds.flatMap((id) => labelOf(id) ?? []);
	return routeIds.length <= 2 && labels.length === routeIds.length
		? listed(labels)
		: countOf(routeIds.length, "route");
};

const describeDays = ({ validFrom, validTo, weekdays, blackoutDates, skipFestivalDays }: Terms): string => {
	const mondayFirst = [...weekdays].sort((a, b) => (a || 7) - (b || 7));
	const onDays =
		weekdays.length % 7 === 0 ? "" : `on ${listed(mondayFirst.map((day) => `${WEEKDAY_NAMES[day]}s`))} `;
	const skipped = blackoutDates.filter((day) => validFrom <= day && day <= validTo);
	const except = listed([
		...(skipped.length > 2
			? [countOf(skipped.length, "date")]
			: skipped.map((day) => formatDay(day, "d MMM"))),
		...(skipFestivalDays ? ["festival days"] : []),
	]);
	return `${onDays}${describeSeason(validFrom, validTo)}${except && ` except ${except}`}`;
};

const describeControl = ({ type, windowHours, startOccPct, stopOccPct }: Terms): string => {
	if (windowHours === null) return "";
	const hours = describeHours(windowHours);
	if (type === "last_minute")
		return `, within ${hours} of departure, on a bus that is ${startOccPct}% sold or less, until it reaches ${stopOccPct}%`;
	const again = startOccPct === null ? "" : `, and again if it falls to ${startOccPct}%`;
	return `, when booking more than ${hours} ahead, until the bus is ${stopOccPct}% sold${again}`;
};

/** What an offer will do, in one sentence. */
export const describeOffer = (
	terms: Terms,
	routeLabelOf: (routeId: string) => string | undefined,
): string => {
	const discount = describeDiscount(terms.discount).replace(/, (up to .*)/, " ($1 a seat)");
	const routes = describeRoutes(terms.routeIds, routeLabelOf);
	return `${AUDIENCES[terms.segment]} ${discount} on ${routes}, for travel ${describeDays(terms)}${describeControl(terms)}.`;
};

/** What an offer's archived routes mean for it, if it has any. */
export const describeArchivedRoutes = (
	routeIds: string[],
	archivedRoutes: OfferDetail["archivedRoutes"],
): string | undefined => {
	const labels = archivedRoutes.filter(({ id }) => routeIds.includes(id)).map(({ label }) => label);
	if (labels.length === 0) return undefined;
	const archived = labels.length > 2 ? `${labels.length} of its routes` : listed(labels);
	const covered =
		labels.length === routeIds.length
			? "nothing. Choose another route, or archive the offer"
			: "only its other routes";
	return `${archived} ${labels.length === 1 ? "is" : "are"} archived, so this offer covers ${covered}.`;
};

/** Why passengers get another offer instead, if they do. */
export const describeRival = ({
	beatenBy,
	offerFare,
}: Pick<StandingView, "beatenBy" | "offerFare">): string | undefined => {
	if (!beatenBy) return undefined;
	return beatenBy.fare < offerFare
		? `Beaten by ${beatenBy.name}, at ${formatRupees(beatenBy.fare)}`
		: `${beatenBy.name} gives the same fare, and applies because it is older`;
};

/** The size of bus that thresholds are restated in until a coming trip gives a real one. */
export const COMMON_SEATS = 40;

/** The thresholds in seats, for one size of bus. */
export const describeThresholds = (
	{ type, startOccPct, stopOccPct }: Pick<Terms, "type" | "startOccPct"> & { stopOccPct: number },
	seats: number,
): string => {
	const stop = `stops at ${countOf(seatsAtStop(stopOccPct, seats), "seat")} sold`;
	const opening = `On a ${seats}-seat bus it`;
	if (startOccPct === null) return `${opening} ${stop}, and stays off.`;
	const start = `${countOf(seatsAtStart(startOccPct, seats), "seat")} sold or fewer`;
	return type === "last_minute"
		? `${opening} starts at ${start}, and ${stop}.`
		: `${opening} ${stop}, and comes back at ${start}.`;
};
