import { formatDuration } from "@bus-console/domain/calendar";
import { STOP_KIND_LABELS, type StopKind } from "@bus-console/domain/contract/routes";
import type { DraftStop } from "@bus-console/domain/routes/draft";
import type { StopNote } from "@bus-console/domain/routes/draft-checks";
import { clockAfter, EXAMPLE_DEPARTURE } from "@bus-console/domain/routes/typed-time";
import { createContext, memo, type ReactElement, useContext, useDeferredValue } from "react";
import { shallowEqual } from "react-redux";
import { StyleSheet, View } from "react-native";

import { Button, IconButton } from "@/components/button.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { TOUCH_SIZE } from "@/components/theme";
import { TimelineRow } from "@/components/timeline-row.component";
import { Touchable } from "@/components/touchable.component";

const KIND_WORDS: Record<StopKind, string> = { ...STOP_KIND_LABELS, both: "Pickup and drop" };

// A new departure redraws only the clock times, not the 200 rows around them.
const DepartureContext = createContext(EXAMPLE_DEPARTURE);

const ClockTime = ({ offsetMin }: { offsetMin: number }): ReactElement => (
	<Text variant="strong">{clockAfter(useContext(DepartureContext), offsetMin)}</Text>
);

interface StopActions {
	onStopPress?(id: string): void;
	onStopMenuPress?(id: string): void;
	/** Takes the doubtful place that the stop is offered. */
	onSuggestionPress?(id: string): void;
}

interface StopRowProps
	extends
		StopActions,
		Pick<DraftStop, "id" | "name" | "kind" | "offsetMin" | "haltMin" | "landmark" | "city" | "approximate"> {
	offered: string | undefined;
	isFirst: boolean;
	isLast: boolean;
	notes: readonly StopNote[];
}

const StopRow = memo(
	function StopRow(props: StopRowProps): ReactElement {
		const { id, kind, offsetMin, haltMin, landmark, city, notes, offered } = props;
		const { onStopPress, onStopMenuPress, onSuggestionPress } = props;
		const name = props.name || "Unnamed stop";
		const facts = [
			KIND_WORDS[kind],
			city !== name && city,
			haltMin > 0 && `${formatDuration(haltMin)} halt`,
			landmark,
		];
		const Frame = onStopPress ? Touchable : View;
		return (
			<TimelineRow isFirst={props.isFirst} isLast={props.isLast}>
				<Row gap={0} style={styles.top}>
					<Frame {...(onStopPress && { onPress: () => onStopPress(id) })} style={styles.stop}>
						<Row style={styles.top}>
							<Stack grow gap={0}>
								<Text>{name}</Text>
								<Text variant="caption" tone="hint">
									{facts.filter(Boolean).join(" · ")}
									{props.approximate && (
										<Text variant="caption" tone="warning">
											{" · Approximate"}
										</Text>
									)}
								</Text>
							</Stack>
							<View style={styles.times}>
								{offsetMin !== null && <ClockTime offsetMin={offsetMin} />}
								<Text variant="caption" tone="hint">
									{offsetMin === null ? "No time yet" : formatDuration(offsetMin)}
								</Text>
							</View>
						</Row>
						{notes.map(({ kind: noteKind, message }) => (
							<Text key={message} variant="label" tone={noteKind === "fault" ? "danger" : "warning"}>
								{message}
							</Text>
						))}
					</Frame>
					{onStopMenuPress && (
						<View style={styles.menu}>
							<IconButton
								icon="ellipsis-vertical"
								label={`Actions for ${name}`}
								onPress={() => onStopMenuPress(id)}
							/>
						</View>
					)}
				</Row>
				{offered && onSuggestionPress && (
					<Row>
						<Button
							appearance="ghost"
							size="small"
							icon="location-outline"
							label={`Place at ${offered}`}
							onPress={() => onSuggestionPress(id)}
						/>
					</Row>
				)}
			</TimelineRow>
		);
	},
	({ notes: before, ...one }, { notes: after, ...other }) =>
		shallowEqual(one, other) && JSON.stringify(before) === JSON.stringify(after),
);

interface StopTimelineProps extends StopActions {
	stops: readonly DraftStop[];
	/** HH:mm */
	departure: string | null | undefined;
	/** By the stop's index. */
	notes?: readonly (readonly StopNote[])[];
}

export const StopTimeline = ({ stops, departure, notes, ...actions }: StopTimelineProps): ReactElement => (
	<DepartureContext value={useDeferredValue(departure ?? EXAMPLE_DEPARTURE)}>
		<View testID="stop-timeline">
			{stops.map(({ id, name, kind, offsetMin, haltMin, landmark, city, approximate, suggestion }, index) => (
				<StopRow
					key={id}
					{...{ id, name, kind, offsetMin, haltMin, landmark, city, approximate, ...actions }}
					offered={
						suggestion &&
						([city, suggestion.name].includes(suggestion.city)
							? suggestion.name
							: `${suggestion.name}, ${suggestion.city}`)
					}
					isFirst={index === 0}
					isLast={index === stops.length - 1}
					notes={notes?.[index]?.filter((note) => note.kind === "fault" || note.kind === "doubt") ?? []}
				/>
			))}
		</View>
	</DepartureContext>
);

const styles = StyleSheet.create({
	top: { alignItems: "flex-start" },
	stop: { flex: 1, minWidth: 0, minHeight: TOUCH_SIZE },
	times: { alignItems: "flex-end" },
	menu: { marginRight: -12 },
});
