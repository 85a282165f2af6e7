import { htmlEscape } from "escape-goat";

/** A part of a printed page. Every string in it is text, whatever it holds. */
export type Block =
	| { heading: string }
	| { text: string }
	| { facts: [label: string, value: string][] }
	| { columns: { label: string; width?: string; isNumeric?: boolean }[]; rows: string[][] };

const STYLE = `@page { size: A4; margin: 14mm }
body { font: 11pt/1.35 "Open Sans", "Noto Sans", system-ui, sans-serif; color: #000; margin: 0 }
h1 { font-size: 16pt; margin: 0 0 2mm }
h2 { font-size: 12pt; margin: 6mm 0 1.5mm; break-after: avoid }
p { margin: 1.5mm 0 }
table { width: 100%; border-collapse: collapse; table-layout: fixed; margin: 2mm 0 }
tr { break-inside: avoid }
th, td { box-sizing: border-box; padding: 1.5mm 2mm; border-bottom: 0.2mm solid #999; text-align: left; vertical-align: top; overflow-wrap: anywhere }
thead th { font-size: 9pt; border-bottom-color: #000 }
tbody th { width: 40mm; font-weight: normal }
.figure { text-align: right }`;

const element = (name: string, text: string, attributes = ""): string =>
	`<${name}${attributes}>${htmlEscape(text)}</${name}>`;
const row = (cells: string[]): string => `<tr>${cells.join("")}</tr>`;

const htmlOf = (block: Block): string => {
	if ("heading" in block) return element("h2", block.heading);
	if ("text" in block) return element("p", block.text);
	if ("facts" in block)
		return `<table>${block.facts.map(([label, value]) => row([element("th", label), element("td", value)])).join("")}</table>`;
	const classOf = (index: number): string => (block.columns[index]?.isNumeric ? ' class="figure"' : "");
	const head = block.columns.map(({ label, width = "auto" }, index) =>
		element("th", label, `${classOf(index)} style="width:${width}"`),
	);
	const body = block.rows.map((cells) =>
		row(cells.map((cell, index) => element("td", cell, classOf(index)))),
	);
	return `<table><thead>${row(head)}</thead><tbody>${body.join("")}</tbody></table>`;
};

/** An A4 page. */
export const printedPage = (title: string, blocks: Block[]): string =>
	`<!doctype html><html lang="en"><meta charset="utf-8">${element("title", title)}<style>${STYLE}</style>${element("h1", title)}${blocks.map(htmlOf).join("")}</html>`;
