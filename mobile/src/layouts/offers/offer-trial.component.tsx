import { type OfferPreview, type OfferReplay, REPLAY_DAYS } from "@bus-console/domain/contract/offers";
import { formatCount, formatRupees } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Notice } from "@/components/notice.component";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { Figures } from "./figures.component";
import { OfferTripRow } from "./offer-trip.component";

export const PreviewResult = ({ preview }: { preview: OfferPreview }): ReactElement => {
	const { tripsReached, tripsOn, tripsCompared, tripsBeaten, trips, warnings } = preview;
	const among = tripsCompared < tripsReached ? `, of the next ${formatCount(tripsCompared)}` : "";
	return (
		<Stack gap={16}>
			{warnings.map((warning) => (
				<Notice key={warning} tone="warning" message={warning} />
			))}
			{tripsReached > 0 && (
				<Figures
					figures={{
						"Trips reached": formatCount(tripsReached),
						"On right away": formatCount(tripsOn),
						[`Get another offer instead${among}`]: formatCount(tripsBeaten),
					}}
				/>
			)}
			{trips.map((trip) => (
				<OfferTripRow key={trip.id} trip={trip} />
			))}
			{tripsReached > trips.length && (
				<Text variant="caption" tone="hint">
					{`And ${countOf(tripsReached - trips.length, "more trip")}.`}
				</Text>
			)}
		</Stack>
	);
};

export const ReplayResult = ({ replay }: { replay: OfferReplay }): ReactElement =>
	replay.seatsSold === 0 ? (
		<Text tone="hint">{`You have no bookings in the last ${REPLAY_DAYS} days to replay.`}</Text>
	) : (
		<>
			<Figures
				figures={{
					"Seats discounted": formatCount(replay.seatsDiscounted),
					"Given away": formatRupees(Math.round(replay.discountGiven)),
					"Extra seats to break even": formatCount(replay.extraSeatsToBreakEven),
				}}
			/>
			<Text variant="caption" tone="hint">
				{`Replayed in order over the ${countOf(replay.seatsSold, "seat")} you sold in the last ${REPLAY_DAYS} days, as if the season had covered them, and beyond what other offers gave. It does not predict that more people would book.`}
			</Text>
		</>
	);
