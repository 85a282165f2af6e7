import { formatInstant } from "@bus-console/domain/calendar";
import type { OfferPause, OfferSwitch, OfferTrip } from "@bus-console/domain/contract/offers";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { tripLabel } from "@bus-console/domain/contract/trips";
import { SWITCH_CAUSE_LABELS } from "@bus-console/domain/offers/describe";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Meter } from "@/components/meter.component";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { Standing } from "./standing.component";

const describeLoad = ({ seatsSold, seats, occupancyPct }: OfferTrip | OfferSwitch): string =>
	`${seatsSold} of ${seats} sold (${occupancyPct}%)`;

/** One trip of an offer's board or preview. */
export const OfferTripRow = ({ trip }: { trip: OfferTrip }): ReactElement => (
	<Stack gap={6}>
		<Stack gap={0}>
			<Text variant="strong">{routeLabel(trip)}</Text>
			<Text variant="caption" tone="hint">
				{`${formatInstant(trip.departAt)} · ${describeLoad(trip)}`}
			</Text>
		</Stack>
		<Meter percent={trip.occupancyPct} tone={trip.state === "on" && !trip.beatenBy ? "success" : "primary"} />
		<Standing standing={trip} />
	</Stack>
);

const HistoryTag = ({ entry }: { entry: OfferSwitch | OfferPause }): ReactElement => {
	if (entry.action === "paused") return <Tag label="Paused" icon="pause-circle-outline" />;
	if (entry.action === "resumed")
		return <Tag label="Resumed" tone={entry.isOn ? "success" : "basic"} icon="play-circle-outline" />;
	return entry.isOn ? (
		<Tag label="Switched on" tone="success" icon="flash" />
	) : (
		<Tag label="Switched off" tone="warning" icon="stop-circle-outline" />
	);
};

export const HistoryCard = ({
	entry,
	onTripPress,
}: {
	entry: OfferSwitch | OfferPause;
	onTripPress(trip: OfferSwitch): void;
}): ReactElement => (
	<Card
		title={formatInstant(entry.at)}
		accessory={<HistoryTag entry={entry} />}
		onPress={"tripId" in entry ? () => onTripPress(entry) : undefined}
	>
		{"tripId" in entry ? (
			<Stack gap={0}>
				<Text>{`${SWITCH_CAUSE_LABELS[entry.cause]}, at ${describeLoad(entry)}${entry.action === "resumed" && !entry.isOn ? ". It stayed off" : ""}`}</Text>
				<Text variant="caption" tone="hint">
					{tripLabel(entry)}
				</Text>
			</Stack>
		) : (
			<Text>The whole offer, by hand</Text>
		)}
	</Card>
);
