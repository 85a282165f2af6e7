import {
	type Offer,
	offerEndpoints,
	type OfferPreview,
	type OfferTrial,
	REPLAY_DAYS,
} from "@bus-console/domain/contract/offers";
import { describeOffer } from "@bus-console/domain/offers/describe";
import { resetsSwitches } from "@bus-console/domain/offers/switches";
import { switchesItself, termsOf } from "@bus-console/domain/offers/terms";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import type { Option } from "@/components/form/choice-field.component";
import { Notice } from "@/components/notice.component";
import { Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { PreviewResult, ReplayResult } from "@/layouts/offers/offer-trial.component";
import type { Loadable } from "@/services/loadable";
import { useQuery } from "@/store/use-query";

const ReplayCard = ({ trial }: { trial: OfferTrial }): ReactElement => {
	// Asked for, because it reads a month of bookings; and hidden again once the terms differ from those replayed.
	const [replayed, setReplayed] = useState<string>();
	const isAsked = replayed === JSON.stringify(trial);
	const replay = useQuery(offerEndpoints.replay, isAsked ? { body: trial } : null, { isFleeting: true });
	return (
		<Card title="What would this have cost?">
			{isAsked ? (
				<Loaded query={replay}>{(result) => <ReplayResult replay={result} />}</Loaded>
			) : (
				<Button
					label={`Replay the last ${REPLAY_DAYS} days`}
					icon="play-back-outline"
					appearance="outline"
					onPress={() => setReplayed(JSON.stringify(trial))}
				/>
			)}
		</Card>
	);
};

interface OfferTrialCardsProps {
	trial: OfferTrial;
	preview: Loadable<OfferPreview>;
	/** The offer as it runs now, if the trial would replace one. */
	running: Offer | undefined;
	routeOptions: Option<string>[] | undefined;
}

/** What unsaved terms would do on the coming trips, and would have done on past ones. */
export const OfferTrialCards = ({
	trial,
	preview,
	running,
	routeOptions,
}: OfferTrialCardsProps): ReactElement => {
	const terms = termsOf(trial);
	return (
		<>
			<Card title="Preview">
				<Text>{describeOffer(terms, (id) => routeOptions?.find(({ value }) => value === id)?.label)}</Text>
				{running && switchesItself(terms) && resetsSwitches(termsOf(running), terms) && (
					<Notice message="Saving starts this offer's switch afresh on every trip." />
				)}
				<Loaded query={preview}>{(result) => <PreviewResult preview={result} />}</Loaded>
			</Card>
			<ReplayCard trial={trial} />
		</>
	);
};
