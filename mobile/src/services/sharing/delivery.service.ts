import { toIso } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { type Trip, type TripDetail, tripEndpoints } from "@bus-console/domain/contract/trips";
import { afterList, afterStopOrder, type Shift } from "@bus-console/domain/sharing/shift";
import { toPosition } from "@bus-console/domain/tracking/fix";
import { isOpen } from "@bus-console/domain/trips/lifecycle";

import { callApi } from "../api-client.service";
import { asFailure, isTemporary, UNREACHABLE } from "../api-failure";
import { tokenStorage } from "../token-storage.service";
import { fixesOf, outboxOf, type Parcel } from "./outbox.service";
import { publish, sharingState } from "./sharing-state.service";
import { changeShift, closeShift, readShift } from "./shift.service";

interface Sender {
	memberId: string;
	token: string;
}

/** The last token whose driver the server has confirmed. */
let confirmed: Sender | undefined;

/** A Wi-Fi sign-in page answers 200 to anything, which must not pass for the server's receipt. */
const genuine = <Reply>(reply: Reply): Reply => {
	if (typeof reply !== "object") throw UNREACHABLE;
	return reply;
};

/** The stored token, if it is this driver's. It changes before the app knows who has signed in, so the server is asked. */
const senderFor = async (memberId: string): Promise<Sender | undefined> => {
	const token = await tokenStorage.read();
	if (!token) return undefined;
	if (confirmed?.token !== token) {
		const { member } = genuine(await callApi(authEndpoints.account, {}, { token }));
		confirmed = member?.role === "driver" ? { memberId: member.id, token } : undefined;
	}
	return confirmed?.memberId === memberId ? confirmed : undefined;
};

/** False when the phone should no longer share the parcel's trip. Rejects when the parcel should be tried again. */
const post = async (parcel: Parcel, { token }: Sender): Promise<boolean> => {
	const id = parcel.tripId;
	try {
		if (parcel.kind === "positions") {
			const body = { positions: fixesOf(parcel.rows).map(toPosition) };
			return genuine(await callApi(trackingEndpoints.report, { id, body }, { token })).shouldShare;
		}
		genuine(await callApi(tripEndpoints[parcel.kind], { id, body: { at: toIso(parcel.at) } }, { token }));
		return true;
	} catch (error) {
		const failure = asFailure(error);
		if (isTemporary(failure) || failure.status === 401 || failure.status === 403) throw failure;
		// The server will never take this parcel, and it must not hold up those behind it.
		return failure.status !== 404;
	}
};

const sendOutbox = async (sender: Sender, onStopOrder: () => Promise<void>): Promise<void> => {
	const outbox = outboxOf(sender.memberId);
	for (let next = await outbox.first(); next; next = await outbox.first()) {
		const sent = next;
		const shouldShare = await post(sent.parcel, sender);
		const isStillHere = await changeShift(async (shift) => {
			await outbox.strike(sent);
			return shouldShare ? shift : afterStopOrder(shift, sent.parcel.tripId, Date.now());
		});
		if (!isStillHere) return;
		publish({ sendProblem: null });
		if (!shouldShare) await onStopOrder();
	}
};

/** Stops are fetched ahead, for a Start with no signal, and again only when the trip has changed. */
const withStops = async (trip: Trip, { trips }: Shift, { token }: Sender): Promise<TripDetail> => {
	const known = trips?.find(({ id }) => id === trip.id);
	if (!isOpen(trip.state)) return { ...trip, stops: [] };
	if (known?.updatedAt === trip.updatedAt) return { ...trip, stops: known.stops };
	return genuine(await callApi(tripEndpoints.read, { id: trip.id }, { token }));
};

const fetchTrips = async (before: Shift, sender: Sender): Promise<void> => {
	const query = { scope: "driver", limit: 500 } as const;
	const { items } = genuine(await callApi(tripEndpoints.list, { query }, sender));
	const listed = await Promise.all(items.map((trip) => withStops(trip, before, sender)));
	await changeShift(async (shift, outbox) => {
		if (shift.memberId !== sender.memberId) return undefined;
		return afterList(shift, listed, await outbox.presses(), Date.now());
	});
	publish({ listFailure: undefined, ...(sharingState().sendProblem === "offline" && { sendProblem: null }) });
};

/**
 * Sends the outbox in order, then reads the driver's trips if asked to. Only one may run at a time: the list
 * then always has every press that has left the outbox.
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
		await sendOutbox(sender, onStopOrder).catch((error: unknown) => {
			// A server that fails on a parcel may still be able to list the trips.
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
