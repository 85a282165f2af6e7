import type { ReactElement } from "react";

import { FareMoves } from "./fare-move.component";

interface LostFaresProps {
	/** In rupees. A null `after` is a ride that no longer exists. */
	changes: { from: string; to: string; before: number; after: number | null }[];
}

/** What an edit of a route's stops does to its fares. Nothing is drawn without any. */
export const LostFares = ({ changes }: LostFaresProps): ReactElement => {
	const moves = changes.map((change) => ({ ...change, label: `${change.from} – ${change.to}` }));
	return (
		<>
			<FareMoves
				title="Fares that change"
				moves={moves.filter(({ after }) => after !== null)}
				shownAtFirst={20}
			/>
			<FareMoves
				title="Fares that go with their ride"
				moves={moves.filter(({ after }) => after === null)}
				shownAtFirst={20}
			/>
		</>
	);
};
