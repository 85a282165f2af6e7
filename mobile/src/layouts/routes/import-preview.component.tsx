import type { StopTable } from "@bus-console/domain/contract/stops";
import { type DraftStop, isPlaced } from "@bus-console/domain/routes/draft";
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

const notesOf = ({ stops: rows, problems }: StopTable, stops: readonly DraftStop[]): StopNote[][] =>
	rows.map((row, index) => {
		const wasPlacedByName = !isPlaced(row) && isPlaced(stops[index] ?? row);
		return problems
			.filter((problem) => problem.row === row.row && !(wasPlacedByName && problem.field === "place"))
			.map(({ field, message }) => ({
				kind: field === "place" ? "doubt" : "fault",
				message: `Row ${row.row}: ${message}`,
			}));
	});

/** `stops` are the table's rows as they would enter the editor. */
export const ImportPreview = ({
	table,
	stops,
	departure,
}: {
	table: StopTable;
	stops: readonly DraftStop[];
	departure: string | null | undefined;
}): ReactElement => {
	const notes = notesOf(table, stops);
	const flawed = notes.filter((own) => own.length > 0).length;
	const found = `Found ${countOf(stops.length, "stop")}.`;
	return (
		<>
			{flawed === 0 ? (
				<Notice tone="success" message={found} />
			) : (
				<Notice
					tone="warning"
					message={`${found} ${countOf(flawed, "row needs", "rows need")} attention, which can wait for the editor.`}
				/>
			)}
			<StopTimeline stops={stops} departure={table.departure ?? departure} notes={notes} />
		</>
	);
};
