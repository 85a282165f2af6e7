import type { BulkChange, FareRule } from "@bus-console/domain/contract/fare-schemas";
import { adjustmentOf, describeAdjustment } from "@bus-console/domain/fares/adjustment";
import { describeDays } from "@bus-console/domain/fares/days";
import { formatRupees } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Tag } from "@/components/chip.component";
import { Icon } from "@/components/icon.component";
import { ListRow } from "@/components/list-row.component";
import { Row } from "@/components/stack.component";

const AmountTag = ({ modifier }: { modifier: FareRule | BulkChange }): ReactElement => (
	<Tag
		tone="primary"
		label={
			modifier.adjustment === "set"
				? formatRupees(modifier.value)
				: describeAdjustment(adjustmentOf(modifier))
		}
	/>
);

export const RuleRow = ({ rule, onPress }: { rule: FareRule; onPress?(): void }): ReactElement => (
	<ListRow
		label={rule.name}
		detail={describeDays(rule)}
		onPress={onPress}
		accessory={
			<Row>
				<AmountTag modifier={rule} />
				{onPress && <Icon name="chevron-forward" tone="hint" size={18} />}
			</Row>
		}
	/>
);

export const BulkChangeRow = ({
	change,
	onUndoPress,
}: {
	change: BulkChange;
	onUndoPress?(change: BulkChange): unknown;
}): ReactElement => (
	<ListRow
		label={change.name}
		detail={`${describeDays(change)} · ${countOf(change.routeIds.length, "route")}`}
		accessory={
			<Row gap={0}>
				<AmountTag modifier={change} />
				{onUndoPress && (
					<Button
						label="Undo"
						accessibilityLabel={`Undo ${change.name}`}
						appearance="ghost"
						size="small"
						edits
						onPress={() => onUndoPress(change)}
					/>
				)}
			</Row>
		}
	/>
);
