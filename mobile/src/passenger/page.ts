// The passenger's page. It is built apart from the app, without React, to stay small.
import "./page.css";

import { formatClock, SECOND } from "@bus-console/domain/calendar";
import type { LinkedTrip, LinkMap } from "@bus-console/domain/contract/tracking-links";

import { detailsOf, element, summaryOf } from "./panel";

const REFRESH_EVERY = 30 * SECOND;
const GIVE_UP_AFTER = 20 * SECOND;
const API = `/api/track/${location.pathname.split("/")[2]}`;

/** Undefined for a link that is gone. Any other failure throws. */
const read = async <Reply>(url: string): Promise<Reply | undefined> => {
	const wait = new AbortController();
	setTimeout(() => wait.abort(), GIVE_UP_AFTER);
	const response = await fetch(url, { signal: wait.signal });
	const body = await response.json();
	if (body.code === "not_found") return undefined;
	if (!response.ok) throw new Error(body.message);
	return body;
};

/** What has not changed is left alone, so that a screen reader does not repeat it. */
const fill = (id: string, ...content: (Node | string)[]): void => {
	const [part, next] = [document.getElementById(id)!, element("div", "", ...content)];
	if (part.innerHTML !== next.innerHTML) part.replaceChildren(...next.childNodes);
};

const mapArea = document.querySelector<HTMLElement>(".map-root")!;
let drawing: Promise<((trip: LinkedTrip) => void) | undefined> | undefined;
let shown: LinkedTrip | undefined;

/** The words do not wait for the map, and a map that fails is tried again at the next refresh. */
const drawMap = async (trip: LinkedTrip): Promise<void> => {
	drawing ??= Promise.all([import("./map"), read<LinkMap>(`${API}/map`)]).then(
		([{ openMap }, ground]) => ground && openMap(mapArea, ground, trip),
		() => (drawing = undefined),
	);
	(await drawing)?.(trip);
};

const show = (trip: LinkedTrip | undefined): void => {
	mapArea.hidden = trip?.phase !== "live" && trip?.phase !== "too_early";
	fill("summary", ...summaryOf(trip));
	fill("details", ...(trip ? detailsOf(trip) : []));
	if (trip && !mapArea.hidden) void drawMap(trip);
};

const refresh = async (): Promise<void> => {
	if (document.hidden) return;
	try {
		shown = await read<LinkedTrip>(API);
		fill("notice");
		show(shown);
		if (!shown) clearInterval(timer);
	} catch {
		const age = shown ? ` This is how things stood at ${formatClock(shown.now)}.` : "";
		fill("notice", `Cannot reach the bus company's server, and will keep trying.${age}`);
	}
};

const timer = setInterval(refresh, REFRESH_EVERY);
document.addEventListener("visibilitychange", refresh);
window.addEventListener("online", refresh);
void refresh();
