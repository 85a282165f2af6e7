import { toIso } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { driverReportEndpoints } from "@bus-console/domain/contract/driver-reports";
import { systemEndpoints } from "@bus-console/domain/contract/system";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { type Trip, type TripDetail, tripEndpoints } from "@bus-console/domain/contract/trips";
import { afterClockCheck, isCheckDue } from "@bus-console/domain/sharing/clock";
import {
	afterList,
	afterReceipt,
	afterReportAnswered,
	afterStopOrder,
	type Shift,
} from "@bus-console/domain/sharing/shift";
import { toPosition } from "@bus-console/domain/tracking/fix";
import { isOpen } from "@bus-console/domain/trips/lifecycle";

import { callApi } from "../api-client.service";
import { asFailure, isTemporary } from "../api-failure";
import { tokenStorage } from "../token-storage.service";
import { fixesOf, outboxOf, type OutboxItem } from "./outbox.service";
import { publish, sharingState } from "./sharing-state.service";
import { changeShift, closeShift, nowOf, readShift } from "./shift.service";

interface Sender {
	memberId: string;
	token: string;
}

/** The last token whose driver the server has confirmed. */
let confirmed: Sender | undefined;

/** The stored token, if it is this driver's. It changes before the app knows who has signed in, so the server is asked. */
const senderFor = async (memberId: string): Promise<Sender | undefined> => {
	const token = await tokenStorage.read();
	if (!token) return undefined;
	if (confirmed?.token !== token) {
		const { member } = await callApi(authEndpoints.account, {}, { token });
		confirmed = member?.role === "driver" ? { memberId: member.id, token } : undefined;
	}
	return confirmed?.memberId === memberId ? confirmed : undefined;
};

const checkClock = async (): Promise<void> => {
	const askedAt = Date.now();
	const serverAt = Date.parse((await callApi(systemEndpoints.time)).now);
	const times = { askedAt, serverAt, answeredAt: Date.now() };
	await changeShift(async (shift) => ({ ...shift, clock: afterClockCheck(shift.clock, times) }));
};

interface Receipt {
	shouldShare: boolean;
	isRefused?: true;
	/** Both count positions. */
	taken: number;
	refused: number;
}

/** Rejects when the item should be tried again. */
const post = async (item: OutboxItem, { token }: Sender): Promise<Receipt> => {
	const id = item.tripId;
	try {
		if (item.kind === "positions") {
			const body = { positions: fixesOf(item.rows).map(toPosition) };
			const reply = await callApi(trackingEndpoints.report, { id, body }, { token });
			return {
				shouldShare: reply.shouldShare,
				taken: reply.accepted + reply.repeated,
				refused: reply.rejected,
			};
		}
		const at = toIso(item.at);
		if (item.kind === "report")
			await callApi(driverReportEndpoints.report, { id, body: { kind: item.problem, at } }, { token });
		else await callApi(tripEndpoints[item.kind], { id, body: { at } }, { token });
		return { shouldShare: true, taken: 0, refused: 0 };
	} catch (error) {
		const failure = asFailure(error);
		if (isTemporary(failure) || failure.status === 401 || failure.status === 403) throw failure;
		// The server will never take this item, and it must not hold up those behind it.
		return {
			shouldShare: failure.status !== 404,
			isRefused: true,
			taken: 0,
			refused: item.kind === "positions" ? item.rows.length : 0,
		};
	}
};

const sendOutbox = async (sender: Sender, onStopOrder: () => Promise<void>): Promise<void> => {
	const outbox = outboxOf(sender.memberId);
	for (let next = await outbox.first(); next; next = await outbox.first()) {
		const sent = next;
		const { shouldShare, isRefused, ...counts } = await post(sent.item, sender);
		const isStillHere = await changeShift(async (before) => {
			await outbox.removeSent(sent);
			const shift =
				sent.item.kind === "report"
					? afterReportAnswered(before, sent.item, isRefused ? "refused" : "sent")
					: before;
			return shouldShare
				? afterReceipt(shift, counts)
				: afterStopOrder(shift, sent.item.tripId, nowOf(shift));
		});
		if (!isStillHere) return;
		publish({ sendProblem: null });
		if (shouldShare) continue;
		// The reason may be that this person is no longer a driver.
		confirmed = undefined;
		await onStopOrder();
	}
};

/** Stops are fetched ahead, for a Start with no signal, and again only when the trip has changed. */
const withStops = async (trip: Trip, { trips }: Shift, { token }: Sender): Promise<TripDetail> => {
	const known = trips?.find(({ id }) => id === trip.id);
	if (!isOpen(trip.state)) return { ...trip, stops: [] };
	if (known?.updatedAt === trip.updatedAt) return { ...trip, stops: known.stops };
	return await callApi(tripEndpoints.read, { id: trip.id }, { token });
};

const fetchTrips = async (before: Shift, sender: Sender): Promise<void> => {
	const query = { scope: "driver", limit: 500 } as const;
	const { items } = await callApi(tripEndpoints.list, { query }, sender);
	const listed = await Promise.all(items.map((trip) => withStops(trip, before, sender)));
	await changeShift(async (shift, outbox) => {
		if (shift.memberId !== sender.memberId) return undefined;
		return afterList(shift, listed, await outbox.startsAndEnds(), nowOf(shift));
	});
	publish({ listFailure: undefined, ...(sharingState().sendProblem === "offline" && { sendProblem: null }) });
};

/**
 * Sends the outbox in order, then reads the driver's trips if asked to. Only one may run at a time: the list
 * then always has every Start and End that has left the outbox.
 */
export const exchangeWithServer = async (
	wantsTrips: boolean,
	onStopOrder: () => Promise<void>,
): Promise<void> => {
	const shift = await readShift();
	if (!shift) return;
	try {
		const sender = await senderFor(shift.memberId);
		if (!sender) return await closeShift(shift.memberId);
		if (isCheckDue(shift.clock, Date.now()) || shift.refusedCount > 0)
			await checkClock().catch((error: unknown) => {
				// Only a dead connection is a reason not to try the outbox.
				if (asFailure(error).status === 0) throw error;
			});
		await sendOutbox(sender, onStopOrder).catch((error: unknown) => {
			// A server that fails on an item may still be able to list the trips.
			if (asFailure(error).status < 500) throw error;
			publish({ sendProblem: "server" });
		});
		if (wantsTrips || (await readShift())?.stoppedTripId) await fetchTrips(shift, sender);
	} catch (error) {
		const failure = asFailure(error);
		if (failure.status === 401 || failure.status === 403) confirmed = undefined;
		if (failure.status === 401) return closeShift(shift.memberId);
		publish({
			sendProblem: failure.status === 0 ? "offline" : "server",
			...(wantsTrips && { listFailure: failure }),
		});
	}
};
