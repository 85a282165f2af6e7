import type { OfferDetail } from "@bus-console/domain/contract/offers";
import { formatCount, formatRupees } from "@bus-console/domain/money";
import { describeArchivedRoutes } from "@bus-console/domain/offers/describe";
import type { ReactElement } from "react";

import { type Action, Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { ListRow } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { Row } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { Figures } from "./figures.component";
import { OccupancyBar } from "./occupancy-bar.component";
import { coversNothing, OfferTags, StatusTag } from "./offer-card.component";

interface OfferOverviewProps {
	offer: OfferDetail;
	/** The size of bus in which to restate the thresholds. */
	seats: number;
	/** Pause, resume, run or restore. */
	mainAction: Action | undefined;
	onBookingsPress(): void;
	onComparePress(): void;
}

export const OfferOverview = ({
	offer,
	seats,
	mainAction,
	onBookingsPress,
	onComparePress,
}: OfferOverviewProps): ReactElement => {
	const { results, stopOccPct } = offer;
	const archivedWarning = describeArchivedRoutes(offer.routeIds, offer.archivedRoutes);
	return (
		<>
			<Card>
				<Row wrap gap={6}>
					<StatusTag offer={offer} />
					<OfferTags offer={offer} />
				</Row>
				<Text>{offer.summary}</Text>
				{archivedWarning && <Notice tone="warning" message={archivedWarning} />}
				{offer.status === "paused_auto" && !coversNothing(offer) && (
					<Notice
						tone="warning"
						message="It is off on every trip in its window, and will switch on by itself for the next trip that qualifies."
					/>
				)}
				{stopOccPct !== null && (
					<OccupancyBar
						type={offer.type}
						startOccPct={offer.startOccPct}
						stopOccPct={stopOccPct}
						seats={seats}
					/>
				)}
				{mainAction && (
					<Button appearance={offer.status === "draft" ? "filled" : "outline"} size="small" {...mainAction} />
				)}
			</Card>
			<Card
				title="Results"
				accessory={
					results.seats > 0 && (
						<Button label="See bookings" appearance="ghost" size="small" onPress={onBookingsPress} />
					)
				}
			>
				<Figures
					figures={{
						"Seats sold": formatCount(results.seats),
						Revenue: formatRupees(Math.round(results.revenue)),
						"Discount given": formatRupees(Math.round(results.discount)),
					}}
				/>
				{offer.status !== "draft" && (
					<ListRow
						icon="git-compare-outline"
						label="Did it pay?"
						detail="Compare its trips with like trips that did not have it"
						onPress={onComparePress}
					/>
				)}
			</Card>
		</>
	);
};
