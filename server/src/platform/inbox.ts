import { randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";

import { SECOND } from "@bus-console/domain/calendar";

import { StartError } from "./start-error";

// A command talks to the server that holds the embedded database through files in DATA_DIR.
// That works on every system, opens no port, and admits only those who could change the data anyway.

const LOOK_EVERY_MS = 250;
const PATIENCE_MS = 30 * SECOND;

interface Reply {
	text: string;
	isRefusal: boolean;
}

const inboxOf = (dataDir: string): string => join(dataDir, "inbox");

/** The other side never sees half a file. */
const leave = async (file: string, text: string): Promise<void> => {
	await writeFile(`${file}.draft`, text);
	await rename(`${file}.draft`, file);
};

const take = async (file: string): Promise<string | undefined> => {
	const text = await readFile(file, "utf8").catch(() => undefined);
	if (text !== undefined) await rm(file, { force: true });
	return text;
};

interface Answerer {
	/** Refuses by throwing a `StartError`. */
	answer(request: string): Promise<string>;
	onError(error: unknown): void;
}

export const answerInbox = async (
	dataDir: string,
	until: AbortSignal,
	{ answer, onError }: Answerer,
): Promise<void> => {
	const inbox = inboxOf(dataDir);
	await mkdir(inbox, { recursive: true, mode: 0o700 }).catch(onError);
	const replyTo = (request: string): Promise<Reply> =>
		answer(request).then(
			(text) => ({ text, isRefusal: false }),
			(error) => {
				if (error instanceof StartError) return { text: error.message, isRefusal: true };
				onError(error);
				return { text: "The server could not do this. Its log has the cause.", isRefusal: true };
			},
		);
	const answerAll = async (): Promise<void> => {
		for (const name of await readdir(inbox).catch(() => [])) {
			const request = name.endsWith(".request") ? await take(join(inbox, name)) : undefined;
			if (request !== undefined)
				await leave(join(inbox, `${name}.reply`), JSON.stringify(await replyTo(request)));
		}
	};
	while (!until.aborted) await Promise.all([answerAll().catch(onError), setTimeout(LOOK_EVERY_MS)]);
};

export const askServer = async (dataDir: string, request: string): Promise<string> => {
	const file = join(inboxOf(dataDir), `${randomUUID()}.request`);
	const unanswered = new StartError(`The Bus Console that is using ${dataDir} did not answer. Try again.`);
	await leave(file, request).catch((error: NodeJS.ErrnoException) => {
		throw error.code === "ENOENT" ? unanswered : error;
	});
	for (let waited = 0; waited < PATIENCE_MS; waited += LOOK_EVERY_MS) {
		await setTimeout(LOOK_EVERY_MS);
		const reply = await take(`${file}.reply`);
		if (reply === undefined) continue;
		const { text, isRefusal } = JSON.parse(reply) as Reply;
		if (isRefusal) throw new StartError(text);
		return text;
	}
	await rm(file, { force: true });
	throw unanswered;
};
