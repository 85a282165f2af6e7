import { formatInstant } from "@bus-console/domain/calendar";
import { type Trip, tripEndpoints } from "@bus-console/domain/contract/trips";
import { canReopen, isMissedTrip, isOpen, timesOf } from "@bus-console/domain/trips/lifecycle";
import { startQuestions } from "@bus-console/domain/trips/start-questions";
import { countOf } from "@bus-console/domain/words";
import type { ReactNode } from "react";

import type { Action } from "@/components/button.component";
import { attempt, flash } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import { callApi } from "@/services/api-client.service";
import { useMutation } from "@/store/use-mutation";

import { useReach } from "./use-reach";

type Name = "start" | "end" | "undoStart" | "reopen" | "cancel";

/** What the office can do with a trip as it now stands. `reachSheet` must be rendered. */
export const useTripActions = (trip: Trip): Record<Name, Action | false> & { reachSheet: ReactNode } => {
	const { id, state, driverMemberId } = trip;
	const { askReach, reachSheet } = useReach();
	const start = useMutation(tripEndpoints.start);
	const end = useMutation(tripEndpoints.end);
	const undoStart = useMutation(tripEndpoints.undoStart);
	const reopen = useMutation(tripEndpoints.reopen);
	const cancel = useMutation(tripEndpoints.cancel);

	const askAndStart = async (): Promise<void> => {
		const running = driverMemberId
			? (await callApi(tripEndpoints.list, { query: { state: "in_progress", driverMemberId } })).items
			: [];
		for (const question of startQuestions(trip, running, Date.now())) if (!(await confirm(question))) return;
		await start({ id, body: {} });
		flash("Trip started");
	};

	const askAndEnd = async (): Promise<void> => {
		const message = `${state === "scheduled" ? "It was never started, so it is marked untracked. " : ""}Sales close, and the driver's phone stops sharing its position.`;
		if (await confirm({ title: "End this trip?", message, confirmLabel: "End trip" }))
			await attempt(() => end({ id, body: {} }), "Trip ended");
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
		const isSure = await confirm({
			title: `Cancel ${trips}?`,
			message: `${sold} It cannot be undone.`,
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
			onPress: () => attempt(() => undoStart({ id }), "The trip is scheduled again"),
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
