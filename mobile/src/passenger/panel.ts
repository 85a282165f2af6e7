import { formatClockFrom, formatInstant } from "@bus-console/domain/calendar";
import type { LinkedStop, LinkedTrip } from "@bus-console/domain/contract/tracking-links";
import { describeStop, expectedAt, headlineOf } from "@bus-console/domain/links/wording";
import { formatPhone } from "@bus-console/domain/passengers/phone";

const YOURS = { pickup: "Your pickup", drop: "Your drop", stop: "Your stop" };

/** Strings become text, never markup. */
export const element = (
	tag: string,
	className: string,
	...children: (Node | string | false | null)[]
): HTMLElement => {
	const made = Object.assign(document.createElement(tag), { className });
	made.append(...children.filter((child) => child !== false && child !== null));
	return made;
};

const hint = (text: string): HTMLElement => element("p", "hint", text);

export const summaryOf = (trip: LinkedTrip | undefined): HTMLElement[] => {
	if (!trip)
		return [
			element("h1", "", "This link no longer works"),
			hint("It has expired, was withdrawn or was not copied whole. Ask the bus company for a new one."),
		];
	const { title, detail, isWarning } = headlineOf(trip);
	const yours = trip.stops.filter((stop) => stop.yours);
	const stop = yours.find(({ state }) => state !== "passed") ?? yours.at(-1);
	const heading = [
		hint(`${trip.origin} – ${trip.destination} · ${formatInstant(trip.departAt)}`),
		element("h1", isWarning ? "warning" : "", title),
		hint(detail),
	];
	if (!stop?.yours || trip.phase.endsWith("cancelled")) return heading;
	const words = element("strong", "", describeStop(stop, trip));
	return [...heading, element("div", "yours", hint(YOURS[stop.yours]), words, stop.landmark)];
};

const stopRow = (stop: LinkedStop, trip: LinkedTrip): HTMLElement => {
	const clock = (at: string): string => formatClockFrom(trip.departAt, at);
	const etaAt = expectedAt(stop, trip);
	const time = stop.actualAt ? clock(stop.actualAt) : etaAt && `about ${clock(etaAt)}`;
	const real = stop.state === "skipped" ? "Skipped" : time;
	const due = clock(stop.scheduledAt);
	return element(
		"li",
		stop.state,
		element("div", "", element(stop.yours ? "strong" : "p", "", stop.name), hint(stop.landmark)),
		element("div", "times", real ?? due, real !== null && !real.endsWith(due) && hint(`Timetable ${due}`)),
	);
};

export const detailsOf = (trip: LinkedTrip): HTMLElement[] => {
	const { regNo, companyName, companyPhone: phone, stops } = trip;
	const call =
		phone && Object.assign(element("a", "call", `Call ${formatPhone(phone)}`), { href: `tel:${phone}` });
	return [
		element("div", "bus", element("div", "", element("strong", "", regNo), hint(companyName)), call),
		element("ol", "", ...stops.map((stop) => stopRow(stop, trip))),
		hint("Times are Indian Standard Time."),
	];
};
