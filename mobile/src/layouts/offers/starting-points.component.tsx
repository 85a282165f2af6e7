import type { Day } from "@bus-console/domain/calendar";
import type { OfferInput } from "@bus-console/domain/contract/offers";
import { startingPoints } from "@bus-console/domain/offers/starting-points";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { Chip } from "@/components/chip.component";
import { Row } from "@/components/stack.component";

import { TYPE_ICONS } from "./offer-card.component";

export const StartingPoints = ({
	today,
	onChoose,
}: {
	today: Day;
	onChoose(offer: OfferInput): void;
}): ReactElement => (
	<Card title="Start from a common offer">
		<Row wrap style={{ rowGap: 0 }}>
			{startingPoints(today).map((offer) => (
				<Chip
					key={offer.name}
					label={offer.name}
					icon={TYPE_ICONS[offer.type]}
					onPress={() => onChoose(offer)}
				/>
			))}
		</Row>
	</Card>
);
