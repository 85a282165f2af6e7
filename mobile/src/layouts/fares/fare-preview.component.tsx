import { formatInstant } from "@bus-console/domain/calendar";
import type { FarePreview } from "@bus-console/domain/contract/fare-schemas";
import { describeDays } from "@bus-console/domain/fares/days";
import { describeSteps } from "@bus-console/domain/fares/demand";
import { formatCount } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Notice } from "@/components/notice.component";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { FareMoves, isCheaper, type Move, namedMove } from "./fare-move.component";

/** How many trips and sold seats a change touches. */
export const FareReach = ({
	tripCount,
	seatsSold,
	handSetTripCount = 0,
}: Pick<FarePreview, "tripCount" | "seatsSold"> & { handSetTripCount?: number }): ReactElement => (
	<Stack gap={2}>
		<Text variant="strong">
			{tripCount === 0
				? "No scheduled trip changes its fare now"
				: `Changes ${countOf(tripCount, "trip")}, with ${countOf(seatsSold, "seat")} sold`}
		</Text>
		{seatsSold > 0 && <Text tone="hint">Tickets already sold keep their price.</Text>}
		{handSetTripCount > 0 && (
			<Text tone="hint">{`Leaves out ${countOf(handSetTripCount, "trip")} with a fare set by hand.`}</Text>
		)}
	</Stack>
);

const firstOf = (title: string, listed: number, count: number): string =>
	listed < count ? `${title} (the first ${listed} of ${formatCount(count)})` : title;

/** Weekdays and dates together are too long for one line beside the fares, so the weekdays go below. */
const wordsFor = (shift: FarePreview["days"][number]): Pick<Move, "label" | "detail"> => {
	if (shift.to === null || shift.weekdays.length % 7 === 0)
		return { label: describeDays(shift), detail: shift.buses ?? undefined };
	const weekdays = describeDays({ ...shift, from: null, to: null });
	return {
		label: describeDays({ ...shift, weekdays: [] }),
		detail: [weekdays, shift.buses].filter(Boolean).join(" · "),
	};
};

/** The trips whose fare on sale moves, with how full each is where that is the reason. */
export const TripMoves = ({
	preview,
	hasManyRoutes,
}: {
	preview: FarePreview;
	hasManyRoutes?: boolean;
}): ReactElement => (
	<FareMoves
		title={firstOf("Trips", preview.trips.length, preview.tripCount)}
		moves={preview.trips.map((trip) => ({
			...trip,
			label: formatInstant(trip.departAt),
			detail: preview.demandSteps
				? `${trip.seatsSold} of ${trip.seats} sold`
				: hasManyRoutes
					? trip.route
					: undefined,
		}))}
	/>
);

export const FarePreviewFacts = ({ preview }: { preview: FarePreview }): ReactElement => {
	const { days, trips, pairs, pairCount, cheaperPairCount, demandSteps } = preview;
	const hasManyRoutes = days.some(({ routeId }) => routeId !== days[0]?.routeId);
	const dayMoves: Move[] = days.map((shift) => ({
		...shift,
		...wordsFor(shift),
		group: hasManyRoutes ? shift.route : undefined,
	}));
	const cheaperDays = dayMoves.filter(isCheaper);
	const pairMoves = pairs.map(namedMove);

	return (
		<>
			<FareReach {...preview} />
			{demandSteps && (
				<Stack gap={2}>
					<Text>{`Demand steps: ${describeSteps(demandSteps.after)}`}</Text>
					<Text variant="caption" tone="hint">{`Until now: ${describeSteps(demandSteps.before)}`}</Text>
				</Stack>
			)}
			{cheaperDays.length > 0 && <Notice tone="warning" message="This makes the days below cheaper." />}
			<FareMoves title="Cheaper days" moves={cheaperDays} shownAtFirst={50} />
			<FareMoves title="Days that cost more" moves={dayMoves.filter((move) => !isCheaper(move))} />
			{preview.dayCount > days.length && (
				<Text tone="hint">{`These are the first ${formatCount(days.length)} of ${formatCount(preview.dayCount)} changes to days, cheaper ones first.`}</Text>
			)}
			{cheaperPairCount > 0 && (
				<Notice
					tone="warning"
					message={`This makes ${countOf(cheaperPairCount, "ride")} cheaper, on every day.`}
				/>
			)}
			<FareMoves title={firstOf("Rides", pairs.length, pairCount)} moves={pairMoves} shownAtFirst={8} />
			<TripMoves preview={preview} hasManyRoutes={hasManyRoutes} />
			{days.length + trips.length + pairCount === 0 && !demandSteps ? (
				<Text tone="hint">No fare from today on becomes higher or lower.</Text>
			) : (
				<Text variant="caption" tone="hint">
					Trips that you schedule later take these fares too. Trips that have started keep theirs.
				</Text>
			)}
		</>
	);
};
