import { formatInstant } from "@bus-console/domain/calendar";
import { type TripLogEntry, tripLogEndpoints } from "@bus-console/domain/contract/trip-log";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import type { IconName } from "@/components/icon.component";
import { ListRow } from "@/components/list-row.component";
import { Text } from "@/components/text.component";
import { useQuery } from "@/store/use-query";

const SHOWN = 50;

const KINDS: Record<TripLogEntry["kind"], { name: string; icon: IconName }> = {
	bus: { name: "Bus", icon: "bus-outline" },
	driver: { name: "Driver", icon: "person-outline" },
	time: { name: "Departure", icon: "time-outline" },
};

const detailOf = ({ by, at, isHandover, relievedBusKm }: TripLogEntry): string =>
	[
		by,
		formatInstant(at),
		isHandover &&
			(relievedBusKm === null ? "on the road" : `on the road, after ${Math.round(relievedBusKm)} km`),
	]
		.filter(Boolean)
		.join(" · ");

/** A trip's changes of bus, driver and time. Most trips have none, and show nothing. */
export const TripChangesCard = ({ tripId }: { tripId: string }): ReactElement | null => {
	const { data } = useQuery(tripLogEndpoints.list, { id: tripId, query: { limit: SHOWN } });
	if (!data?.items.length) return null;
	return (
		<Card title="Changes">
			{data.items.map((entry) => (
				<ListRow
					key={entry.id}
					icon={KINDS[entry.kind].icon}
					label={`${KINDS[entry.kind].name}: from ${entry.before} to ${entry.after}`}
					detail={detailOf(entry)}
				/>
			))}
			{data.nextCursor ? <Text tone="hint">{`These are the latest ${SHOWN}.`}</Text> : null}
		</Card>
	);
};
