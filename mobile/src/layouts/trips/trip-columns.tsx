import { formatInstant } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import type { Trip } from "@bus-console/domain/contract/trips";
import { formatRupees } from "@bus-console/domain/money";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { DeskColumn } from "@/components/desk-rows.component";
import { Meter } from "@/components/meter.component";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { tripHours, TripStateTag } from "./trip-card.component";

const driverOf = (trip: Trip): ReactNode =>
	trip.needsDriver ? (
		<Text variant="caption" tone="warning">
			No driver
		</Text>
	) : (
		(trip.driverName ?? "None")
	);

const loadOf = (trip: Trip): ReactNode =>
	trip.state !== "cancelled" && (
		<Stack gap={2} style={styles.whole}>
			<Text variant="caption" numberOfLines={1}>{`${trip.seatsSold} of ${trip.seats} sold`}</Text>
			<Meter percent={trip.occupancyPct} />
		</Stack>
	);

/** `newsOf` says how a running bus is doing, in place of its state. */
export const tripColumns = (newsOf: (trip: Trip) => ReactNode): DeskColumn<Trip>[] => [
	{ label: "Day", share: 1.35, cell: (trip) => formatInstant(trip.departAt, "EEE d MMM") },
	{ label: "Time", share: 1.75, cell: tripHours },
	{ label: "Route", share: 3.4, cell: routeLabel },
	{ label: "Bus", share: 1.55, isExtra: true, cell: (trip) => trip.regNo },
	{ label: "Driver", share: 1.7, cell: driverOf },
	{ label: "Seats", share: 1.85, cell: loadOf },
	{
		label: "Fare",
		share: 0.95,
		isExtra: true,
		isNumeric: true,
		cell: ({ fareOnSale }) => (fareOnSale === undefined ? "" : formatRupees(fareOnSale)),
	},
	{ label: "State", share: 2.4, cell: (trip) => newsOf(trip) || <TripStateTag state={trip.state} /> },
];

const styles = StyleSheet.create({ whole: { alignSelf: "stretch" } });
