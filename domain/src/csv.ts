import Papa from "papaparse";

export type CsvCell = string | number | null | undefined;

// Without this mark Excel reads the file in the machine's code page, which garbles ₹ and Indian scripts.
const BYTE_ORDER_MARK = "\uFEFF";
// Papa's own pattern misses a formula that spans lines or follows spaces.
const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/;

/** A file for spreadsheets; the first row is the header. Text that would run as a formula gets a leading apostrophe. */
export const toCsv = (rows: readonly (readonly CsvCell[])[]): string =>
	`${BYTE_ORDER_MARK}${Papa.unparse(rows as CsvCell[][], { escapeFormulae: FORMULA_START })}\r\n`;
