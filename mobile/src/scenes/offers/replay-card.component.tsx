import { offerEndpoints, type OfferTrial, REPLAY_DAYS } from "@bus-console/domain/contract/offers";
import { termsOf, termsView } from "@bus-console/domain/offers/terms";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { type Replayed, ReplayTable } from "@/layouts/offers/replay-table.component";
import { callApi } from "@/services/api-client.service";

const MOST_KEPT = 3;

/** A replay sets the season aside, so terms that differ only in that are the same. */
const replayedTerms = (trial: OfferTrial): Partial<OfferTrial> => {
	const { validFrom, validTo, blackoutDates, ...terms } = termsView(termsOf(trial));
	return terms;
};

interface ReplayCardProps {
	/** Undefined while the form is incomplete. */
	trial: OfferTrial | undefined;
	onUse(terms: Partial<OfferTrial>): void;
}

/** What terms would have cost, beside the last ones tried. It is asked for, because it reads a month of bookings. */
export const ReplayCard = ({ trial, onUse }: ReplayCardProps): ReactElement | null => {
	const [replays, setReplays] = useState<Replayed[]>([]);
	const key = trial && JSON.stringify(replayedTerms(trial));
	const current = replays.find((each) => JSON.stringify(replayedTerms(each.trial)) === key);
	const replayNow = async (body: OfferTrial): Promise<void> => {
		const replay = await callApi(offerEndpoints.replay, { body });
		setReplays((earlier) => [...earlier, { trial: body, replay }].slice(-MOST_KEPT));
	};
	if (!trial && replays.length === 0) return null;
	return (
		<Card title="What would this have cost?">
			{!current && (
				<Button
					label={replays.length > 0 ? "Replay these terms too" : `Replay the last ${REPLAY_DAYS} days`}
					icon="play-back-outline"
					appearance="outline"
					disabled={!trial}
					onPress={() => trial && attempt(() => replayNow(trial))}
				/>
			)}
			{replays.length > 0 && (
				<ReplayTable replays={replays} current={current} onUsePress={(used) => onUse(replayedTerms(used))} />
			)}
		</Card>
	);
};
