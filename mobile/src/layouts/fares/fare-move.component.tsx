import { formatRupees } from "@bus-console/domain/money";
import { Fragment, type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { ListRow } from "@/components/list-row.component";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

export interface Move {
	/** A heading over the neighbours that share it. */
	group?: string;
	label: string;
	detail?: string;
	before: number;
	after: number;
}

export const isCheaper = ({ before, after }: Pick<Move, "before" | "after">): boolean => after < before;

const FareMove = (move: Move): ReactElement => (
	<ListRow
		label={move.label}
		detail={move.detail}
		accessory={
			<Text variant="strong" tone={isCheaper(move) ? "warning" : "basic"}>
				{`${formatRupees(move.before)} → ${formatRupees(move.after)}`}
			</Text>
		}
	/>
);

const MORE_AT_A_TIME = 50;

/** Old and new fares under a heading. Nothing is drawn without any. */
export const FareMoves = ({
	title,
	moves,
	shownAtFirst = 4,
}: {
	title: string;
	moves: Move[];
	shownAtFirst?: number;
}): ReactElement | null => {
	const [shown, setShown] = useState(shownAtFirst);
	if (moves.length === 0) return null;
	return (
		<Stack gap={4}>
			<Text variant="label" tone="hint">
				{title}
			</Text>
			{moves.slice(0, shown).map((move, index) => (
				<Fragment key={index}>
					{move.group && move.group !== moves[index - 1]?.group ? (
						<Text variant="strong">{move.group}</Text>
					) : null}
					<FareMove {...move} />
				</Fragment>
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
