import { MAX_TABLE_BYTES, stopEndpoints, type StopTable } from "@bus-console/domain/contract/stops";
import { type DraftStop, kindsLeftOut, withImportedStops } from "@bus-console/domain/routes/draft";
import { countOf } from "@bus-console/domain/words";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useMemo, useState } from "react";

import { Button } from "@/components/button.component";
import { SwitchRow } from "@/components/form/switch-field.component";
import { TextBox } from "@/components/form/text-field.component";
import { Notice } from "@/components/notice.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Columns } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { ImportPreview, TableRoutes } from "@/layouts/routes/import-preview.component";
import { callApi } from "@/services/api-client.service";
import { asFailure } from "@/services/api-failure";
import { pickTextFile } from "@/services/pick-text-file.service";

const TITLE = "Import stops";
const EXAMPLE = "Majestic 21:30\nAnantapur 01:25\nKurnool 03:55";

interface ImportSheetProps {
	current: readonly DraftStop[];
	departure: string | null | undefined;
	/** `departure` is the table's first clock time, if it has clock times. */
	onImport(stops: DraftStop[], departure: string | null): void;
	onClose(): void;
}

/** Three steps: give a table, choose a route if it holds several, and check the rows. */
export const ImportSheet = ({ current, departure, onImport, onClose }: ImportSheetProps): ReactElement => {
	const [pasted, setPasted] = useState("");
	const [read, setRead] = useState<{ text: string; table: StopTable }>();
	const [problem, setProblem] = useState<string>();
	const [usesSuggestions, setUsesSuggestions] = useState(true);
	const [keepsKinds, setKeepsKinds] = useState(true);
	const table = read?.table;
	const stops = useMemo(
		() => withImportedStops(current, table?.stops ?? [], { newId: randomUUID, usesSuggestions, keepsKinds }),
		[current, table, usesSuggestions, keepsKinds],
	);

	const load = async (source: () => Promise<string | undefined>, route?: string): Promise<void> => {
		setProblem(undefined);
		try {
			const text = await source();
			if (text === undefined) return;
			const answer = await callApi(stopEndpoints.parse, { query: { route }, body: text });
			const [refusal] = answer.problems;
			const isChoice = route === undefined && answer.routes.length > 1;
			if (answer.stops.length > 0 || isChoice) setRead({ text, table: answer });
			else setProblem(`${refusal?.row ? `Row ${refusal.row}: ` : ""}${refusal?.message}`);
		} catch (error) {
			setProblem(asFailure(error).message);
		}
	};
	const onFilePress = (): Promise<void> => load(async () => (await pickTextFile(MAX_TABLE_BYTES))?.text);
	const onBackPress = (): void =>
		setRead(
			read && stops.length > 0 && read.table.routes.length > 1
				? { ...read, table: { ...read.table, stops: [] } }
				: undefined,
		);
	const back = (
		<Button appearance="outline" label="Back" accessibilityLabel="Previous step" onPress={onBackPress} />
	);
	const notice = problem && <Notice tone="danger" message={problem} />;

	if (!read) {
		return (
			<Sheet
				title={TITLE}
				onClose={onClose}
				footer={
					<Button label="Preview" disabled={pasted.trim() === ""} onPress={() => load(async () => pasted)} />
				}
			>
				<Button appearance="outline" icon="document-outline" label="Open a CSV file" onPress={onFilePress} />
				<TextBox
					label="Or paste a list, or cells from a spreadsheet"
					hint="One stop a line, with its time if you know it. Under a row of headers, kind, lat, lng and landmark are read too."
					placeholder={EXAMPLE}
					multiline
					autoCorrect={false}
					autoCapitalize="none"
					numberOfLines={6}
					value={pasted}
					onChange={setPasted}
				/>
				{notice}
			</Sheet>
		);
	}
	if (stops.length === 0) {
		return (
			<Sheet
				title={TITLE}
				onClose={onClose}
				footer={
					<>
						{notice}
						{back}
					</>
				}
			>
				<TableRoutes routes={read.table.routes} onRoutePress={(key) => load(async () => read.text, key)} />
			</Sheet>
		);
	}
	const kindCount = kindsLeftOut(current, read.table.stops);
	const suggested = read.table.stops.filter((row) => row.suggestion).length;
	return (
		<Sheet
			title={TITLE}
			onClose={onClose}
			footer={
				<Columns minWidth={120}>
					{back}
					<Button
						label={`Use ${countOf(stops.length, "stop")}`}
						onPress={() => onImport(stops, read.table.departure)}
					/>
				</Columns>
			}
		>
			{current.some((stop) => !stop.standsFor) && (
				<Text tone="hint">
					These take the place of the route's stops. A stop that it already has keeps its bookings and fares.
				</Text>
			)}
			{suggested > 0 && (
				<SwitchRow
					label={`Place ${countOf(suggested, "stop")} by name`}
					hint="From your other routes, or at the centre of the town"
					value={usesSuggestions}
					onChange={setUsesSuggestions}
				/>
			)}
			{kindCount > 0 && (
				<SwitchRow
					label={`Keep ${countOf(kindCount, "stop")} as pickup or drop only`}
					hint="Otherwise they allow both"
					value={keepsKinds}
					onChange={setKeepsKinds}
				/>
			)}
			<ImportPreview table={read.table} stops={stops} departure={departure} />
		</Sheet>
	);
};
