import { findColumns } from "./headers";
import type { TableRow } from "./rows";

const MAX_LINE = 300;
const NUMBERING = /^(\d{1,3}[.)]\s+|\d{1,3}\t|[-*•]\s+)/;
const COORDINATES = /\d{1,2}\.\d{3,}[,;\s]+\d{2}\.\d{3,}/;
const CLOCK =
	/\b\d{1,2}(([:.]\d\d(:\d\d)?)( ?[ap]\.?m\b\.?| ?hrs\b)?| ?[ap]\.?m\b\.?)( ?\+\d| next day)?(?!\d| ?km)/i;
const PUNCTUATION_AT_ENDS = /^[\s,;|:@–—-]+|[\s,;|:@–—-]+$/g;

const cellsOf = (line: string): TableRow["cells"] => {
	const unnumbered = line.trim().replace(NUMBERING, "");
	const place = COORDINATES.exec(unnumbered)?.[0] ?? "";
	const rest = unnumbered.replace(place, "");
	const time = CLOCK.exec(rest)?.[0] ?? "";
	const name = rest.replace(time, "").replace("()", "").replace(PUNCTUATION_AT_ENDS, "");
	return { name: name.replace(/^"(.*)"$/, "$1").normalize("NFC"), time, place };
};

/** Other cells are left over, or the line names the columns of a table. */
const isOfTable = ({ cells: { name = "" } }: TableRow): boolean =>
	/[\t;|"]|,.*,/.test(name) || [...findColumns(name.split(",")).keys()].some((column) => column !== "name");

/**
 * One stop a line from line `from` on, as in a message: a name, perhaps with a clock time and coordinates.
 * Undefined if the lines hold more than that.
 */
export const readPlainList = (lines: readonly string[], from = 0): TableRow[] | undefined => {
	if (lines.some((line) => line.length > MAX_LINE)) return undefined;
	const rows = lines.map((line, index) => ({ row: index + 1, cells: cellsOf(line) })).slice(from);
	return rows.filter(({ cells }) => cells.name).length < 2 || rows.some(isOfTable) ? undefined : rows;
};
