import { type ApplyTo, type Trip, tripEndpoints } from "@bus-console/domain/contract/trips";
import { type ReactNode, useState } from "react";

import { type ReachQuestion, ReachSheet } from "@/layouts/trips/reach-sheet.component";
import { callApi } from "@/services/api-client.service";

interface Reach {
	applyTo: ApplyTo;
	trips: number;
	seatsSold: number;
}

interface ReachAsker {
	/** Undefined if the user backs out. A trip with nothing after it needs no question. */
	askReach(trip: Trip, wording: Pick<ReachQuestion, "title" | "message">): Promise<Reach | undefined>;
	/** Must be rendered. */
	reachSheet: ReactNode;
}

/** For a trip in a repeat, asks whether a change is to "this trip" or to "this and following". */
export const useReach = (): ReachAsker => {
	const [question, setQuestion] = useState<ReachQuestion>();
	return {
		reachSheet: question && <ReachSheet {...question} />,
		askReach: async ({ id }, wording) => {
			// Read afresh, since seats may have been sold while the screen was open.
			const [trip, following] = await Promise.all([
				callApi(tripEndpoints.read, { id }),
				callApi(tripEndpoints.following, { id }),
			]);
			const applyTo =
				following.trips === 1
					? "this"
					: await new Promise<ApplyTo | undefined>((onAnswer) =>
							setQuestion({ ...wording, trip, following, onAnswer }),
						);
			setQuestion(undefined);
			if (applyTo === "following") return { applyTo, ...following };
			return applyTo && { applyTo, trips: 1, seatsSold: trip.seatsSold };
		},
	};
};
