import { formatClockFrom, formatDuration, type Instant } from "@bus-console/domain/calendar";
import type { DrivingLog, LogEntry, TripFigures } from "@bus-console/domain/contract/tracking";
import { formatDelay } from "@bus-console/domain/live/wording";
import { toMinutes } from "@bus-console/domain/tracking/status";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { Icon, type IconName } from "@/components/icon.component";
import { Fact, ListRow } from "@/components/list-row.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import type { Tone } from "@/components/theme";
import { NOTICE_LOOKS } from "@/layouts/notices/notice-card.component";

const FIRST_SHOWN = 8;

/** How an entry looks in the list, on the map and on the replay's slider. */
export const lookOfEntry = ({
	kind,
	from,
	to,
	isAlert,
}: LogEntry): { title: string; icon: IconName; tone: Tone } => {
	if (kind !== "halt") return { ...NOTICE_LOOKS[kind], ...(!isAlert && { tone: "basic" }) };
	const title = to ? `Halt, ${formatDuration(toMinutes(Date.parse(to) - Date.parse(from)))}` : "Halt";
	return { title, icon: "pause", tone: "basic" };
};

const Figures = ({
	departureDelayMin,
	arrivalDelayMin,
	topSpeedKmh,
	halts,
	haltMin,
}: TripFigures): ReactElement => (
	<Stack gap={4}>
		{departureDelayMin !== null && <Fact label="Departure" value={formatDelay(departureDelayMin)} />}
		{arrivalDelayMin !== null && <Fact label="Arrival" value={formatDelay(arrivalDelayMin)} />}
		{topSpeedKmh !== null && <Fact label="Top speed" value={`${Math.round(topSpeedKmh)} km/h`} />}
		{halts > 0 && <Fact label="Halts" value={`${halts}, for ${formatDuration(haltMin)}`} />}
	</Stack>
);

interface DrivingLogViewProps {
	log: DrivingLog;
	departAt: string;
	/** Given when there is a replay to move. */
	onShow?(at: Instant): void;
}

export const DrivingLogView = ({
	log: { figures, entries },
	departAt,
	onShow,
}: DrivingLogViewProps): ReactElement | null => {
	const [showsAll, setShowsAll] = useState(false);
	if (entries.length === 0 && figures.topSpeedKmh === null && figures.departureDelayMin === null) return null;
	// Ordinary halts give way first, so that no alert is out of sight.
	const isShortened = !showsAll && entries.length > FIRST_SHOWN;
	const shown = isShortened ? entries.filter(({ isAlert }) => isAlert) : entries;
	return (
		<Stack gap={8}>
			<Text accessibilityRole="header" variant="label" tone="hint">
				Driving log
			</Text>
			<Figures {...figures} />
			{shown.map((entry) => {
				const { icon, tone } = lookOfEntry(entry);
				const times = [entry.from, entry.to].flatMap((at) => (at ? [formatClockFrom(departAt, at)] : []));
				return (
					<Row key={entry.kind + entry.from + entry.text} gap={12}>
						<Icon name={icon} tone={tone === "basic" ? "hint" : tone} />
						<Stack grow>
							<ListRow
								label={entry.text}
								detail={[...new Set(times)].join(" to ")}
								accessory={onShow ? <Icon name="play-circle-outline" tone="hint" /> : null}
								onPress={onShow && (() => onShow(Date.parse(entry.from)))}
							/>
						</Stack>
					</Row>
				);
			})}
			{shown.length < entries.length && (
				<Button
					label="Show the halts too"
					appearance="ghost"
					size="small"
					onPress={() => setShowsAll(true)}
				/>
			)}
		</Stack>
	);
};
