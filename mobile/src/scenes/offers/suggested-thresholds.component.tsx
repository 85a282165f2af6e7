import { offerAdviceEndpoints, type Suggestion } from "@bus-console/domain/contract/offer-advice";
import type { OfferInput } from "@bus-console/domain/contract/offers";
import { describeHours } from "@bus-console/domain/offers/describe";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { useSettled } from "@/components/form/search-box.component";
import { Notice } from "@/components/notice.component";
import { Text } from "@/components/text.component";
import { useQuery } from "@/store/use-query";

type Thresholds = NonNullable<Suggestion["thresholds"]>;

const describe = ({ windowHours, startOccPct, stopOccPct }: Thresholds): string =>
	`${describeHours(windowHours)}, ${startOccPct === null ? "" : `start at ${startOccPct}%, `}stop at ${stopOccPct}%`;

interface SuggestedThresholdsProps {
	values: OfferInput;
	onUse(thresholds: Thresholds): void;
}

/** From the chosen routes' history. The form works without it, so a failed read shows nothing. */
export const SuggestedThresholds = ({ values, onUse }: SuggestedThresholdsProps): ReactElement | null => {
	const type = values.type === "last_minute" ? values.type : "advance_booking";
	const routeIds = useSettled(values.routeIds?.join() ?? "")
		.split(",")
		.filter(Boolean);
	const { data } = useQuery(offerAdviceEndpoints.suggest, { body: { type, routeIds } }, { isFleeting: true });
	if (!data) return null;
	const { thresholds, reason, basedOnTrips } = data;
	if (!thresholds) return <Notice tone="basic" message={reason} />;
	const isInUse = Object.entries(thresholds).every(
		([field, value]) => (values[field as keyof Thresholds] ?? null) === value,
	);
	return (
		<Notice
			icon={isInUse ? "checkmark-circle-outline" : "bulb-outline"}
			message={`Suggested: ${describe(thresholds)}`}
			action={isInUse ? undefined : { label: "Use", onPress: () => onUse(thresholds) }}
		>
			<Text variant="caption">{`${reason} From ${countOf(basedOnTrips, "recent trip")}.`}</Text>
		</Notice>
	);
};
