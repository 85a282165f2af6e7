import {
	addDays,
	type Day,
	dayOf,
	formatClock,
	formatClockFrom,
	formatDay,
	formatInstant,
} from "@bus-console/domain/calendar";
import { type CounterRide, rideEndpoints, rideQuery } from "@bus-console/domain/contract/rides";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { formatRupees } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import { type ReactElement, useContext, useState } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { CityBox } from "@/components/form/city-field.component";
import { DateBox } from "@/components/form/date-field.component";
import { useSettled } from "@/components/form/search-box.component";
import { SalesStoppedContext } from "@/components/sales-stopped.context";
import { Screen } from "@/components/screen.component";
import { Columns, Row } from "@/components/stack.component";
import { EmptyState, Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useQuery } from "@/store/use-query";

/** A passenger who asks for tonight's bus also means one that calls before this time tomorrow. */
const NIGHT_ENDS = "05:00";
const KEPT_CURRENT = { isFleeting: true, pollMs: 30_000 };

const shortDay = (day: Day): string => formatDay(day, "EEE d MMM");

const RideCard = ({ ride, onPress }: { ride: CounterRide; onPress(): void }): ReactElement => (
	<Card
		title={`${formatInstant(ride.boardsAt)} – ${formatClockFrom(ride.boardsAt, ride.arrivesAt)}`}
		accessory={<Text variant="strong">{formatRupees(ride.fare)}</Text>}
		onPress={ride.seatsLeft > 0 ? onPress : undefined}
	>
		<Text
			variant="caption"
			tone="hint"
		>{`${ride.fromStopName} to ${ride.toStopName} · ${ride.busName}`}</Text>
		<Row wrap gap={6}>
			<Tag
				label={ride.seatsLeft > 0 ? `${countOf(ride.seatsLeft, "seat")} left` : "Full"}
				tone={ride.seatsLeft > 0 ? "primary" : "danger"}
			/>
			<Tag label={ride.busClass} />
		</Row>
	</Card>
);

export const FindRideScene = ({ navigation }: SceneProps<"FindRide">): ReactElement => {
	const today = dayOf(Date.now());
	const baseCity = useQuery(operatorEndpoints.read, {}).data?.baseCity ?? "";
	const [from = baseCity, setFrom] = useState<string>();
	const [to, setTo] = useState("");
	const [date, setDate] = useState<Day | null | undefined>(today);
	const query = rideQuery.safeParse({ from: useSettled(from), to: useSettled(to), date }).data;
	const nextDay = query && { ...query, date: addDays(query.date, 1) };
	const rides = useQuery(rideEndpoints.search, query ? { query } : null, KEPT_CURRENT);
	const nextRides =
		useQuery(rideEndpoints.search, nextDay ? { query: nextDay } : null, KEPT_CURRENT).data?.items ?? [];
	const afterMidnight = nextRides.filter(({ boardsAt }) => formatClock(boardsAt) < NIGHT_ENDS);
	const cardOf = (ride: CounterRide): ReactElement => {
		const { tripId, fromStopId, toStopId } = ride;
		return (
			<RideCard
				key={tripId}
				ride={ride}
				onPress={() => navigation.navigate("CounterSale", { tripId, fromStopId, toStopId })}
			/>
		);
	};

	if (useContext(SalesStoppedContext))
		return (
			<Screen title="Sell">
				<EmptyState
					icon="lock-closed-outline"
					title="Sales have stopped"
					message="The company's deletion is pending."
				/>
			</Screen>
		);
	return (
		<Screen title="Sell">
			<Card>
				<Columns minWidth={200}>
					<CityBox
						label="From"
						value={from}
						onChange={setFrom}
						// The base city may arrive late, and must not land in what is being typed.
						onFocus={() => setFrom(from)}
					/>
					<CityBox label="To" value={to} onChange={setTo} />
					<DateBox label="Date" value={date} from={today} onChange={setDate} />
				</Columns>
			</Card>
			{query && nextDay && (
				<Loaded query={rides}>
					{({ items }) =>
						items.length + afterMidnight.length === 0 ? (
							<EmptyState
								icon="search-outline"
								title="No bus matches"
								message={`None is still to board in ${query.from} for ${query.to} on ${shortDay(query.date)}.`}
								action={
									nextRides.length > 0 && {
										label: `Show ${shortDay(nextDay.date)}`,
										onPress: () => setDate(nextDay.date),
									}
								}
							/>
						) : (
							<>
								{items.map(cardOf)}
								{afterMidnight.length > 0 && (
									<Text accessibilityRole="header" variant="label" tone="hint">
										That night, after midnight
									</Text>
								)}
								{afterMidnight.map(cardOf)}
							</>
						)
					}
				</Loaded>
			)}
		</Screen>
	);
};
