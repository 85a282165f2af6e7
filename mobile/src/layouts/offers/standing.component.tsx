import type { StandingState, StandingView } from "@bus-console/domain/contract/offers";
import { formatRupees } from "@bus-console/domain/money";
import { describeRival } from "@bus-console/domain/offers/describe";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Tag } from "@/components/chip.component";
import { Icon, type IconName } from "@/components/icon.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import type { Tone } from "@/components/theme";

const LOOKS: Record<StandingState, { tone: Tone; icon: IconName }> = {
	on: { tone: "success", icon: "flash" },
	waiting: { tone: "warning", icon: "people-outline" },
	stopped: { tone: "warning", icon: "stop-circle-outline" },
	not_open: { tone: "basic", icon: "time-outline" },
	closed: { tone: "basic", icon: "lock-closed-outline" },
	paused: { tone: "basic", icon: "pause-circle-outline" },
};

/** Whether an offer is on for a trip and why, with the fare before and after it. */
export const Standing = ({ standing }: { standing: StandingView }): ReactElement => {
	const { state, reason, baseFare, offerFare, beatenBy } = standing;
	const [before, after] = [formatRupees(baseFare), formatRupees(offerFare)];
	const isCharged = state === "on" && !beatenBy;
	return (
		<Stack gap={4}>
			<Row wrap spread gap={6}>
				{state === "on" && beatenBy ? (
					<Tag label="Another offer applies" />
				) : (
					<Tag label={reason} {...LOOKS[state]} />
				)}
				<Row gap={4} accessible role="group" accessibilityLabel={`${before} becomes ${after}`}>
					<Text variant="caption" tone="hint" style={isCharged && styles.struck}>
						{before}
					</Text>
					<Icon name="arrow-forward" tone="hint" size={14} />
					<Text variant={isCharged ? "strong" : "caption"} tone={isCharged ? "basic" : "hint"}>
						{after}
					</Text>
				</Row>
			</Row>
			{beatenBy && (
				<Text variant="caption" tone="warning">
					{describeRival(standing)}
				</Text>
			)}
		</Stack>
	);
};

const styles = StyleSheet.create({ struck: { textDecorationLine: "line-through" } });
