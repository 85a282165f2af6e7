import type { StopTable } from "@bus-console/domain/contract/stops";
import type { DraftStop } from "@bus-console/domain/routes/draft";
import type { StopNote } from "@bus-console/domain/routes/draft-checks";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { ListRow } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { StopTimeline } from "./stop-timeline.component";

export const TableRoutes = ({
	routes,
	onRoutePress,
}: {
	routes: StopTable["routes"];
	onRoutePress(key: string): void;
}): ReactElement => (
	<Stack gap={8}>
		<Text>{`This table holds ${routes.length} routes. Which one is this?`}</Text>
		{routes.map(({ key, name, firstStop, lastStop, stopCount }) => (
			<ListRow
				key={key}
				label={name ? `${key} · ${name}` : `Route ${key}`}
				detail={`${countOf(stopCount, "stop")}, ${firstStop} to ${lastStop}`}
				onPress={() => onRoutePress(key)}
			/>
		))}
	</Stack>
);

const notesOf = ({ stops: rows, problems }: StopTable): StopNote[][] =>
	rows.map((row) =>
		problems
			.filter((problem) => problem.row === row.row)
			.map(({ field, message }) => ({
				kind: field === "place" ? "doubt" : "fault",
				message: `Row ${row.row}: ${message}`,
			})),
	);

interface ImportPreviewProps {
	table: StopTable;
	/** The table's rows as they would enter the editor. */
	stops: readonly DraftStop[];
	departure: string | null | undefined;
	onSuggestionPress(id: string): void;
}

export const ImportPreview = ({
	table,
	stops,
	departure,
	onSuggestionPress,
}: ImportPreviewProps): ReactElement => {
	const notes = notesOf(table);
	const flawed = notes.filter((own) => own.length > 0).length;
	const rough = stops.filter((stop) => stop.approximate).length;
	const message = [
		`Found ${countOf(stops.length, "stop")}.`,
		rough > 0 && `${countOf(rough, "is", "are")} approximate, which does not hold up saving.`,
		flawed > 0 && `${countOf(flawed, "row needs", "rows need")} attention, which can wait for the editor.`,
	];
	return (
		<>
			<Notice tone={flawed === 0 ? "success" : "warning"} message={message.filter(Boolean).join(" ")} />
			<StopTimeline {...{ stops, notes, onSuggestionPress }} departure={table.departure ?? departure} />
		</>
	);
};
