import { formatClockFrom } from "@bus-console/domain/calendar";
import type { Motion, TripProblem, TripStatus as Status } from "@bus-console/domain/contract/tracking";
import { formatAge, formatDelay, formatMotion } from "@bus-console/domain/live/wording";
import { formatCount } from "@bus-console/domain/money";
import type { ReactElement } from "react";

import { Tag } from "@/components/chip.component";
import type { IconName } from "@/components/icon.component";
import { Meter } from "@/components/meter.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import type { Tone } from "@/components/theme";

/** What the live list and a trip's progress both say. */
export type TripStatus = Status;

const PROBLEM_TONES: Record<TripProblem, Tone> = {
	not_started: "danger",
	signal_lost: "danger",
	speeding: "danger",
	off_route: "danger",
	skipped_stop: "danger",
	left_early: "danger",
	long_halt: "warning",
	next_trip_at_risk: "warning",
	late: "warning",
};

const MOTION_LOOKS: Record<Motion, { icon: IconName; tone: Tone }> = {
	not_started: { icon: "time-outline", tone: "basic" },
	no_position: { icon: "locate-outline", tone: "basic" },
	moving: { icon: "navigate", tone: "success" },
	stopped: { icon: "pause", tone: "primary" },
	signal_lost: { icon: "cloud-offline-outline", tone: "danger" },
	arrived: { icon: "flag", tone: "success" },
	finished: { icon: "flag-outline", tone: "basic" },
};

/** The colour of a bus, on the map and in the list alike. */
export const toneOfTrip = ({ problems: [worst], motion }: TripStatus): Tone =>
	worst ? PROBLEM_TONES[worst] : MOTION_LOOKS[motion].tone;

export const TripTags = ({ status, now }: { status: TripStatus; now: string }): ReactElement => {
	const { problems, delayMin } = status;
	// A phone that has sent nothing since Start is lost too.
	const motion = status.signalLost ? "signal_lost" : status.motion;
	const isLate = problems.includes("late");
	// With no fresh position, "On time" would be a guess.
	const showsDelay = isLate || motion === "moving" || motion === "stopped";
	return (
		<Row wrap gap={6}>
			<Tag
				label={formatMotion({ ...status, motion }, now)}
				{...MOTION_LOOKS[motion]}
				{...(problems.includes("not_started") && { tone: PROBLEM_TONES.not_started })}
			/>
			{showsDelay && <Tag label={formatDelay(delayMin)} tone={isLate ? PROBLEM_TONES.late : "basic"} />}
			{problems.includes("off_route") && <Tag label="Off route" tone={PROBLEM_TONES.off_route} />}
			{problems.includes("next_trip_at_risk") && (
				<Tag label="Next trip at risk" tone={PROBLEM_TONES.next_trip_at_risk} />
			)}
		</Row>
	);
};

interface TripOutlookProps {
	status: TripStatus;
	departAt: string;
	recordedAt: string | undefined;
	now: string;
}

/** How far a running trip has come, where it is due next, and how fresh that news is. */
export const TripOutlook = ({ status, departAt, recordedAt, now }: TripOutlookProps): ReactElement => {
	const { percent, kmLeft, nextStop, signalLost } = status;
	return (
		<Stack gap={6}>
			<Meter percent={percent} tone={signalLost ? "basic" : "primary"} />
			<Row spread wrap gap={0}>
				<Text variant="caption" tone="hint">
					{`${Math.floor(percent)}% · ${formatCount(Math.round(kmLeft))} km left`}
				</Text>
				<Text variant="caption" tone={signalLost ? "danger" : "hint"}>
					{recordedAt ? `Seen ${formatAge(recordedAt, now)}` : "The phone has sent nothing"}
				</Text>
			</Row>
			{nextStop && (
				<Text variant="label" tone={signalLost ? "hint" : "basic"}>
					{`Next: ${nextStop.name}, ${signalLost ? "perhaps " : ""}${formatClockFrom(departAt, nextStop.etaAt)}`}
				</Text>
			)}
		</Stack>
	);
};
