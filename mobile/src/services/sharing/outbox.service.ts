import { DAY, type Instant } from "@bus-console/domain/calendar";
import type { ProblemReport, StartOrEnd } from "@bus-console/domain/sharing/shift";
import type { Fix } from "@bus-console/domain/tracking/fix";

import { durableStorage } from "./durable-storage.service";

/** About 10 KB stored and 25 KB sent, which a weak connection carries within the time limit of a call. */
const FIXES_PER_ITEM = 250;
const KEPT_FOR_OTHERS = 30 * DAY;
const PREFIX = "outbox:";
const NUMBER_LENGTH = 9;

type Row = [at: Instant, lat: number, lng: number, speedKmh: number | null];

/** One key of storage, and one call of the API. */
export type OutboxItem = StartOrEnd | ProblemReport | { kind: "positions"; tripId: string; rows: Row[] };

export interface Stored {
	key: string;
	item: OutboxItem;
}

const toRow = ({ at, lat, lng, speedKmh }: Fix): Row => [at, lat, lng, speedKmh];

export const fixesOf = (rows: Row[]): Fix[] =>
	rows.map(([at, lat, lng, speedKmh]) => ({ at, lat, lng, speedKmh }));

const readAt = async (key: string | undefined): Promise<Stored | undefined> => {
	const item = key && (await durableStorage.read<OutboxItem>(key));
	return key && item ? { key, item } : undefined;
};

const readEach = async (keys: string[]): Promise<Stored[]> =>
	(await Promise.all(keys.map(readAt))).filter((stored) => stored !== undefined);

export interface Outbox {
	all(): Promise<OutboxItem[]>;
	startsAndEnds(): Promise<StartOrEnd[]>;
	first(): Promise<Stored | undefined>;
	add(action: StartOrEnd | ProblemReport): Promise<void>;
	addFixes(tripId: string, fixes: Fix[]): Promise<void>;
	/** Takes out what was sent, and leaves whatever has joined its item since. */
	removeSent(sent: Stored): Promise<void>;
}

/** One driver's Starts, Ends, reports and positions, oldest first. Storage is the only copy, so a restart loses nothing. */
export const outboxOf = (memberId: string): Outbox => {
	const prefix = `${PREFIX}${memberId}:`;
	const keys = (): Promise<string[]> => durableStorage.keys(prefix);
	const append = async (item: OutboxItem): Promise<void> => {
		const number = Number((await keys()).at(-1)?.slice(prefix.length) ?? 0) + 1;
		await durableStorage.write(prefix + String(number).padStart(NUMBER_LENGTH, "0"), item);
	};

	const all = async (): Promise<OutboxItem[]> => (await readEach(await keys())).map(({ item }) => item);

	return {
		all,
		startsAndEnds: async () =>
			(await all()).filter((item) => item.kind !== "positions" && item.kind !== "report"),
		first: async () => readAt((await keys())[0]),
		add: append,

		addFixes: async (tripId, fixes) => {
			const rows = fixes.map(toRow);
			const last = await readAt((await keys()).at(-1));
			if (last?.item.kind === "positions" && last.item.tripId === tripId) {
				const fitting = rows.splice(0, FIXES_PER_ITEM - last.item.rows.length);
				await durableStorage.write(last.key, { ...last.item, rows: [...last.item.rows, ...fitting] });
			}
			while (rows.length > 0)
				await append({ kind: "positions", tripId, rows: rows.splice(0, FIXES_PER_ITEM) });
		},

		// By contents, not by count: another browser tab may have sent the item and begun a new one here.
		removeSent: async ({ key, item: sent }) => {
			const stored = (await readAt(key))?.item;
			if (stored?.kind !== sent.kind || stored.tripId !== sent.tripId) return;
			const sentTimes = new Set(sent.kind === "positions" ? sent.rows.map(([at]) => at) : []);
			const rows = stored.kind === "positions" ? stored.rows.filter(([at]) => !sentTimes.has(at)) : [];
			await (rows.length > 0 ? durableStorage.write(key, { ...stored, rows }) : durableStorage.remove(key));
		},
	};
};

/** A driver who has not come back to this phone for a month will not, and their positions should not stay on it. */
export const forgetAbandonedItems = async (memberId: string, now: Instant): Promise<void> => {
	const keys = (await durableStorage.keys(PREFIX)).filter((key) => !key.startsWith(PREFIX + memberId));
	for (const { key, item } of await readEach(keys)) {
		const at = item.kind === "positions" ? (item.rows.at(-1)?.[0] ?? 0) : item.at;
		if (at < now - KEPT_FOR_OTHERS) await durableStorage.remove(key);
	}
};
