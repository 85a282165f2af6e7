import { MINUTE, toIso } from "@bus-console/domain/calendar";
import { type Notice, noticeEndpoints } from "@bus-console/domain/contract/notices";

import { callApi } from "./api-client.service";

/** How notices reach this device. A push service can take the place of the polling one. */
export interface Notifier {
	/** Begins delivery from this moment, and answers the address that a sender would use for this device. */
	register(): Promise<string>;
	/** Hears each new notice once, oldest first. Returns the way to stop. */
	onMessage(callback: (notice: Notice) => void): () => void;
}

export const NOTICE_POLL_MS = 15_000;
/** A notice is dated when its work began, so one can appear after a poll that was later than its date. */
const OVERLAP = 2 * MINUTE;

/** Polls from `register` until its last listener leaves. What is there at the first answer is old, and not raised. */
export const createPollingNotifier = (): Notifier => {
	const listeners = new Set<(notice: Notice) => void>();
	let last: { since: string; ids: Set<string> } | undefined;
	let timer: ReturnType<typeof setTimeout> | undefined;

	const poll = async (): Promise<void> => {
		// A failed poll is made up for by the next, and the offline banner has already spoken.
		const page = await callApi(noticeEndpoints.list, { query: { updatedSince: last?.since } }).catch(
			() => null,
		);
		if (page) {
			const known = last?.ids;
			last = { since: toIso(Date.parse(page.asOf) - OVERLAP), ids: new Set(page.items.map(({ id }) => id)) };
			const fresh = known ? page.items.filter(({ id, read }) => !read && !known.has(id)) : [];
			for (const notice of fresh.reverse()) listeners.forEach((listener) => listener(notice));
		}
		if (listeners.size > 0) timer = setTimeout(() => void poll(), NOTICE_POLL_MS);
	};

	return {
		register: async () => {
			await poll();
			return "local";
		},
		onMessage: (callback) => {
			listeners.add(callback);
			return () => {
				listeners.delete(callback);
				if (listeners.size === 0) clearTimeout(timer);
			};
		},
	};
};
