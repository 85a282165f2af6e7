import { formatInstant } from "@bus-console/domain/calendar";
import type { FarePreview } from "@bus-console/domain/contract/fare-schemas";
import { describeDays } from "@bus-console/domain/fares/days";
import { formatCount } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Notice } from "@/components/notice.component";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { FareMoves, isCheaper, type Move } from "./fare-move.component";

/** How many trips and sold seats a change touches. */
export const FareReach = ({
	tripCount,
	seatsSold,
	handSetTripCount = 0,
}: Pick<FarePreview, "tripCount" | "seatsSold"> & { handSetTripCount?: number }): ReactElement => (
	<Stack gap={2}>
		<Text variant="strong">
			{tripCount === 0
				? "No scheduled trip is affected"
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

export const FarePreviewFacts = ({ preview }: { preview: FarePreview }): ReactElement => {
	const { days, trips, pairs, pairCount, cheaperPairCount } = preview;
	const hasManyRoutes = days.some(({ routeId }) => routeId !== days[0]?.routeId);
	const dayMoves: Move[] = days.map((shift) => ({
		...shift,
		...wordsFor(shift),
		group: hasManyRoutes ? shift.route : undefined,
	}));
	const cheaperDays = dayMoves.filter(isCheaper);
	const pairMoves = pairs.map((pair) => ({ ...pair, label: `${pair.from} – ${pair.to}` }));

	return (
		<>
			<FareReach {...preview} />
			{cheaperDays.length > 0 && <Notice tone="warning" message="This makes the days below cheaper." />}
			<FareMoves title="Cheaper days" moves={cheaperDays} shownAtFirst={50} />
			<FareMoves title="Days that cost more" moves={dayMoves.filter((move) => !isCheaper(move))} />
			{cheaperPairCount > 0 && (
				<Notice
					tone="warning"
					message={`This makes ${countOf(cheaperPairCount, "ride")} cheaper, on every day.`}
				/>
			)}
			<FareMoves
				title={firstOf("Between stops", pairs.length, pairCount)}
				moves={pairMoves}
				shownAtFirst={8}
			/>
			<FareMoves
				title={firstOf("Trips", trips.length, trips.length > 0 ? preview.tripCount : 0)}
				moves={trips.map((trip) => ({
					...trip,
					label: formatInstant(trip.departAt),
					detail: hasManyRoutes ? trip.route : undefined,
				}))}
			/>
			{days.length + trips.length + pairCount === 0 ? (
				<Text tone="hint">No fare from today on becomes higher or lower.</Text>
			) : (
				<Text variant="caption" tone="hint">
					Trips that you schedule later take these fares too. Trips that have started keep theirs.
				</Text>
			)}
		</>
	);
};
