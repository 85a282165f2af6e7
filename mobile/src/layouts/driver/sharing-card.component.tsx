import { formatClock } from "@bus-console/domain/calendar";
import type { Circumstances, SharingStatus } from "@bus-console/domain/sharing/status";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button.component";
import { Icon, type IconName } from "@/components/icon.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { GUTTER, RADIUS, tintColor, type Tone, useColors } from "@/components/theme";

interface SharingCardProps {
	status: SharingStatus;
	waiting: Circumstances["waiting"];
	isRunning: boolean;
	isBrowser: boolean;
	isStorageFull: boolean;
	onRetryPress(): unknown;
}

/** "Start, 3 positions and End", or "" when nothing is waiting. */
export const waitingWords = ({ positions, startsAndEnds }: Circumstances["waiting"]): string =>
	[
		startsAndEnds.includes("start") && "Start",
		positions > 0 && countOf(positions, "position"),
		startsAndEnds.includes("end") && "End",
	]
		.filter(Boolean)
		.join(", ")
		.replace(/(.*), /, "$1 and ");

const offlineDetail = (isRunning: boolean, isBrowser: boolean): string => {
	if (isRunning) return "Saved here, and sent when the signal is back.";
	return `Your location is no longer recorded. ${isBrowser ? "Keep this page open" : "You can close the app"}: the rest is sent when the signal is back.`;
};

const wordsFor = ({
	status,
	waiting,
	isRunning,
	isBrowser,
}: SharingCardProps): { tone: Tone; icon: IconName; title: string; detail: string } => {
	switch (status.kind) {
		case "idle":
			return {
				tone: "basic",
				icon: "location-outline",
				title: "Not sharing",
				detail: "Your location is shared only during a trip.",
			};
		case "sharing":
			return {
				tone: "success",
				icon: "radio-outline",
				title: "Sharing location",
				detail: "The office can see the bus.",
			};
		case "offline":
			return {
				tone: "warning",
				icon: "cloud-offline-outline",
				title: `Offline: ${waitingWords(waiting) || "nothing"} waiting`,
				detail: offlineDetail(isRunning, isBrowser),
			};
		case "server":
			return {
				tone: "warning",
				icon: "cloud-offline-outline",
				title: `Server trouble: ${waitingWords(waiting)} waiting`,
				detail: "Saved here, and sent in order when the server takes them.",
			};
		case "refused":
			return {
				tone: "danger",
				icon: "alert-circle-outline",
				title: `The server refused the last ${status.count === 1 ? "position" : countOf(status.count, "position")}`,
				detail: "The office is not seeing the bus move. If this goes on, call the office.",
			};
		case "no_fix":
			return {
				tone: "warning",
				icon: "locate-outline",
				title:
					status.since === null
						? "Finding the bus's position"
						: `No position since ${formatClock(status.since)}`,
				detail: "Keep the phone near the windscreen, where it can see the sky.",
			};
		case "not_sharing":
			return { tone: "danger", icon: "alert-circle-outline", title: "Not sharing", detail: status.reason };
	}
};

export const SharingCard = (props: SharingCardProps): ReactElement => {
	const { status, waiting, isRunning, isBrowser, isStorageFull, onRetryPress } = props;
	const { tone, icon, title, detail } = wordsFor(props);
	const isStalled = status.kind === "no_fix" || status.kind === "not_sharing";
	const unsent = waitingWords(waiting);
	const notes = [
		isStalled && unsent && `${unsent} waiting to be sent.`,
		isStorageFull && "Storage is full, so new positions are lost if the app closes. Free some space.",
		isBrowser && isRunning && "A browser shares only while this page is open and on screen.",
	];
	return (
		<Stack style={[styles.card, { backgroundColor: useColors()(tintColor(tone)) }]}>
			<Row gap={12} role="status" aria-live="polite">
				<Icon name={icon} tone={tone} size={28} />
				<Stack grow gap={2}>
					<Text variant="title" tone={tone}>
						{title}
					</Text>
					<Text variant="caption">{[detail, ...notes].filter(Boolean).join(" ")}</Text>
				</Stack>
			</Row>
			{status.kind === "not_sharing" && status.canRetry && (
				<Button label="Try again" onPress={onRetryPress} />
			)}
		</Stack>
	);
};

const styles = StyleSheet.create({ card: { padding: GUTTER, borderRadius: RADIUS } });
