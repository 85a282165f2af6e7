import { formatClockFrom, formatDuration, type Instant, MINUTE } from "@bus-console/domain/calendar";
import type { Position, Trail } from "@bus-console/domain/contract/tracking";
import { minutesBetween } from "@bus-console/domain/live/wording";
import { formatCount } from "@bus-console/domain/money";
import { SIGNAL_LOST_AFTER } from "@bus-console/domain/tracking/fix";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { IconButton } from "@/components/button.component";
import { Notice } from "@/components/notice.component";
import { Slider } from "@/components/slider.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { usePlayback } from "./use-playback";

export interface Replay {
	/** Null for the end of the trail. */
	at: Instant | null;
	/** The last position at or before that moment. */
	position: Position | undefined;
	onChange(at: Instant): void;
}

interface TrailReplayProps {
	trail: Trail;
	replay: Replay;
	departAt: string;
}

const describe = ({ recordedAt, speedKmh }: Position, at: Instant, departAt: string): string => {
	if (at - Date.parse(recordedAt) > SIGNAL_LOST_AFTER)
		return `last seen ${formatClockFrom(departAt, recordedAt)}`;
	return speedKmh === null ? "speed unknown" : `${Math.round(speedKmh)} km/h`;
};

interface ScrubberProps {
	step: number;
	lastStep: number;
	moment: string;
	onStep(step: number): void;
}

const Scrubber = ({ step, lastStep, moment, onStep }: ScrubberProps): ReactElement => {
	const { isPlaying, toggle } = usePlayback(step, lastStep, onStep);
	return (
		<Row gap={4}>
			<IconButton
				icon={isPlaying ? "pause" : "play"}
				label={isPlaying ? "Pause the replay" : "Replay the trip"}
				onPress={toggle}
			/>
			<Stack grow>
				<Slider label="Time of the trip" value={step} max={lastStep} valueText={moment} onChange={onStep} />
			</Stack>
		</Row>
	);
};

/** Moves the bus along a finished trail, a minute a step. */
export const TrailReplay = ({ trail, replay, departAt }: TrailReplayProps): ReactElement => {
	const [first, last] = [trail.points[0], trail.points.at(-1)];
	if (!first || !last || !replay.position)
		return (
			<Notice
				tone="basic"
				message={
					trail.removed
						? `The trail was removed after ${countOf(trail.keptDays, "day")}. Its stop times are kept.`
						: "No positions were recorded on this trip."
				}
			/>
		);
	const [from, to] = [Date.parse(first.recordedAt), Date.parse(last.recordedAt)];
	const at = Math.min(to, replay.at ?? to);
	const moment = `${formatClockFrom(departAt, at)} · ${describe(replay.position, at, departAt)}`;
	const stepOf = (instant: Instant): number => Math.ceil((instant - from) / MINUTE);

	return (
		<Stack gap={0}>
			<Row spread wrap>
				<Text variant="strong">{moment}</Text>
				<Text variant="caption" tone="hint">
					{`${formatCount(Math.round(trail.distanceKm))} km in ${formatDuration(minutesBetween(first.recordedAt, last.recordedAt))}`}
				</Text>
			</Row>
			<Scrubber
				step={stepOf(at)}
				lastStep={Math.max(1, stepOf(to))}
				moment={moment}
				onStep={(step) => replay.onChange(from + step * MINUTE)}
			/>
		</Stack>
	);
};
