import { PLUS_CODE } from "../typed-place";
import type { TableRow } from "./cells";
import { findColumns, kindHeadedBy } from "./headers";

const MAX_LINE = 600;
const MOST_TITLES = 3;
const NUMBERING = /^(\d{1,3}[.)]\s+|\d{1,3}\t|[-*•]\s+)/;
const COORDINATES = /\d{1,2}\.\d{3,}[,;\s]+\d{2}\.\d{3,}/;
const PLACE_AT_END = new RegExp(`(https?://|${PLUS_CODE.source}).*`, "i");
const CLOCK =
	/\b\d{1,2}(([:.]\d\d(:\d\d)?)( ?[ap]\.?m\b\.?| ?hrs\b)?| ?[ap]\.?m\b\.?)( ?\+\d| next day)?(?!\d| ?km)/i;
const PUNCTUATION_AT_ENDS = /^[\s,;|:@–—-]+|[\s,;|:@–—-]+$/g;

const cellsOf = (line: string): TableRow["cells"] => {
	const unnumbered = line.trim().replace(NUMBERING, "");
	const place =
		COORDINATES.exec(unnumbered)?.[0] ?? PLACE_AT_END.exec(unnumbered.replace(CLOCK, ""))?.[0].trim() ?? "";
	const rest = unnumbered.replace(place, "");
	const time = CLOCK.exec(rest)?.[0] ?? "";
	const name = rest.replace(time, "").replace("()", "").replace(PUNCTUATION_AT_ENDS, "");
	return { name: name.replace(/^"(.*)"$/, "$1").normalize("NFC"), time, place };
};

const TITLE = /\S (to|[-–→]|->) \S|\b(time ?table|timings|schedule|boarding points|service|route no)\b|:$/i;

/** The lines above the stops. A bare name there may be a stop whose time was forgotten, so it needs another sign. */
const countTitles = (rows: readonly TableRow[]): number => {
	const isBlank = (row?: TableRow): boolean => row !== undefined && !Object.values(row.cells).some(Boolean);
	const hasFacts = ({ cells }: TableRow): boolean => Boolean(cells.time || cells.place);
	const first = rows.findIndex((row) => !isBlank(row));
	const [title, rest] = [rows[first], rows.slice(first + 1)];
	if (!title || hasFacts(title) || kindHeadedBy(title.cells.name)) return 0;
	const stops = rest.filter((row) => !isBlank(row));
	const isSetApart = isBlank(rest[0]) && !isBlank(rest[rest.indexOf(stops[0]!) + 1]);
	const name = title.cells.name ?? "";
	const readsAsTitle = stops.some(hasFacts) ? TITLE.test(name) : TITLE.test(name.replace(/ [-–] /, " "));
	const isLongAndAlone = name.split(" ").length > 3 && stops.every(hasFacts);
	const isTitle =
		stops.length >= 2 && (isSetApart || readsAsTitle || isLongAndAlone || kindHeadedBy(stops[0]?.cells.name));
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
 * One stop a line from line `from` on, as in a message: a name, perhaps with a clock time and coordinates.
 * Undefined if the lines hold more than that.
 */
export const readPlainList = (lines: readonly string[], from?: number): TableRow[] | undefined => {
	if (lines.some((line) => line.length > MAX_LINE || hasCellsAroundTime(line))) return undefined;
	let rows = lines.map((line, index) => ({ row: index + 1, cells: cellsOf(line) })).slice(from);
	for (let pass = 0; from === undefined && pass < MOST_TITLES; pass++) rows = rows.slice(countTitles(rows));
	return rows.filter(({ cells }) => cells.name).length < 2 || rows.some(isOfTable) ? undefined : rows;
};
