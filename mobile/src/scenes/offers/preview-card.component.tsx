import { type Offer, type OfferPreview, type OfferTrial } from "@bus-console/domain/contract/offers";
import { describeOffer } from "@bus-console/domain/offers/describe";
import { resetsSwitches } from "@bus-console/domain/offers/switches";
import { switchesItself, termsOf } from "@bus-console/domain/offers/terms";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import type { Option } from "@/components/form/choice-field.component";
import { Notice } from "@/components/notice.component";
import { Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { PreviewResult } from "@/layouts/offers/offer-preview.component";
import type { Loadable } from "@/services/loadable";

interface PreviewCardProps {
	trial: OfferTrial;
	preview: Loadable<OfferPreview>;
	isDraft: boolean;
	/** The offer as it runs now, if the trial would replace one. */
	running: Offer | undefined;
	routeOptions: Option<string>[] | undefined;
}

/** What unsaved terms would do on the coming trips. */
export const PreviewCard = ({
	trial,
	preview,
	isDraft,
	running,
	routeOptions,
}: PreviewCardProps): ReactElement => {
	const terms = termsOf(trial);
	return (
		<Card title="Preview">
			<Text>{describeOffer(terms, (id) => routeOptions?.find(({ value }) => value === id)?.label)}</Text>
			{running && switchesItself(terms) && resetsSwitches(termsOf(running), terms) && (
				<Notice message="Saving starts this offer's switch afresh on every trip." />
			)}
			<Loaded query={preview}>{(result) => <PreviewResult preview={result} isDraft={isDraft} />}</Loaded>
		</Card>
	);
};
