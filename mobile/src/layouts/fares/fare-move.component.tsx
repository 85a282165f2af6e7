import type { RideMoveView } from "@bus-console/domain/contract/ride-fare-schemas";
import { cityRideLabel } from "@bus-console/domain/fares/cities";
import { formatRupees } from "@bus-console/domain/money";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button.component";

import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

export interface Move {
	/** A heading over the neighbours that share it. */
	group?: string;
	label: string;
	detail?: string;
	before: number;
	/** Null for a fare that is removed with its ride. */
	after: number | null;
}

export const namedMove = (ride: RideMoveView): Move => ({ ...ride, label: cityRideLabel(ride) });

export const isCheaper = ({ before, after }: Pick<Move, "before" | "after">): boolean =>
	after !== null && after < before;

const FareMove = ({ move, previous }: { move: Move; previous: Move | undefined }): ReactElement => {
	const isInSameGroup = move.group === previous?.group;
	// Several classes on the same days are listed under one date.
	const continues = isInSameGroup && move.detail && move.label === previous?.label;
	const fares = (
		<Text
			variant="strong"
			tone={isCheaper(move) ? "warning" : "basic"}
		>{`${formatRupees(move.before)} → ${move.after === null ? "removed" : formatRupees(move.after)}`}</Text>
	);
	return (
		<Stack gap={0} style={!continues && styles.apart}>
			{move.group && !isInSameGroup ? <Text variant="strong">{move.group}</Text> : null}
			{move.detail && !continues ? <Text>{move.label}</Text> : null}
			<Row>
				<Stack grow>
					{move.detail ? (
						<Text variant="caption" tone="hint">
							{move.detail}
						</Text>
					) : (
						<Text>{move.label}</Text>
					)}
				</Stack>
				{fares}
			</Row>
		</Stack>
	);
};

const MORE_AT_A_TIME = 50;

/** Old and new fares under a heading. Nothing is drawn without any. */
export const FareMoves = ({
	title,
	moves,
	shownAtFirst = 6,
}: {
	title: string;
	moves: Move[];
	shownAtFirst?: number;
}): ReactElement | null => {
	const [shown, setShown] = useState(shownAtFirst);
	if (moves.length === 0) return null;
	return (
		<Stack gap={0}>
			<Text variant="label" tone="hint">
				{title}
			</Text>
			{moves.slice(0, shown).map((move, index) => (
				<FareMove key={index} move={move} previous={moves[index - 1]} />
			))}
			{moves.length > shown && (
				<Button
					label={`Show ${Math.min(MORE_AT_A_TIME, moves.length - shown)} more`}
					appearance="ghost"
					size="small"
					onPress={() => setShown(shown + MORE_AT_A_TIME)}
				/>
			)}
		</Stack>
	);
};

const styles = StyleSheet.create({ apart: { marginTop: 10 } });
