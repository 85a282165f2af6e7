import { formatClock, formatClockFrom } from "@bus-console/domain/calendar";
import type { DrivingLog, Trail, TripProgress } from "@bus-console/domain/contract/tracking";
import type { Trip } from "@bus-console/domain/contract/trips";
import { formatRoadLearning } from "@bus-console/domain/live/wording";
import { memo, type ReactElement } from "react";

import { Notice } from "@/components/notice.component";
import { Stack } from "@/components/stack.component";
import { Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import type { Loadable } from "@/services/loadable";

import { DrivingLogView } from "./driving-log.component";
import { NotUpdating } from "./not-updating.component";
import { StopTimes } from "./stop-times.component";
import { type Replay, TrailReplay } from "./trail-replay.component";
import { TripOutlook, TripTags } from "./trip-status.component";

export interface TripProgressViewProps {
	trip: Trip;
	progress: Loadable<TripProgress>;
	trail: Loadable<Trail>;
	log: DrivingLog | undefined;
	replay: Replay;
	onEndPress(): unknown;
}

// Up to 200 rows each, which the slider must not redraw.
const SteadyStopTimes = memo(StopTimes);
const SteadyLog = memo(DrivingLogView);

const silenceWords = ({ position, inUsualDeadZone }: TripProgress): string => {
	if (!position)
		return "Arrival times are stale: no position has come. Ask the driver to check that location sharing is on.";
	const usual = inUsualDeadZone ? " This route's buses usually lose the signal here." : "";
	return `Arrival times are stale: no position since ${formatClock(position.recordedAt)}.${usual} The phone sends what it saved once it has a signal.`;
};

const automaticEndWords = ({ departAt, endedAt }: Trip, { arrivedAt }: TripProgress): string =>
	[
		`Nobody pressed End, so this trip ended by itself at ${formatClockFrom(departAt, endedAt ?? departAt)}.`,
		arrivedAt
			? `The bus arrived at ${formatClockFrom(departAt, arrivedAt)}.`
			: "The bus was not seen at its last stop.",
	].join(" ");

const Details = ({
	trip,
	progress,
	trail,
	log,
	replay,
	onEndPress,
}: Omit<TripProgressViewProps, "progress"> & { progress: TripProgress }): ReactElement => {
	const { motion, state, position, signalLost, roadLearnedFrom, now } = progress;
	const { departAt } = trip;
	const hasReplay = motion === "finished" && replay.position !== undefined;
	return (
		<Stack>
			{trip.endedAutomatically && <Notice tone="basic" message={automaticEndWords(trip, progress)} />}
			{motion === "finished" ? (
				<Loaded query={trail}>
					{(data) => (
						<TrailReplay trail={data} entries={log?.entries ?? []} replay={replay} departAt={departAt} />
					)}
				</Loaded>
			) : (
				<TripTags status={{ ...progress, speedKmh: position?.speedKmh }} now={now} />
			)}
			{motion === "arrived" ? (
				<Notice
					icon="flag-outline"
					message="The bus has arrived, and nobody has ended the trip."
					action={{ label: "End it", edits: true, onPress: onEndPress }}
				/>
			) : (
				state === "in_progress" && (
					<TripOutlook status={progress} departAt={departAt} recordedAt={position?.recordedAt} now={now} />
				)
			)}
			{signalLost && (
				<Notice tone={progress.inUsualDeadZone ? "basic" : "warning"} message={silenceWords(progress)} />
			)}
			<SteadyStopTimes progress={progress} departAt={departAt} />
			{log && <SteadyLog log={log} departAt={departAt} onShow={hasReplay ? replay.onChange : undefined} />}
			{roadLearnedFrom !== null && (
				<Text variant="caption" tone="hint">
					{`${formatRoadLearning(roadLearnedFrom)}. Until then distances are rough, and there is no Off route alert.`}
				</Text>
			)}
		</Stack>
	);
};

export const TripProgressView = ({ progress, ...rest }: TripProgressViewProps): ReactElement => (
	<>
		{progress.data?.motion !== "finished" && <NotUpdating query={progress} />}
		<Loaded query={progress}>{(data) => <Details {...rest} progress={data} />}</Loaded>
	</>
);
