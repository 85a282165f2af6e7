import type { RideMoveView } from "@bus-console/domain/contract/ride-fare-schemas";
import type { ReactElement } from "react";

import { FareMoves, namedMove } from "./fare-move.component";

/** What an edit of a route's stops does to its fares. Nothing is drawn without any. */
export const LostFares = ({ changes }: { changes: RideMoveView[] }): ReactElement => {
	const moves = changes.map(namedMove);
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
