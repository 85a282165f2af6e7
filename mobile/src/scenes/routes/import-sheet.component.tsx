import {
	type Column,
	MAX_TABLE_BYTES,
	stopEndpoints,
	type StopTable,
} from "@bus-console/domain/contract/stops";
import { atPlace, type Draft, type DraftStop } from "@bus-console/domain/routes/draft";
import { withImportedStops } from "@bus-console/domain/routes/draft-import";
import { countOf } from "@bus-console/domain/words";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useRef, useState } from "react";

import { Button } from "@/components/button.component";
import { TextBox } from "@/components/form/text-field.component";
import { ListRow } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Columns } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { ImportColumns } from "@/layouts/routes/import-columns.component";
import { ImportPreview, TableRoutes } from "@/layouts/routes/import-preview.component";
import { confirmDiscard } from "@/scenes/shared/use-leave-guard";
import { callApi } from "@/services/api-client.service";
import { asFailure } from "@/services/api-failure";
import { pickTableFile } from "@/services/pick-table-file.service";

const TITLE = "Import stops";
const EXAMPLE = "Majestic 21:30\nAnantapur 01:25\nKurnool 03:55";

interface ImportSheetProps {
	draft: Draft;
	onImport(stops: DraftStop[], table: StopTable): void;
	onClose(): void;
}

/** A table's text, and what the user has said about it. */
interface Source {
	text: string;
	route?: string;
	columns?: string;
}

/** Give a table, choose a sheet or a route if it holds several, and check the columns and rows. */
export const ImportSheet = ({ draft, onImport, onClose }: ImportSheetProps): ReactElement => {
	const [pasted, setPasted] = useState("");
	const [sheets, setSheets] = useState<{ name: string; text: string }[]>([]);
	const [read, setRead] = useState<{ source: Source; table: StopTable; stops: DraftStop[] }>();
	const [problem, setProblem] = useState<string>();
	const lastAsked = useRef<Source>(undefined);

	const showingFailure = (work: Promise<void>): Promise<void> => {
		setProblem(undefined);
		return work.catch((error: unknown) => {
			const { message, fields = {} } = asFailure(error);
			setProblem(Object.values(fields)[0] ?? message);
		});
	};
	const parse = async (source: Source): Promise<void> => {
		lastAsked.current = source;
		const { text, ...choices } = source;
		const query = { ...choices, origin: draft.origin, destination: draft.destination };
		const table = await callApi(stopEndpoints.parse, { query, body: text });
		if (lastAsked.current !== source) return;
		const [refusal] = table.problems;
		const isChoice = source.route === undefined && table.routes.length > 1;
		if (table.stops.length === 0 && !isChoice)
			setProblem(`${refusal?.row ? `Row ${refusal.row}: ` : ""}${refusal?.message}`);
		if (table.stops.length > 0 || isChoice || table.columns.length > 0)
			setRead({ source, table, stops: withImportedStops(draft.stops, table.stops, randomUUID) });
	};
	const load = (source: Source): Promise<void> => showingFailure(parse(source));
	const openFile = async (): Promise<void> => {
		const file = await pickTableFile(MAX_TABLE_BYTES);
		if (!file) return;
		const tables =
			"text" in file
				? [file]
				: (await callApi(stopEndpoints.workbook, { body: { file: file.base64 } })).items;
		setSheets(tables.length > 1 ? tables : []);
		if (tables.length <= 1) await parse({ text: tables[0]?.text ?? "" });
	};

	const notice = problem && <Notice tone="danger" message={problem} />;
	const close = async (): Promise<unknown> => (pasted.trim() === "" || (await confirmDiscard())) && onClose();
	if (!read) {
		return (
			<Sheet
				title={TITLE}
				onClose={close}
				footer={
					<Button label="Preview" disabled={pasted.trim() === ""} onPress={() => load({ text: pasted })} />
				}
			>
				<TextBox
					label="Paste a list, or cells from a spreadsheet"
					hint="One stop a line, with its time if you know it. Names are enough: places are looked up."
					placeholder={EXAMPLE}
					multiline
					autoFocus
					autoCorrect={false}
					autoCapitalize="none"
					numberOfLines={6}
					value={pasted}
					onChange={setPasted}
				/>
				<Button
					appearance="outline"
					icon="document-outline"
					label="Open an Excel or CSV file"
					onPress={() => showingFailure(openFile())}
				/>
				{sheets.length > 0 && (
					<Text>{`This file has ${sheets.length} sheets. Which one holds the stops?`}</Text>
				)}
				{sheets.map(({ name, text }) => (
					<ListRow key={name} icon="grid-outline" label={name} onPress={() => load({ text })} />
				))}
				{notice}
			</Sheet>
		);
	}

	const { source, table, stops } = read;
	const onBackPress = (): unknown => {
		setProblem(undefined);
		return source.route === undefined ? setRead(undefined) : load({ ...source, route: undefined });
	};
	const onColumnsChange = (columns: (Column | null)[]): Promise<void> =>
		load({ ...source, columns: columns.join() });
	const onSuggestionPress = (id: string): void =>
		setRead({
			...read,
			stops: stops.map((stop) => (stop.id === id && stop.suggestion ? atPlace(stop, stop.suggestion) : stop)),
		});
	return (
		<Sheet
			title={TITLE}
			onClose={close}
			footer={
				<>
					{notice}
					<Columns minWidth={120}>
						<Button
							appearance="outline"
							label="Back"
							accessibilityLabel="Previous step"
							onPress={onBackPress}
						/>
						{stops.length > 0 && (
							<Button label={`Use ${countOf(stops.length, "stop")}`} onPress={() => onImport(stops, table)} />
						)}
					</Columns>
				</>
			}
		>
			{table.columns.length > 0 && (
				<ImportColumns columns={table.columns} isNeeded={Boolean(problem)} onChange={onColumnsChange} />
			)}
			{stops.length === 0 && table.routes.length > 1 && (
				<TableRoutes routes={table.routes} onRoutePress={(route) => load({ ...source, route })} />
			)}
			{stops.length > 0 && draft.stops.some((stop) => !stop.standsFor) && (
				<Text tone="hint">
					These take the place of the route's stops. A stop that it already has keeps its bookings and fares.
				</Text>
			)}
			{stops.length > 0 && (
				<ImportPreview {...{ table, stops, onSuggestionPress }} departure={draft.usualDeparture} />
			)}
		</Sheet>
	);
};
