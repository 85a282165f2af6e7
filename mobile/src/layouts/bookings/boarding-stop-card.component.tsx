import type { BoardingEntry } from "@bus-console/domain/contract/boarding";
import { formatRupees } from "@bus-console/domain/money";
import { formatPhone } from "@bus-console/domain/passengers/phone";
import { formatTicketNo } from "@bus-console/domain/passengers/ticket";
import { seatsOf } from "@bus-console/domain/printing/boarding-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Icon } from "@/components/icon.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { TOUCH_SIZE } from "@/components/theme";
import { Touchable } from "@/components/touchable.component";
import { t } from "@/services/language.service";
import { seatWords } from "@/services/wording.service";

interface Handlers {
	onTickPress(entry: BoardingEntry): void;
	onCallPress(phone: string): void;
}

const PassengerRow = ({
	entry,
	onTickPress,
	onCallPress,
}: Handlers & { entry: BoardingEntry }): ReactElement => {
	const { passengerName, passengerPhone, boarded, toPay } = entry;
	const ticket = t("boarding.ticket", { number: formatTicketNo(entry.ticketNo) });
	const seats = [seatWords(entry.seats), entry.seatNumbers.join(", ")].filter(Boolean).join(": ");
	return (
		<Row>
			<Touchable
				accessibilityRole="checkbox"
				aria-checked={boarded}
				style={styles.tick}
				onPress={() => onTickPress(entry)}
			>
				<Icon
					name={boarded ? "checkbox" : "square-outline"}
					tone={boarded ? "success" : "primary"}
					size={28}
				/>
				<Stack grow gap={2}>
					<Text variant="strong">{passengerName ?? ticket}</Text>
					<Text variant="caption">{`${seats} · ${t("boarding.to", { stop: entry.toStopName })}`}</Text>
					{Boolean(passengerName ?? passengerPhone) && (
						<Text variant="caption" tone="hint">
							{[passengerName && ticket, passengerPhone && formatPhone(passengerPhone)]
								.filter(Boolean)
								.join(" · ")}
						</Text>
					)}
					{entry.paysOnBoarding && (
						<Row>
							<Tag
								tone="warning"
								label={toPay === undefined ? t("boarding.pays") : `To pay ${formatRupees(toPay)}`}
							/>
						</Row>
					)}
				</Stack>
			</Touchable>
			{passengerPhone && (
				<IconButton
					icon="call-outline"
					label={t("common.call", { name: passengerName ?? formatPhone(passengerPhone) })}
					onPress={() => onCallPress(passengerPhone)}
				/>
			)}
		</Row>
	);
};

/** One pickup's passengers. */
export const BoardingStopCard = ({
	title,
	entries,
	...handlers
}: Handlers & { title: string; entries: BoardingEntry[] }): ReactElement => {
	const [aboard, booked] = [seatsOf(entries.filter(({ boarded }) => boarded)), seatsOf(entries)];
	return (
		<Card
			title={title}
			accessory={
				<Tag
					label={t("boarding.aboard", { aboard, booked })}
					tone={aboard === booked ? "success" : "basic"}
				/>
			}
		>
			{entries.map((entry) => (
				<PassengerRow key={entry.ticketNo} entry={entry} {...handlers} />
			))}
		</Card>
	);
};

const styles = StyleSheet.create({
	tick: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, minHeight: TOUCH_SIZE },
});
