import { formatDuration } from "@bus-console/domain/calendar";
import type { LearnedOffsets } from "@bus-console/domain/contract/tracking";
import type { DraftStop } from "@bus-console/domain/routes/draft";
import { countOf } from "@bus-console/domain/words";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { ListRow } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Text } from "@/components/text.component";

/** A smaller difference is not worth a new timetable. */
const NOTABLE_MINUTES = 2;

interface LearnedTimesProps {
	learned: LearnedOffsets;
	stops: readonly DraftStop[];
	onAccept(): void;
}

/** Offers the times at which finished trips really reached the stops, while the draft's differ from them. */
export const LearnedTimes = ({ learned, stops, onAccept }: LearnedTimesProps): ReactElement | null => {
	const [isOpen, setIsOpen] = useState(false);
	const realById = new Map(learned.stops.map((stop) => [stop.stopId, stop.learnedOffsetMin]));
	const changes = stops.flatMap(({ id, name, offsetMin }) => {
		const real = realById.get(id);
		return real === undefined || offsetMin === null || real === offsetMin
			? []
			: [{ id, name, offsetMin, real }];
	});
	if (!changes.some(({ offsetMin, real }) => Math.abs(real - offsetMin) >= NOTABLE_MINUTES)) return null;

	const onAcceptPress = (): void => {
		setIsOpen(false);
		onAccept();
	};
	return (
		<>
			<Notice
				icon="time-outline"
				message={`The last ${learned.tripCount} trips reached ${countOf(changes.length, "stop")} at other times than these.`}
				action={{ label: "Review", onPress: () => setIsOpen(true) }}
			/>
			{isOpen && (
				<Sheet
					title="Times from real arrivals"
					onClose={() => setIsOpen(false)}
					footer={<Button label="Use the real times" onPress={onAcceptPress} />}
				>
					<Text tone="hint">{`When the bus usually arrived, counted from the start, over ${learned.tripCount} finished trips.`}</Text>
					{changes.map(({ id, name, offsetMin, real }) => (
						<ListRow
							key={id}
							label={name}
							detail={`${formatDuration(Math.abs(real - offsetMin))} ${real > offsetMin ? "later" : "earlier"} than planned`}
							accessory={<Text variant="strong">{formatDuration(real)}</Text>}
						/>
					))}
				</Sheet>
			)}
		</>
	);
};
