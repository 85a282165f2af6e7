import { MAX_STOPS } from "@bus-console/domain/contract/routes";
import type { DraftStop } from "@bus-console/domain/routes/draft";
import type { StopNote } from "@bus-console/domain/routes/draft-checks";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement, ReactNode } from "react";
import { useController } from "react-hook-form";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { TimeBox } from "@/components/form/date-field.component";
import { Columns } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import type { RouteControl } from "./route-form-cards.component";
import { StopTimeline } from "./stop-timeline.component";

interface StopsCardProps {
	control: RouteControl;
	stops: readonly DraftStop[];
	notes: StopNote[][];
	error: string | undefined;
	map: ReactNode;
	/** Notices about the stops as a whole. */
	children: ReactNode;
	onAddPress(): void;
	onImportPress(): void;
	onStopPress(id: string): void;
	onStopMenuPress(id: string): void;
	onSuggestionPress(id: string): void;
}

export const StopsCard = (props: StopsCardProps): ReactElement => {
	const { control, stops, error, map, children, onAddPress, onImportPress, ...timeline } = props;
	const { field, fieldState } = useController({ control, name: "usualDeparture" });
	const hasStops = stops.length > 0;
	return (
		<Card title="Stops" accessory={hasStops && <Tag label={countOf(stops.length, "stop")} />}>
			{hasStops ? (
				map
			) : (
				<Text tone="hint">
					Import your boarding list: names and times are enough. Or choose the cities, and add stops one by
					one.
				</Text>
			)}
			<Columns minWidth={130} gap={8}>
				<Button
					size="small"
					appearance="outline"
					icon="add"
					label="Add stop"
					disabled={stops.length >= MAX_STOPS}
					onPress={onAddPress}
				/>
				<Button
					size="small"
					appearance="outline"
					icon="grid-outline"
					label="Import stops"
					edits
					onPress={onImportPress}
				/>
			</Columns>
			{error && (
				<Text accessibilityRole="alert" variant="caption" tone="danger">
					{error}
				</Text>
			)}
			{children}
			{hasStops && (
				<>
					<TimeBox
						label="Usual departure"
						hint="The first stop's time. Changing it here moves every stop."
						value={field.value}
						error={fieldState.error?.message}
						onChange={field.onChange}
					/>
					<StopTimeline stops={stops} departure={field.value} {...timeline} />
				</>
			)}
		</Card>
	);
};
