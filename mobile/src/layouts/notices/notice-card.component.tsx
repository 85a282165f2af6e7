import { formatInstant } from "@bus-console/domain/calendar";
import type { Notice, NoticeKind } from "@bus-console/domain/contract/notices";
import { NEARLY_FULL_PCT } from "@bus-console/domain/fares/demand";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Icon, type IconName } from "@/components/icon.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { tintColor, type Tone, useColors } from "@/components/theme";

export const NOTICE_LOOKS: Record<NoticeKind, { title: string; when: string; icon: IconName; tone: Tone }> = {
	driver_report: {
		title: "Driver's report",
		when: "A driver reports a breakdown, an accident or a hold-up",
		icon: "warning-outline",
		tone: "danger",
	},
	not_started: {
		title: "Not started",
		when: "A trip is overdue to leave",
		icon: "time-outline",
		tone: "danger",
	},
	late: {
		title: "Running late",
		when: "A bus is over 15 minutes behind",
		icon: "hourglass-outline",
		tone: "warning",
	},
	signal_lost: {
		title: "Signal lost",
		when: "A running bus is silent for 5 minutes",
		icon: "cloud-offline-outline",
		tone: "danger",
	},
	off_route: {
		title: "Off route",
		when: "A bus leaves its route's road",
		icon: "git-branch-outline",
		tone: "danger",
	},
	next_trip_at_risk: {
		title: "Next trip at risk",
		when: "A delay threatens the bus's next departure",
		icon: "repeat-outline",
		tone: "warning",
	},
	speeding: {
		title: "Speeding",
		when: "A bus is over your speed limit for 2 minutes",
		icon: "speedometer-outline",
		tone: "danger",
	},
	skipped_stop: {
		title: "Stop skipped",
		when: "A bus goes past a stop with booked seats",
		icon: "play-skip-forward-outline",
		tone: "danger",
	},
	left_early: {
		title: "Left early",
		when: "A bus leaves a booked pickup over 5 minutes early",
		icon: "exit-outline",
		tone: "danger",
	},
	long_halt: {
		title: "Long halt",
		when: "A bus stands much longer than planned or usual",
		icon: "pause-circle-outline",
		tone: "warning",
	},
	offer_switched: {
		title: "Offer switched",
		when: "An offer turns itself on or off for a trip",
		icon: "pricetags-outline",
		tone: "primary",
	},
	new_review: {
		title: "New review",
		when: "A passenger rates a trip",
		icon: "star-outline",
		tone: "primary",
	},
	budget_spent: {
		title: "Budget spent",
		when: "A campaign reaches its daily budget",
		icon: "megaphone-outline",
		tone: "primary",
	},
	no_driver: {
		title: "No driver",
		when: "Trips lose their driver, who has left or changed role",
		icon: "person-remove-outline",
		tone: "danger",
	},
	nearly_full: {
		title: "Nearly full",
		when: `A coming trip is ${NEARLY_FULL_PCT}% sold`,
		icon: "people-outline",
		tone: "success",
	},
};

export const NoticeCard = ({ notice, onPress }: { notice: Notice; onPress(): void }): ReactElement => {
	const { title, icon, tone: kindTone } = NOTICE_LOOKS[notice.kind];
	const tone = notice.read ? "basic" : kindTone;
	const backgroundColor = useColors()(tintColor(tone));
	return (
		<Card onPress={onPress}>
			<Row gap={12}>
				<View style={[styles.badge, { backgroundColor }]}>
					<Icon name={icon} tone={tone} size={20} />
				</View>
				<Stack grow gap={2}>
					<Row wrap>
						<Text variant={notice.read ? "body" : "strong"}>{title}</Text>
						{!notice.read && <Tag label="Unread" tone="primary" />}
					</Row>
					<Text tone={notice.read ? "hint" : "basic"}>{notice.message}</Text>
					<Text variant="caption" tone="hint">
						{formatInstant(notice.createdAt)}
					</Text>
				</Stack>
				<Icon name="chevron-forward" tone="hint" size={18} />
			</Row>
		</Card>
	);
};

const styles = StyleSheet.create({
	badge: {
		width: 40,
		height: 40,
		borderRadius: 20,
		alignSelf: "flex-start",
		alignItems: "center",
		justifyContent: "center",
	},
});
