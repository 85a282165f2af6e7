import type { Dashboard } from "@bus-console/domain/contract/dashboard";
import { formatCount, formatRupees } from "@bus-console/domain/money";
import { type ReactElement, useContext } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Card } from "@/components/card.component";
import { Icon, type IconName } from "@/components/icon.component";
import { SALES_STOPPED, SalesStoppedContext } from "@/components/sales-stopped.context";
import { Columns, Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { useIsWide } from "@/components/theme";

export type TileName = Exclude<keyof Dashboard, "nextStep">;

const TILES: {
	name: TileName;
	label: string;
	note: string;
	icon: IconName;
	format(value: number): string;
}[] = [
	{
		name: "revenueToday",
		label: "Revenue",
		note: "Booked today",
		icon: "wallet-outline",
		format: (value) => formatRupees(Math.round(value)),
	},
	{
		name: "seatsSoldToday",
		label: "Seats sold",
		note: "Booked today",
		icon: "ticket-outline",
		format: formatCount,
	},
	{
		name: "avgOccupancyPct",
		label: "Occupancy",
		note: "Trips leaving today",
		icon: "people-outline",
		format: (value) => `${value}%`,
	},
	{
		name: "activeTrips",
		label: "Active trips",
		note: "On the road now",
		icon: "navigate-outline",
		format: formatCount,
	},
	{
		name: "unreadReviews",
		label: "Unread reviews",
		note: "From passengers",
		icon: "star-outline",
		format: formatCount,
	},
	{
		name: "runningOffers",
		label: "Running offers",
		note: "On sale now",
		icon: "pricetags-outline",
		format: formatCount,
	},
];

const LONG_FIGURE = 8;
const ONE_ROW_FROM = 1280;

export const DashboardTiles = ({
	figures,
	onTilePress,
}: {
	figures: Dashboard;
	onTilePress(name: TileName): void;
}): ReactElement => {
	const { width } = useWindowDimensions();
	const isInThrees = useIsWide() && width < ONE_ROW_FROM;
	const areSalesStopped = useContext(SalesStoppedContext);
	return (
		<Columns minWidth={isInThrees ? "30%" : 140}>
			{TILES.map(({ name, label, note, icon, format }) => {
				const figure = format(figures[name]);
				return (
					<Card key={name} onPress={() => onTilePress(name)} style={styles.tile}>
						<Row gap={6}>
							<Icon name={icon} tone="primary" size={18} />
							<Text variant="label" style={styles.label}>
								{label}
							</Text>
						</Row>
						<Stack gap={0}>
							<Text
								variant="figure"
								tone="primary"
								style={!isInThrees && figure.length > LONG_FIGURE && styles.longFigure}
							>
								{figure}
							</Text>
							<Text variant="caption" tone="hint">
								{areSalesStopped && name === "runningOffers" ? SALES_STOPPED.label : note}
							</Text>
						</Stack>
					</Card>
				);
			})}
		</Columns>
	);
};

const styles = StyleSheet.create({
	tile: { flexGrow: 1 },
	label: { flexShrink: 1 },
	longFigure: { fontSize: 20 },
});
