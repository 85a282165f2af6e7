import { formatClockFrom } from "@bus-console/domain/calendar";
import type { StopProgress, TripProgress } from "@bus-console/domain/contract/tracking";
import { formatDelay, minutesBetween } from "@bus-console/domain/live/wording";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { TimelineRow } from "@/components/timeline-row.component";

/** A halt worth a mention, such as a meal. */
const LONG_HALT_MIN = 5;

export const isBehind = ({ state }: StopProgress): boolean => state === "passed" || state === "skipped";

const noteOn = (stop: StopProgress, { motion, stale }: TripProgress): string => {
	const { state, actualAt, leftAt, delayMin } = stop;
	const hasEnded = motion === "finished";
	if (state === "skipped") return "Skipped";
	if (hasEnded && !actualAt) return "";
	// Before the start, or with no fresh position, "On time" would be a guess.
	const isGuess = !actualAt && (stale || motion === "not_started");
	const haltMin = actualAt && leftAt ? minutesBetween(actualAt, leftAt) : 0;
	return [
		state === "next" && !hasEnded && "Next",
		state === "passed" && !hasEnded && "Passed",
		delayMin !== null && !isGuess && formatDelay(delayMin),
		haltMin >= LONG_HALT_MIN && `stood ${haltMin} min`,
	]
		.filter(Boolean)
		.join(" · ");
};

/** Each stop's planned time beside its real or expected one. */
export const StopTimes = ({
	progress,
	departAt,
}: {
	progress: TripProgress;
	departAt: string;
}): ReactElement => {
	const { stops, stale, motion } = progress;
	const hasEnded = motion === "finished";
	const isRough = (stop: StopProgress): boolean =>
		stop.actualAt ? stop.isEstimated : stale && stop.etaAt !== null;

	return (
		<View>
			<Row aria-hidden>
				<Text variant="label" tone="hint" style={styles.name}>
					Stops
				</Text>
				<Text variant="label" tone="hint" style={styles.time}>
					Planned
				</Text>
				<Text variant="label" tone="hint" style={styles.time}>
					{hasEnded ? "Real" : "Arrival"}
				</Text>
			</Row>
			{stops.map((stop, index) => {
				const isGreyed = hasEnded ? stop.state !== "passed" : isBehind(stop);
				const at = stop.actualAt ?? stop.etaAt;
				const planned = formatClockFrom(departAt, stop.scheduledAt);
				const arrival = at ? `${isRough(stop) ? "~" : ""}${formatClockFrom(departAt, at)}` : "–";
				const note = noteOn(stop, progress);
				return (
					<TimelineRow
						key={stop.stopId}
						isFirst={index === 0}
						isLast={index === stops.length - 1}
						state={isGreyed ? "passed" : stop.state === "next" ? "next" : undefined}
					>
						<View
							accessible
							role="group"
							accessibilityLabel={`${stop.name}: planned ${planned}, arrival ${arrival}. ${note}`}
						>
							<Row style={styles.line}>
								<Text
									variant={stop.state === "next" && !hasEnded ? "strong" : "body"}
									tone={isGreyed ? "hint" : "basic"}
									style={styles.name}
								>
									{stop.name}
								</Text>
								<Text tone="hint" style={styles.time}>
									{planned}
								</Text>
								<Text
									variant={isGreyed || isRough(stop) ? "body" : "strong"}
									tone={isGreyed || isRough(stop) ? "hint" : "basic"}
									style={styles.time}
								>
									{arrival}
								</Text>
							</Row>
							{note ? (
								<Text variant="caption" tone={stop.state === "skipped" ? "danger" : "hint"}>
									{note}
								</Text>
							) : null}
						</View>
					</TimelineRow>
				);
			})}
			{stops.some(isRough) && (
				<Text variant="caption" tone="hint">
					~ is an estimate, made with no fresh position.
				</Text>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	line: { alignItems: "flex-start" },
	name: { flex: 1 },
	time: { minWidth: 72, textAlign: "right" },
});
