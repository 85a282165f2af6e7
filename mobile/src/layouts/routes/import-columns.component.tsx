import { type Column, COLUMN_LABELS, type TableColumn } from "@bus-console/domain/contract/stops";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { optionsOf } from "@/components/form/choice-field.component";
import { SelectBox } from "@/components/form/select-field.component";
import { Columns, Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

const OPTIONS = optionsOf<Column | "passedOver">({ passedOver: "Pass over", ...COLUMN_LABELS });

interface ImportColumnsProps {
	columns: readonly TableColumn[];
	/** The table cannot be read as it is, so the choices are open from the start. */
	isNeeded: boolean;
	onChange(readAs: (Column | null)[]): void;
}

/** Says which column was read as what, and lets each be changed. */
export const ImportColumns = ({ columns, isNeeded, onChange }: ImportColumnsProps): ReactElement => {
	const [isOpen, setIsOpen] = useState(isNeeded);
	const shown = columns
		.map((column, index) => ({ ...column, index, name: column.header || `Column ${index + 1}` }))
		.filter(({ header, example }) => header || example);
	const read = shown.flatMap(({ name, readAs }) =>
		readAs ? `${name} as ${COLUMN_LABELS[readAs].toLowerCase()}` : [],
	);
	const passedOver = shown.flatMap(({ name, readAs }) => (readAs ? [] : name));
	const choose = (index: number, chosen: Column | null): void =>
		onChange(
			columns.map(({ readAs }, at) => {
				if (at === index) return chosen;
				// Boarding and dropping points side by side have two columns of each kind, and keep them.
				const isOnlyOne = columns.filter((other) => other.readAs === readAs).length === 1;
				return readAs === chosen && isOnlyOne ? null : readAs;
			}),
		);
	return (
		<Stack gap={8}>
			<Row>
				<Stack grow gap={2}>
					{read.length > 0 && <Text variant="caption">{`Read: ${read.join(", ")}.`}</Text>}
					{passedOver.length > 0 && (
						<Text variant="caption" tone="warning">{`Passed over: ${passedOver.join(", ")}.`}</Text>
					)}
				</Stack>
				<Button
					appearance="ghost"
					size="small"
					label={isOpen ? "Hide" : "Change"}
					accessibilityLabel={isOpen ? "Hide columns" : "Change columns"}
					onPress={() => setIsOpen(!isOpen)}
				/>
			</Row>
			{isOpen && (
				<Columns minWidth={150}>
					{shown.map(({ index, name, example, readAs }) => (
						<SelectBox<Column | "passedOver">
							key={index}
							label={name}
							hint={example}
							options={OPTIONS}
							value={readAs ?? "passedOver"}
							onChange={(chosen) => choose(index, chosen === "passedOver" ? null : chosen)}
						/>
					))}
				</Columns>
			)}
		</Stack>
	);
};
