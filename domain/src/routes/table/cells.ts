import type { Column } from "../../contract/stops";
import { foldName } from "../../words";
import type { StopKind } from "../stops";

export interface TableRow {
	/** Its row in the spreadsheet, from 1. */
	row: number;
	cells: Partial<Record<Column, string>>;
}

/** What timetables put where there is nothing to say. */
const NO_VALUE = /^([-–—]+|n\/?a|#n\/a|nil|null|none|nan|source|destination|starts?|ends?)$/i;
const TEXT_COLUMNS: Column[] = ["name", "landmark", "route", "routeName"];
/** The ten digits of each Indian script begin at the same place in its block. */
const INDIAN_DIGIT = /(?=\p{Nd})[\u0966-\u0d6f]/gu;

/** Most cells need nothing, and a table may have 100,000 of them. */
const PLAIN_NUMBER = /^[\d.:]*$/;
const PLAIN_WORDS = /^\w[!-~]*( [!-~]+)*$/;

export const cleaned = (column: Column, cell = ""): string => {
	const isText = TEXT_COLUMNS.includes(column);
	if ((isText ? PLAIN_WORDS : PLAIN_NUMBER).test(cell)) return cell;
	const text = cell
		.replace(/[\u200b\ufeff]/g, "")
		.replace(/\s+/g, " ")
		.trim()
		// An export's apostrophe, which keeps text from running as a formula.
		.replace(/^'(?=[=+\-@])/, "")
		.normalize("NFC");
	if (isText) return text;
	return text.replace(NO_VALUE, "").replace(INDIAN_DIGIT, (digit) => String((digit.charCodeAt(0) % 16) - 6));
};

export const readKind = (typed: string): StopKind | undefined => {
	const word = foldName(typed);
	const isPickup = /pick|(?<!de)board|^b?p$/.test(word);
	const isDrop = /drop|alight|deboard|^dp?$/.test(word);
	if (/^(both|pd)/.test(word) || (isPickup && isDrop)) return "both";
	if (isPickup) return "pickup";
	return isDrop ? "drop" : undefined;
};
