import { formatClockFrom } from "@bus-console/domain/calendar";
import { REPORT_LABELS } from "@bus-console/domain/contract/driver-reports";
import type { Motion, TripProblem, TripStatus } from "@bus-console/domain/contract/tracking";
import { formatAge, formatDelay, formatMissedStop, formatMotion } from "@bus-console/domain/live/wording";
import { formatCount } from "@bus-console/domain/money";
import type { ReactElement } from "react";

import { Tag } from "@/components/chip.component";
import type { IconName } from "@/components/icon.component";
import { Meter } from "@/components/meter.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import type { Tone } from "@/components/theme";
import { NOTICE_LOOKS } from "@/layouts/notices/notice-card.component";

const MOTION_LOOKS: Record<Motion, { icon: IconName; tone: Tone }> = {
	not_started: { icon: "time-outline", tone: "basic" },
	no_position: { icon: "locate-outline", tone: "basic" },
	moving: { icon: "navigate", tone: "success" },
	stopped: { icon: "pause", tone: "primary" },
	signal_lost: { icon: "cloud-offline-outline", tone: "basic" },
	arrived: { icon: "flag", tone: "primary" },
	finished: { icon: "flag-outline", tone: "basic" },
};

/** The other problems are told by the tags for the motion, the delay and each missed stop. */
const NAMED_PROBLEMS: TripProblem[] = ["speeding", "off_route", "long_halt", "next_trip_at_risk"];

/** The colour of a bus, on the map and in the list alike. */
export const toneOfTrip = ({ problems: [worst], motion }: TripStatus): Tone =>
	worst ? NOTICE_LOOKS[worst].tone : MOTION_LOOKS[motion].tone;

interface TripTagsProps {
	status: TripStatus & { speedKmh?: number | null };
	now: string;
	/** Leaves out what is going well. */
	onlyProblems?: boolean;
}

export const TripTags = ({ status, now, onlyProblems }: TripTagsProps): ReactElement => {
	const { problems, delayMin, missedStops } = status;
	// A phone that has sent nothing since Start is lost too.
	const motion = status.signalLost ? "signal_lost" : status.motion;
	const motionProblem = problems.find((problem) => problem === "not_started" || problem === "signal_lost");
	// A speed that is over the limit must not be green.
	const tintedBy = motionProblem ?? problems.find((problem) => problem === "speeding");
	const isLate = problems.includes("late");
	// With no fresh position, "On time" would be a guess.
	const showsDelay = isLate || (!onlyProblems && ["moving", "stopped", "arrived"].includes(motion));
	const showsMotion = !onlyProblems || motionProblem !== undefined || motion === "arrived";
	return (
		<Row wrap gap={6}>
			{status.reported && (
				<Tag
					label={`${REPORT_LABELS[status.reported]} reported`}
					icon={NOTICE_LOOKS.driver_report.icon}
					tone={NOTICE_LOOKS.driver_report.tone}
				/>
			)}
			{showsMotion && (
				<Tag
					label={formatMotion({ ...status, motion }, now)}
					{...MOTION_LOOKS[motion]}
					{...(tintedBy && { tone: NOTICE_LOOKS[tintedBy].tone })}
				/>
			)}
			{showsDelay && <Tag label={formatDelay(delayMin)} tone={isLate ? NOTICE_LOOKS.late.tone : "basic"} />}
			{NAMED_PROBLEMS.filter((problem) => problems.includes(problem)).map((problem) => (
				<Tag key={problem} label={NOTICE_LOOKS[problem].title} tone={NOTICE_LOOKS[problem].tone} />
			))}
			{missedStops.map((stop) => (
				<Tag
					key={stop.problem + stop.stopId}
					label={formatMissedStop(stop)}
					tone={NOTICE_LOOKS[stop.problem].tone}
				/>
			))}
		</Row>
	);
};

interface TripOutlookProps {
	status: TripStatus;
	departAt: string;
	recordedAt: string | undefined;
	now: string;
}

/** Where a running trip is, how far it has come, where it is due next, and how fresh that news is. */
export const TripOutlook = ({ status, departAt, recordedAt, now }: TripOutlookProps): ReactElement => {
	const { percent, kmLeft, nextStop, place, signalLost, problems } = status;
	return (
		<Stack gap={6}>
			{place ? <Text>{signalLost ? `Last seen: ${place}` : place}</Text> : null}
			<Meter percent={percent} tone={signalLost ? "basic" : "primary"} />
			<Row spread wrap gap={0}>
				<Text variant="caption" tone="hint">
					{`${Math.floor(percent)}% · ${formatCount(Math.round(kmLeft))} km left`}
				</Text>
				<Text variant="caption" tone={problems.includes("signal_lost") ? "danger" : "hint"}>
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
