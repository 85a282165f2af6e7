import type { LatLng } from "../geo";

export type TypedPlace = (LatLng & { name?: string }) | { problem: string };

const MAX_LENGTH = 4000;
const NUMBER = String.raw`([+-]?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER},[ +]*${NUMBER}`;

/** Most exact first: a place's own pin comes before the centre of the view. */
const LINK_PATTERNS = [
	// A link keeps the pins of earlier searches, ahead of its own.
	String.raw`^.*!3d${NUMBER}!4d${NUMBER}`,
	// Directions end at their last waypoint.
	String.raw`/dir/(?:[^@]*/)?${PAIR}/?(?:@|data=|\?|$)`,
	String.raw`[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
	String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`,
	String.raw`/(?:place|search)/${PAIR}`,
	String.raw`[?&](?:ll|sll|center)=${PAIR}`,
	String.raw`^geo:${PAIR}`,
	String.raw`/@${PAIR}`,
	String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`,
].map((pattern) => new RegExp(pattern, "i"));

/** Such as 7J4VWJF8+2X, or the short WJF8+2X that a phone's map shows before a town's name. */
export const PLUS_CODE = /\b(?:[2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2,3}\b/i;

const DEGREES =
	/^([+-]?\d{1,3}(?:[.,]\d+)?)(?:°(?:(\d{1,2}(?:\.\d+)?)['′’](?:(\d{1,2}(?:\.\d+)?)(?:["″”]|''))?)?)?([nsew])?$/i;

/** One coordinate in degrees, from "15.3994", "15,3994" or 15°23'58"N. NaN for the rest. */
export const parseDegrees = (typed: string): number => {
	const match = DEGREES.exec(typed.replace(/\s/g, "").replace("−", "-").replace("º", "°"));
	if (!match) return NaN;
	const [, degrees = "", minutes = 0, seconds = 0, side = ""] = match;
	const size = Math.abs(Number(degrees.replace(",", "."))) + Number(minutes) / 60 + Number(seconds) / 3600;
	return degrees.startsWith("-") || /[sw]/i.test(side) ? -size : size;
};

export const isOnEarth = ({ lat, lng }: LatLng): boolean => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

/** Six decimals are about 10 cm. */
export const roundedPlace = ({ lat, lng }: LatLng): LatLng => ({
	lat: Number(lat.toFixed(6)),
	lng: Number(lng.toFixed(6)),
});

const decoded = (link: string): string => {
	try {
		return decodeURIComponent(link);
	} catch {
		return link;
	}
};

const readLink = (link: string): TypedPlace => {
	const text = decoded(link);
	const match = LINK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
	if (!match) {
		return {
			problem: "This link holds no coordinates. Open it, then copy the full address or the coordinates.",
		};
	}
	const name = /\/place\/([^/@]*\p{L}{2}[^/@]*)/u.exec(text)?.[1]?.replace(/\+/g, " ").split(",")[0];
	return { lat: Number(match[1]), lng: Number(match[2]), ...(name && { name }) };
};

const readPair = (text: string): TypedPlace => {
	const bare = text.replace(/[()[\]]/g, "").trim();
	for (const separator of [/[,;]/, /(?<=[ns])\s*/i, /[,;]?\s+/]) {
		const [lat = NaN, lng = NaN, ...rest] = bare.split(separator).map(parseDegrees);
		// "15,39" is one number with a decimal comma more often than it is a place.
		if (!Number.isNaN(lat + lng) && rest.length === 0 && !/^\d+,\d+$/.test(bare)) return { lat, lng };
	}
	return { problem: "Enter coordinates such as 12.9767, 77.5713, or paste a full map link." };
};

/** Coordinates, or a map link that holds them. A link is only read, never opened. */
export const parsePlace = (typed: string): TypedPlace => {
	const text = typed.trim().slice(0, MAX_LENGTH);
	const link = /(?:https?:\/\/|geo:|www\.|maps\.)\S.*/i.exec(text)?.[0];
	const place = link ? readLink(link) : readPair(text);
	if ("problem" in place) return place;
	return isOnEarth(place)
		? { ...place, ...roundedPlace(place) }
		: { problem: "Latitude goes up to 90 and longitude up to 180." };
};

export const formatPlace = ({ lat, lng }: LatLng): string => `${lat}, ${lng}`;
