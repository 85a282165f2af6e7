import type { PriceStepView } from "@bus-console/domain/contract/pricing";
import { formatRupees } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Fact } from "@/components/list-row.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { createStyles, useStyles } from "@/components/theme";

const formatChange = (rupees: number): string => `${rupees > 0 ? "+" : ""}${formatRupees(rupees)}`;

const Step = ({ label, amount, change }: { label: string; amount: number; change: number }): ReactElement => (
	<Row gap={12} style={styles.step}>
		<Stack grow>
			<Text>{label}</Text>
		</Stack>
		<Stack gap={0} style={styles.amounts}>
			<Text>{formatRupees(amount)}</Text>
			{change !== 0 && (
				<Text variant="caption" tone={change < 0 ? "success" : "hint"}>
					{formatChange(change)}
				</Text>
			)}
		</Stack>
	</Row>
);

interface PriceStepsProps {
	steps: PriceStepView[];
	/** Goes on from one seat to the ticket's total, and to what was paid. */
	ticket?: { seats: number; total: number; paid?: number };
}

/** The body of "Why this fare?": each step, with the fare of one seat after it. */
export const PriceSteps = ({ steps, ticket }: PriceStepsProps): ReactElement => {
	const { rule } = useStyles(themedStyles);
	const paid = ticket?.paid;
	return (
		<Stack gap={8}>
			{steps.map(({ label, fare }, index) => (
				<Step key={index} label={label} amount={fare} change={fare - (steps[index - 1]?.fare ?? fare)} />
			))}
			{ticket && (
				<>
					<View style={rule} />
					<Fact
						label={`${countOf(ticket.seats, "seat")} × ${formatRupees(steps.at(-1)?.fare ?? 0)}`}
						value={formatRupees(ticket.total)}
						isTotal={paid === undefined}
					/>
					{paid !== undefined && paid !== ticket.total && (
						<Fact label="Difference from the quote" value={formatChange(paid - ticket.total)} />
					)}
					{paid !== undefined && <Fact label="Charged" value={formatRupees(paid)} isTotal />}
				</>
			)}
		</Stack>
	);
};

const styles = StyleSheet.create({
	step: { alignItems: "flex-start" },
	amounts: { alignItems: "flex-end" },
});

const themedStyles = createStyles({ rule: { height: 1, backgroundColor: "border-basic-color-3" } });
