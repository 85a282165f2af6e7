import type { OfferDetail, OfferStatus, OfferType } from "@bus-console/domain/contract/offers";
import { formatRupees } from "@bus-console/domain/money";
import { OFFER_STATUS_LABELS, OFFER_TYPE_LABELS } from "@bus-console/domain/offers/describe";
import { countOf } from "@bus-console/domain/words";
import { type ReactElement, useContext } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import type { IconName } from "@/components/icon.component";
import { SALES_STOPPED, SalesStoppedContext } from "@/components/sales-stopped.context";
import { Row } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import type { Tone } from "@/components/theme";

export const TYPE_ICONS: Record<OfferType, IconName> = {
	flat: "cash-outline",
	percent: "pricetag-outline",
	last_minute: "timer-outline",
	advance_booking: "calendar-outline",
};

const STATUS_TONES: Record<OfferStatus, Tone> = {
	active: "success",
	paused_auto: "warning",
	paused: "basic",
	draft: "primary",
	expired: "basic",
};

export const coversNothing = ({ routeIds, archivedRoutes }: OfferDetail): boolean =>
	routeIds.length > 0 && archivedRoutes.length === routeIds.length;

export const StatusTag = ({ offer }: { offer: OfferDetail }): ReactElement => {
	const areSalesStopped = useContext(SalesStoppedContext);
	if (offer.archived) return <Tag label="Archived" />;
	if (areSalesStopped && offer.status === "active") return <Tag {...SALES_STOPPED} />;
	const isStranded = offer.status === "paused_auto" && coversNothing(offer);
	return (
		<Tag
			label={isStranded ? "Covers nothing" : OFFER_STATUS_LABELS[offer.status]}
			tone={STATUS_TONES[offer.status]}
		/>
	);
};

export const OfferTags = ({ offer: { type, switches } }: { offer: OfferDetail }): ReactElement => (
	<>
		<Tag label={OFFER_TYPE_LABELS[type]} icon={TYPE_ICONS[type]} />
		{!useContext(SalesStoppedContext) && switches && (
			<Tag
				label={
					switches.tripsInWindow === 0
						? "No trip in its window"
						: `On for ${switches.tripsOn} of ${countOf(switches.tripsInWindow, "trip")}`
				}
				tone={switches.tripsOn > 0 ? "success" : "basic"}
				icon={switches.tripsOn > 0 ? "flash" : undefined}
			/>
		)}
	</>
);

export const OfferCard = ({ offer, onPress }: { offer: OfferDetail; onPress(): void }): ReactElement => (
	<Card title={offer.name} accessory={<StatusTag offer={offer} />} onPress={onPress}>
		<Text variant="caption" tone="hint">
			{offer.summary}
		</Text>
		<Row wrap gap={6}>
			<OfferTags offer={offer} />
			{offer.results.seats > 0 && (
				<Tag
					label={`${countOf(offer.results.seats, "seat")} · ${formatRupees(Math.round(offer.results.discount))} given`}
				/>
			)}
		</Row>
	</Card>
);
