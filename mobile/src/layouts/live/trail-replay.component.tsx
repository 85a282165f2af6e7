import { formatClockFrom, formatDuration, type Instant, MINUTE } from "@bus-console/domain/calendar";
import type { LogEntry, Position, Trail } from "@bus-console/domain/contract/tracking";
import { minutesBetween } from "@bus-console/domain/live/wording";
import { formatCount } from "@bus-console/domain/money";
import { SIGNAL_LOST_AFTER } from "@bus-console/domain/tracking/fix";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/button.component";
import { Notice } from "@/components/notice.component";
import { Slider } from "@/components/slider.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { textColor, type Tone, useColors } from "@/components/theme";

import { lookOfEntry } from "./driving-log.component";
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
	entries: readonly LogEntry[];
	replay: Replay;
	departAt: string;
}

const describe = ({ recordedAt, speedKmh }: Position, at: Instant, departAt: string): string => {
	if (at - Date.parse(recordedAt) > SIGNAL_LOST_AFTER)
		return `last seen ${formatClockFrom(departAt, recordedAt)}`;
	return speedKmh === null ? "speed unknown" : `${Math.round(speedKmh)} km/h`;
};

/** A stretch of the slider, in steps. */
interface Mark {
	from: number;
	to: number;
	tone: Tone;
}

const Marks = ({ marks, lastStep }: { marks: Mark[]; lastStep: number }): ReactElement => {
	const color = useColors();
	const percent = (steps: number): `${number}%` => `${(100 * steps) / lastStep}%`;
	return (
		<View aria-hidden style={styles.marks}>
			{marks.map(({ from, to, tone }, index) => (
				<View
					key={index}
					style={[
						styles.mark,
						{
							left: percent(from),
							width: percent(to - from),
							backgroundColor: color(tone === "basic" ? "text-hint-color" : textColor(tone)),
						},
					]}
				/>
			))}
		</View>
	);
};

interface ScrubberProps {
	marks: Mark[];
	step: number;
	lastStep: number;
	moment: string;
	onStep(step: number): void;
}

const Scrubber = ({ step, lastStep, marks, moment, onStep }: ScrubberProps): ReactElement => {
	const { isPlaying, toggle } = usePlayback(step, lastStep, onStep);
	return (
		<Row gap={4}>
			<IconButton
				icon={isPlaying ? "pause" : "play"}
				label={isPlaying ? "Pause the replay" : "Replay the trip"}
				onPress={toggle}
			/>
			<Stack grow>
				<Marks marks={marks} lastStep={lastStep} />
				<Slider label="Time of the trip" value={step} max={lastStep} valueText={moment} onChange={onStep} />
			</Stack>
		</Row>
	);
};

/** Moves the bus along a finished trail, a minute a step. */
export const TrailReplay = ({ trail, entries, replay, departAt }: TrailReplayProps): ReactElement => {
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
	const within = (instant: Instant): Instant => Math.max(from, Math.min(to, instant));
	const at = within(replay.at ?? to);
	const moment = `${formatClockFrom(departAt, at)} · ${describe(replay.position, at, departAt)}`;
	const stepOf = (instant: Instant): number => Math.ceil((within(instant) - from) / MINUTE);
	// The longest first, so that a short one is drawn over it.
	const marks = entries
		.map((entry) => ({
			from: stepOf(Date.parse(entry.from)),
			to: stepOf(Date.parse(entry.to ?? entry.from)),
			tone: lookOfEntry(entry).tone,
		}))
		.sort((a, b) => b.to - b.from - (a.to - a.from));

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
				marks={marks}
				moment={moment}
				onStep={(step) => replay.onChange(from + step * MINUTE)}
			/>
		</Stack>
	);
};

const styles = StyleSheet.create({
	// Inset by half the slider's thumb, whose middle shows the time.
	marks: { position: "absolute", left: 8, right: 8, bottom: 8, pointerEvents: "none" },
	mark: { position: "absolute", minWidth: 4, height: 6, borderRadius: 2 },
});
