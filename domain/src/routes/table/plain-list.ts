import { PLUS_CODE } from "../typed-place";
import type { TableRow } from "./cells";
import { findColumns, kindHeadedBy } from "./headers";

const MAX_LINE = 600;
const MOST_TITLES = 3;
const NUMBERING = /^(\d{1,3}[.)]\s+|\d{1,3}\t|[-•]\s+)/;
/** A chat message's stars for bold, and its pictures and keycap numbers for bullets. */
const ORNAMENT = /\d\uFE0F?\u20E3|\*|\p{Extended_Pictographic}|\p{Emoji_Modifier}|\uFE0F/gu;
const PHONE = /\d{5}[ -]?\d{5}/;
const FOUR_FIGURE_CLOCK = /(?<![\d.])\b([01]\d|2[0-3])([0-5]\d)(?: ?hrs)?\b(?!\.\d)/i;
const COORDINATES = /\d{1,2}\.\d{3,}[,;\s]+\d{2}\.\d{3,}/;
const PLACE_AT_END = new RegExp(`(https?://|${PLUS_CODE.source}).*`, "i");
const CLOCK =
	/\b\d{1,2}(([:.]\d\d(:\d\d)?)( ?[ap]\.?m\b\.?| ?hrs\b)?| ?[ap]\.?m\b\.?)( ?\+\d| next day)?(?!\d| ?km)/i;
const PUNCTUATION_AT_ENDS = /^[\s,;|:@–—-]+|[\s,;|:@–—-]+$/g;

const isBlank = (row?: TableRow): boolean => row !== undefined && !Object.values(row.cells).some(Boolean);
const hasFacts = ({ cells }: TableRow): boolean => Boolean(cells.time || cells.place);

const tidied = (text: string): string =>
	text
		.replace("()", "")
		.replace(PUNCTUATION_AT_ENDS, "")
		.replace(/^"(.*)"$/, "$1")
		.normalize("NFC");

/** One "1045" may be a metro pillar, but four figures on most lines of a list without times are its times. */
const withColons = (lines: readonly string[]): readonly string[] => {
	const filled = lines.filter((line) => line.trim());
	const isUsual = filled.filter((line) => FOUR_FIGURE_CLOCK.test(line)).length > filled.length / 2;
	return isUsual && !filled.some((line) => CLOCK.test(line))
		? lines.map((line) => line.replace(FOUR_FIGURE_CLOCK, "$1:$2"))
		: lines;
};

const cellsOf = (line: string): TableRow["cells"] => {
	const unnumbered = line.trim().replace(NUMBERING, "");
	const place =
		COORDINATES.exec(unnumbered)?.[0] ?? PLACE_AT_END.exec(unnumbered.replace(CLOCK, ""))?.[0].trim() ?? "";
	const rest = unnumbered.replace(place, "");
	const time = CLOCK.exec(rest)?.[0] ?? "";
	const [name, landmark] = time
		? rest.replace(`(${time})`, time).replace(time, "\n").split("\n").map(tidied)
		: [];
	const hasLandmark = name && landmark && /^\p{L}/u.test(landmark) && !CLOCK.test(landmark);
	return hasLandmark
		? { name, time, place, landmark }
		: { name: tidied(rest.replace(time, "")), time, place };
};

/** A list copied from a web page gives each stop two or three lines: its time, its name and perhaps a landmark. */
const withLinesJoined = (rows: TableRow[]): TableRow[] => {
	const filled = rows.filter((row) => !isBlank(row) && !kindHeadedBy(row.cells.name));
	const timesAt = filled.flatMap(({ cells }, at) => (cells.time && !cells.name ? at : []));
	const [first = 0, second = 0] = timesAt;
	const size = second - first;
	const start = filled.length - size * timesAt.length;
	const isRegular = timesAt.every((at, index) => at === first + index * size);
	if (size < 2 || size > 3 || !isRegular || start < 0 || start > first) return rows;

	const joined = timesAt.map((at, index): TableRow => {
		const lines = filled.slice(start + index * size, start + (index + 1) * size);
		const [named, landmark] = lines.filter((line) => line !== filled[at]) as [TableRow, TableRow?];
		return {
			...named,
			cells: { ...named.cells, time: filled[at]!.cells.time, landmark: landmark?.cells.name },
		};
	});
	const used = new Set(filled.slice(start));
	return [...rows.filter((row) => !used.has(row)), ...joined].sort((a, b) => a.row - b.row);
};

const TITLE = /\S (to|[-–→]|->) \S|\b(time ?table|timings|schedule|boarding points|service|route no)\b|:$/i;

/** The lines above the stops. A bare name there may be a stop whose time was forgotten, so it needs another sign. */
const countTitles = (rows: readonly TableRow[]): number => {
	const first = rows.findIndex((row) => !isBlank(row));
	const [title, rest] = [rows[first], rows.slice(first + 1)];
	if (!title || hasFacts(title) || kindHeadedBy(title.cells.name)) return 0;
	const stops = rest.filter((row) => !isBlank(row));
	const isSetApart = isBlank(rest[0]) && !isBlank(rest[rest.indexOf(stops[0]!) + 1]);
	const name = title.cells.name ?? "";
	const readsAsTitle = stops.some(hasFacts) ? TITLE.test(name) : TITLE.test(name.replace(/ [-–] /, " "));
	const isLongAndAlone = name.split(" ").length > 3 && stops.every(hasFacts);
	const below = stops[0] && !hasFacts(stops[0]) ? (stops[0].cells.name ?? "") : "";
	const isAboveTitle = kindHeadedBy(below) || (stops.some(hasFacts) && TITLE.test(below));
	const isTitle = stops.length >= 2 && (isSetApart || readsAsTitle || isLongAndAlone || isAboveTitle);
	return isTitle ? first + 1 : 0;
};

/** Other cells are left over, or the line names the columns of a table. */
const isOfTable = ({ cells: { name = "" } }: TableRow): boolean =>
	/[\t;|"]|,.*,/.test(name) || [...findColumns(name.split(",")).keys()].some((column) => column !== "name");

/** "Madiwala, 8:30 PM, Police station" has a cell on each side of its time, so it is a row of a table. */
const hasCellsAroundTime = (line: string): boolean => {
	const at = line.split(/[,\t;|]/).findIndex((cell) => CLOCK.exec(cell)?.[0] === cell.trim());
	return (
		at > 0 &&
		/\p{L}/u.test(
			line
				.split(/[,\t;|]/)
				.slice(at + 1)
				.join(""),
		) &&
		!PLACE_AT_END.test(line)
	);
};

/**
 * One stop a line from line `from` on, as in a message: a name, perhaps with a clock time, a landmark and coordinates.
 * Undefined if the lines hold more than that.
 */
export const readPlainList = (lines: readonly string[], from?: number): TableRow[] | undefined => {
	if (lines.some((line) => line.length > MAX_LINE || hasCellsAroundTime(line))) return undefined;
	const read = withColons(lines.map((line) => line.replace(ORNAMENT, "")))
		.map((line, index) => ({ row: index + 1, cells: cellsOf(line) }))
		.slice(from);
	const isTimetable = read.some((row) => row.cells.name && hasFacts(row));
	const isContact = (row: TableRow): boolean =>
		isTimetable && !hasFacts(row) && PHONE.test(row.cells.name ?? "");
	let rows = withLinesJoined(read.filter((row) => !isContact(row)));
	for (let pass = 0; from === undefined && pass < MOST_TITLES; pass++) rows = rows.slice(countTitles(rows));
	return rows.filter(({ cells }) => cells.name).length < 2 || rows.some(isOfTable) ? undefined : rows;
};
