import { busClassLabel } from "@bus-console/domain/contract/buses";
import type { BulkChange, FareRule, RouteFares } from "@bus-console/domain/contract/fare-schemas";
import { describeWholeFareRides } from "@bus-console/domain/fares/rides";
import { formatRupees } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { Fact, ListRow } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { BulkChangeRow, RuleRow } from "./modifier-row.component";

// Each card leaves out the controls whose handlers are not given, which is how staff see it.

const cardButton = (label: string, spoken: string, onPress?: () => void): ReactElement | undefined =>
	onPress && (
		<Button
			label={label}
			accessibilityLabel={spoken}
			appearance="outline"
			size="small"
			edits
			onPress={onPress}
		/>
	);

export const StandardFaresCard = ({
	title,
	fares: { fare, classFares },
	onEditPress,
}: {
	title: string;
	fares: RouteFares;
	onEditPress?(): void;
}): ReactElement => (
	<Card title={title} accessory={cardButton("Edit", "Edit standard and class fares", onEditPress)}>
		<Stack gap={6}>
			<Fact label="Standard fare" value={formatRupees(fare)} isTotal />
			{classFares.map((classFare) => (
				<Fact
					key={busClassLabel(classFare)}
					label={busClassLabel(classFare)}
					value={formatRupees(classFare.fare)}
				/>
			))}
		</Stack>
	</Card>
);

export const PartRidesCard = ({
	fares: { cityCount, pairCount, wholeFareRideCount },
	onCitiesPress,
	onPairsPress,
}: {
	fares: RouteFares;
	onCitiesPress(): void;
	onPairsPress(): void;
}): ReactElement => (
	<Card title="Part of the way">
		<ListRow
			icon="grid-outline"
			label="Fares between cities"
			detail={cityCount > 0 ? `Set for ${countOf(cityCount, "pair")} of cities` : "None yet"}
			onPress={onCitiesPress}
		/>
		<ListRow
			icon="swap-horizontal-outline"
			label="Fares between stops"
			detail={
				pairCount > 0
					? `Set for ${countOf(pairCount, "ride")}`
					: "For a stop that should differ from its city"
			}
			onPress={onPairsPress}
		/>
		{wholeFareRideCount > 0 && (
			<Notice tone="warning" message={`${describeWholeFareRides(wholeFareRideCount)}.`} />
		)}
	</Card>
);

export const DemandStepsCard = ({
	steps,
	onEditPress,
}: {
	steps: RouteFares["demandSteps"];
	onEditPress?(): void;
}): ReactElement => (
	<Card
		title="Demand steps"
		accessory={
			steps.length > 0
				? cardButton("Edit", "Edit demand steps", onEditPress)
				: cardButton("Add", "Add demand steps", onEditPress)
		}
	>
		{steps.length === 0 && <Text tone="hint">A step raises the fare by itself as a bus fills.</Text>}
		{steps.map(({ fromOccPct, addPercent }) => (
			<Fact key={fromOccPct} label={`From ${fromOccPct}% sold`} value={`+${addPercent}%`} />
		))}
	</Card>
);

export const RulesCard = ({
	rules,
	onAddPress,
	onRulePress,
}: {
	rules: FareRule[];
	onAddPress?(): void;
	onRulePress?(rule: FareRule): void;
}): ReactElement => (
	<Card title="Weekend and festival rules" accessory={cardButton("Add", "Add rule", onAddPress)}>
		{rules.length === 0 && (
			<Text tone="hint">A rule changes the fare on some weekdays, or on dates such as Diwali.</Text>
		)}
		{[...rules]
			.sort((one, other) => (one.from ?? "").localeCompare(other.from ?? ""))
			.map((rule) => (
				<RuleRow key={rule.id} rule={rule} onPress={onRulePress && (() => onRulePress(rule))} />
			))}
	</Card>
);

export const BulkChangesCard = ({
	changes,
	onAddPress,
	onUndoPress,
	onAllPress,
}: {
	changes: BulkChange[];
	onAddPress?(): void;
	onUndoPress?(change: BulkChange): unknown;
	onAllPress(): void;
}): ReactElement => (
	<Card title="Bulk changes" accessory={cardButton("Add", "Add bulk change", onAddPress)}>
		{changes.length === 0 && (
			<Text tone="hint">A bulk change moves the fares of many routes at once, on top of their rules.</Text>
		)}
		{changes.map((change) => (
			<BulkChangeRow key={change.id} change={change} onUndoPress={onUndoPress} />
		))}
		<ListRow icon="layers-outline" label="Bulk changes on all routes" onPress={onAllPress} />
	</Card>
);
