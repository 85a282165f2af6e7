import { formatInstant } from "@bus-console/domain/calendar";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { type Trip, tripEndpoints } from "@bus-console/domain/contract/trips";
import { canReopen, isMissedTrip, isOpen, timesOf } from "@bus-console/domain/trips/lifecycle";
import { countOf } from "@bus-console/domain/words";
import type { ReactNode } from "react";

import type { Action } from "@/components/button.component";
import { attempt, flash } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import { confirmStart } from "@/scenes/shared/confirm-start";
import { flashOutcome, useEndTrip } from "@/scenes/shared/use-end-trip";
import { callApi } from "@/services/api-client.service";
import { useMutation } from "@/store/use-mutation";

import { useReach } from "./use-reach";

type Name = "start" | "end" | "undoStart" | "reopen" | "cancel";

/** Read afresh, since the driver may have set out while the screen was open. */
const onTheRoadWords = async ({ id, regNo }: Trip): Promise<string> => {
	const { state, place, motion } = await callApi(trackingEndpoints.progress, { id });
	if (state !== "in_progress") return "";
	if (motion === "arrived") return `${regNo} has made this trip and arrived. To close it, end it instead. `;
	return `${regNo} is on the road${place ? ` (${place})` : ""}. You will stop seeing it, so call the driver. `;
};

/** What the office can do with a trip as it now stands. `reachSheet` must be rendered. */
export const useTripActions = (trip: Trip): Record<Name, Action | false> & { reachSheet: ReactNode } => {
	const { id, state, driverMemberId } = trip;
	const { askReach, reachSheet } = useReach();
	const start = useMutation(tripEndpoints.start);
	const askAndEnd = useEndTrip(trip);
	const undoStart = useMutation(tripEndpoints.undoStart);
	const reopen = useMutation(tripEndpoints.reopen);
	const cancel = useMutation(tripEndpoints.cancel);

	const askAndStart = async (): Promise<void> => {
		const running = driverMemberId
			? (await callApi(tripEndpoints.list, { query: { state: "in_progress", driverMemberId } })).items
			: [];
		if (!(await confirmStart(trip, running, Date.now()))) return;
		flashOutcome(await start({ id, body: {} }), "in_progress", "Trip started");
	};

	const askAndUndoStart = async (): Promise<void> => {
		const { positionCount, drivenKm, stops } = await callApi(trackingEndpoints.progress, { id });
		const timed = stops.filter(({ actualAt }) => actualAt !== null).length;
		const erased =
			positionCount === 0
				? "No position has been recorded yet."
				: `This erases the trail, ${countOf(positionCount, "position")} over ${Math.round(drivenKm)} km${timed > 0 ? `, and the real times at ${countOf(timed, "stop")}` : ""}. They cannot be brought back.`;
		const isSure = await confirm({
			title: "Undo the Start?",
			message: `${erased} The trip is scheduled again, and ${trip.driverName ?? "the driver"}'s phone stops sharing.`,
			confirmLabel: positionCount === 0 ? "Undo Start" : "Undo Start and erase",
			cancelLabel: "Go back",
			tone: "danger",
		});
		if (!isSure) return;
		await undoStart({ id });
		flash("The trip is scheduled again");
	};

	const askAndCancel = async (): Promise<void> => {
		const reach = await askReach(trip, {
			title: "Cancel which trips?",
			message: "This trip is part of a repeat.",
		});
		if (!reach) return;
		const trips =
			reach.trips === 1 ? `the trip of ${formatInstant(trip.departAt)}` : countOf(reach.trips, "trip");
		const sold =
			reach.seatsSold === 0
				? "No seats are sold."
				: `This also cancels ${countOf(reach.seatsSold, "sold seat")}.`;
		const onTheRoad = await onTheRoadWords(trip);
		const isSure = await confirm({
			title: `Cancel ${trips}?`,
			message: `${onTheRoad}${sold} It cannot be undone.`,
			confirmLabel: reach.trips === 1 ? "Cancel trip" : `Cancel ${trips}`,
			cancelLabel: "Go back",
			tone: "danger",
		});
		if (!isSure) return;
		await cancel({ id, body: { applyTo: reach.applyTo } });
		flash(reach.trips === 1 ? "Trip cancelled" : `${trips} cancelled`);
	};

	const isOverdue = state === "scheduled" && Date.parse(trip.departAt) < Date.now();
	const edits = true;
	return {
		reachSheet,
		start: state === "scheduled" && {
			label: "Start trip",
			icon: "play-outline",
			edits,
			onPress: () => attempt(askAndStart),
		},
		end: (state === "in_progress" || isOverdue) && {
			label: "End trip",
			icon: "flag-outline",
			edits,
			onPress: askAndEnd,
		},
		undoStart: state === "in_progress" && {
			label: "Undo Start",
			icon: "arrow-undo-outline",
			edits,
			onPress: () => attempt(askAndUndoStart),
		},
		reopen: canReopen({ ...timesOf(trip), state }, Date.now()) && {
			label: "Reopen trip",
			icon: "refresh-outline",
			edits,
			onPress: () => attempt(() => reopen({ id }), "Trip reopened"),
		},
		cancel: (isOpen(state) || isMissedTrip(trip, Date.now())) && {
			label: "Cancel trip",
			icon: "close-circle-outline",
			tone: "danger",
			edits,
			onPress: () => attempt(askAndCancel),
		},
	};
};
