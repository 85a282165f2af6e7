import { formatClock } from "@bus-console/domain/calendar";
import type { Circumstances, SharingStatus } from "@bus-console/domain/sharing/status";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button.component";
import { Icon, type IconName } from "@/components/icon.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { GUTTER, RADIUS, tintColor, type Tone, useColors } from "@/components/theme";
import { t } from "@/services/language.service";

interface SharingCardProps {
	status: SharingStatus;
	waiting: Circumstances["waiting"];
	isRunning: boolean;
	isBrowser: boolean;
	isStorageFull: boolean;
	onRetryPress(): unknown;
}

/** "Start, 3 positions and End", or "" when nothing is waiting. */
export const waitingWords = ({ positions, startsAndEnds, hasReport }: Circumstances["waiting"]): string => {
	const parts = [
		startsAndEnds.includes("start") && t("sharing.start"),
		positions > 0 && t("sharing.positions", { count: positions }),
		hasReport && t("sharing.report"),
		startsAndEnds.includes("end") && t("sharing.end"),
	].filter(Boolean);
	const last = parts.pop() || "";
	return parts.length > 0 ? t("common.and", { first: parts.join(", "), last }) : last;
};

const offlineDetail = (isEndWaiting: boolean, isBrowser: boolean): string => {
	if (!isEndWaiting) return t("sharing.kept");
	return t(isBrowser ? "sharing.afterEndInBrowser" : "sharing.afterEnd");
};

const wordsFor = ({
	status,
	waiting,
	isRunning,
	isBrowser,
}: SharingCardProps): { tone: Tone; icon: IconName; title: string; detail: string } => {
	const unsent = waitingWords(waiting);
	switch (status.kind) {
		case "idle":
			return {
				tone: "basic",
				icon: "location-outline",
				title: t("sharing.off"),
				detail: t("sharing.idle"),
			};
		case "sharing":
			return {
				tone: "success",
				icon: "radio-outline",
				title: t("sharing.on"),
				detail: t("sharing.seen"),
			};
		case "offline":
			return {
				tone: "warning",
				icon: "cloud-offline-outline",
				title: unsent ? t("sharing.offline", { waiting: unsent }) : t("sharing.offlineEmpty"),
				detail: offlineDetail(!isRunning && waiting.startsAndEnds.includes("end"), isBrowser),
			};
		case "server":
			return {
				tone: "warning",
				icon: "cloud-offline-outline",
				title: t("sharing.server", { waiting: unsent }),
				detail: t("sharing.keptForServer"),
			};
		case "refused":
			return {
				tone: "danger",
				icon: "alert-circle-outline",
				title: t("sharing.refused", { count: status.count }),
				detail: t("sharing.unseen"),
			};
		case "no_fix":
			return {
				tone: "warning",
				icon: "locate-outline",
				title:
					status.since === null
						? t("sharing.finding")
						: t("sharing.noFixSince", { time: formatClock(status.since) }),
				detail: t("sharing.needsSky"),
			};
		case "not_sharing":
			return {
				tone: "danger",
				icon: "alert-circle-outline",
				title: t("sharing.off"),
				detail: [t(`sharing.reason.${status.reason}`), status.cause].filter(Boolean).join(" "),
			};
	}
};

export const SharingCard = (props: SharingCardProps): ReactElement => {
	const { status, waiting, isRunning, isBrowser, isStorageFull, onRetryPress } = props;
	const { tone, icon, title, detail } = wordsFor(props);
	const isStalled = status.kind === "no_fix" || status.kind === "not_sharing";
	const unsent = waitingWords(waiting);
	const notes = [
		isStalled && unsent && t("sharing.unsent", { waiting: unsent }),
		isStorageFull && t("sharing.storageFull"),
		isBrowser && isRunning && t("sharing.browserOnly"),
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
				<Button label={t("common.tryAgain")} onPress={onRetryPress} />
			)}
		</Stack>
	);
};

const styles = StyleSheet.create({ card: { padding: GUTTER, borderRadius: RADIUS } });
