import type { MergeRules } from "@bus-console/domain/edits/merge";
import { countOf } from "@bus-console/domain/words";

import { Card } from "@/components/card.component";
import { Fact } from "@/components/list-row.component";
import { ask } from "@/components/sheet/prompts.component";
import { Text } from "@/components/text.component";

import type { ClashWords } from "./clash-words";

const CLASHES_SHOWN = 20;

/** Shows both values of each clash. Undefined if the user goes back to the form. */
export const askWhoseToKeep = (
	clashes: ClashWords[],
	editedBy: string,
): Promise<MergeRules["winner"] | undefined> =>
	ask({
		title: `${editedBy} changed this too`,
		content: (
			<>
				<Text>
					{`You both changed ${clashes.length === 1 ? "this" : "these"} after you opened the form. Everything else that either of you changed is kept.`}
				</Text>
				{clashes.slice(0, CLASHES_SHOWN).map(({ label, mine, theirs }, index) => (
					<Card key={index} title={label}>
						<Fact label="Yours" value={mine} />
						<Fact label="Theirs" value={theirs} />
					</Card>
				))}
				{clashes.length > CLASHES_SHOWN && (
					<Text tone="hint">{`And ${countOf(clashes.length - CLASHES_SHOWN, "other")}.`}</Text>
				)}
			</>
		),
		answers: [
			{ label: "Use mine", value: "mine" },
			{ label: "Use theirs", value: "theirs", appearance: "outline" },
		],
		cancelLabel: "Keep editing",
	});
