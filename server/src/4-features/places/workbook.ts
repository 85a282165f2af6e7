import { once } from "node:events";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";

import { SECOND } from "@bus-console/domain/calendar";
import { MAX_TABLE_BYTES } from "@bus-console/domain/contract/stops";
import { type SheetCell, sheetText } from "@bus-console/domain/routes/table/sheet";
import { Mutex } from "async-mutex";
import { unzipSync } from "fflate";

import { invalid } from "../../platform/errors";

const MOST_UNPACKED_BYTES = 20 * MAX_TABLE_BYTES;
const MOST_CELLS = 500_000;
const HEAP_MB = 192;
const TIMEOUT = 10 * SECOND;
const TOO_LARGE = "This workbook is too large. Copy the stops into a new one, or paste their cells.";
const NOT_A_WORKBOOK = "This file cannot be opened. Save it as .xlsx without a password, or paste its cells.";

// One stray cell far from the rest makes the reader fill every cell between, so it runs where that can only end itself.
const READER = `
	const { parentPort, workerData: { library, file } } = require("node:worker_threads");
	const read = require(library);
	(read.default ?? read)(file).then((sheets) => {
		const cells = sheets.reduce((sum, { data }) => sum + data.length * (data[0]?.length ?? 0), 0);
		parentPort.postMessage(cells > ${MOST_CELLS} ? null : sheets);
	});`;

const oneAtATime = new Mutex();

const readSheets = async (file: Uint8Array): Promise<{ sheet: string; data: SheetCell[][] }[] | null> => {
	let bytes = 0;
	unzipSync(file, { filter: ({ originalSize }) => ((bytes += originalSize), false) });
	if (bytes > MOST_UNPACKED_BYTES) return null;
	const library = createRequire(import.meta.url).resolve("read-excel-file/universal");
	const worker = new Worker(READER, {
		eval: true,
		execArgv: [],
		workerData: { library, file },
		resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
	});
	try {
		return (await once(worker, "message", { signal: AbortSignal.timeout(TIMEOUT) }))[0];
	} finally {
		await worker.terminate();
	}
};

/** Each sheet that holds anything, as CSV. */
export const readWorkbook = async (base64: string): Promise<{ name: string; text: string }[]> => {
	const sheets = await oneAtATime
		.runExclusive(() => readSheets(new Uint8Array(Buffer.from(base64, "base64"))))
		.catch(({ code }: { code?: unknown }) => {
			throw invalid({
				file: code === "ERR_WORKER_OUT_OF_MEMORY" || code === "ABORT_ERR" ? TOO_LARGE : NOT_A_WORKBOOK,
			});
		});
	if (!sheets) throw invalid({ file: TOO_LARGE });
	return sheets
		.filter(({ data }) => data.length > 0)
		.map(({ sheet, data }) => ({ name: sheet, text: sheetText(data) }));
};
