import type { LatLng } from "@bus-console/domain/geo";

import type { Tone } from "../theme";
import type { MapLine, MapMarker, MapViewProps } from "./map-props";

const PALETTES = {
	light: {
		sea: "#CFE0F3",
		coast: "#A9C2E0",
		land: "#F4F3EC",
		grid: "#E8E7DE",
		builtUp: "#E7E3D4",
		town: "#566280",
		city: "#222B45",
		paper: "#FFFFFF",
		route: "#7387D7",
		direct: "#7387D7",
		trail: "#1C2C7B",
	},
	dark: {
		sea: "#10162B",
		coast: "#3A4770",
		land: "#252E4A",
		grid: "#2B3554",
		builtUp: "#303B5D",
		town: "#AEB8D0",
		city: "#E4E9F2",
		paper: "#1A2138",
		route: "#6577C4",
		direct: "#7387D7",
		trail: "#D2DBF8",
	},
};
export type MapPalette = typeof PALETTES.light & { isDark: boolean };

const LIGHT: MapPalette = { ...PALETTES.light, isDark: false };
const DARK: MapPalette = { ...PALETTES.dark, isDark: true };

export const mapPalette = (isDark: boolean): MapPalette => (isDark ? DARK : LIGHT);

/** Markers have a white rim, so one set of fills reads on both palettes. */
export const MARKER_FILLS: Record<Tone, string> = {
	basic: "#76829F",
	primary: "#495CAF",
	success: "#197519",
	warning: "#B37A00",
	danger: "#C93359",
};

export const LINE_LOOKS: Record<MapLine["kind"], { width: number; dashes?: number[] }> = {
	route: { width: 6 },
	direct: { width: 3, dashes: [6, 8] },
	trail: { width: 3.5 },
};

/** The corners of India, for a map with nothing on it. */
export const HOME_VIEW: LatLng[] = [
	{ lat: 8, lng: 70 },
	{ lat: 32, lng: 90 },
];

export const FIT_PADDING = 48;

const KIND_RANKS = { event: -5, stop: 0, bus: 5, pin: 20 };
const TONE_RANKS = { basic: 0, primary: 1, success: 2, warning: 3, danger: 4 };

/** A higher rank is drawn on top, and keeps its name where names would overlap. */
export const rankOf = ({ kind, tone = "primary", isSelected }: MapMarker): number =>
	KIND_RANKS[kind] + TONE_RANKS[tone] + (isSelected ? 10 : 0);

export const pointsToFit = ({ markers, lines = [], fitTo }: MapViewProps): readonly LatLng[] =>
	fitTo?.length ? fitTo : [...markers, ...lines.flatMap((line) => line.points)];

export interface MarkerSymbol {
	name: "alert" | "arrow-up" | "bus";
	degrees: number;
}

/** What is drawn inside a bus's dot, so that trouble is not told by colour alone. */
export const symbolOf = ({ kind, tone, heading }: MapMarker): MarkerSymbol | null => {
	if (kind !== "bus") return null;
	if (tone === "danger" || tone === "warning") return { name: "alert", degrees: 0 };
	return heading == null
		? { name: "bus", degrees: 0 }
		: { name: "arrow-up", degrees: Math.round(heading / 15) * 15 };
};
