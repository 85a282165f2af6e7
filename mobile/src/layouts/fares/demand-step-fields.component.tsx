import { demandStepSchema } from "@bus-console/domain/contract/fare-schemas";
import { type DemandStep, MAX_DEMAND_STEPS, withStep } from "@bus-console/domain/fares/demand";
import { formatPaise, formatRupees, toPaise } from "@bus-console/domain/money";
import type { ReactElement } from "react";
import { type Control, useFieldArray, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Button, IconButton } from "@/components/button.component";
import { NumberField } from "@/components/form/number-field.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

/** Goes on from the last step, so that adding one needs no typing. */
const nextStep = (last: DemandStep | undefined): DemandStep =>
	last && demandStepSchema.safeParse(last).success
		? {
				fromOccPct: Math.min(last.fromOccPct + 15, Math.ceil((last.fromOccPct + 99) / 2)),
				addPercent: last.addPercent + 10,
			}
		: { fromOccPct: 60, addPercent: 10 };

const StepExample = ({
	step,
	steps,
	standardFare,
}: {
	step?: DemandStep;
	steps: DemandStep[];
	standardFare: number;
}): ReactElement | null => {
	if (!step || !demandStepSchema.safeParse(step).success) return null;
	const isFall = steps.some(
		(other) => other.fromOccPct < step.fromOccPct && other.addPercent > step.addPercent,
	);
	const fares = `${formatRupees(standardFare)} becomes ${formatPaise(withStep(toPaise(standardFare), step))}`;
	return (
		<Text variant="caption" tone={isFall ? "warning" : "hint"}>
			{isFall ? `${fares}, less than at an earlier step. Steps do not add up.` : fares}
		</Text>
	);
};

interface DemandStepFieldsProps {
	control: Control<{ demandSteps: DemandStep[] }>;
	standardFare: number;
}

export const DemandStepFields = ({ control, standardFare }: DemandStepFieldsProps): ReactElement => {
	const { fields, append, remove } = useFieldArray({ control, name: "demandSteps" });
	const steps = useWatch({ control, name: "demandSteps" });
	return (
		<>
			{fields.map(({ id }, index) => (
				<Stack key={id} gap={4}>
					<Row style={styles.step}>
						<Stack grow>
							<NumberField
								control={control}
								name={`demandSteps.${index}.fromOccPct`}
								label={`Step ${index + 1}: from`}
								suffix="% sold"
								inputMode="numeric"
								selectTextOnFocus
							/>
						</Stack>
						<Stack grow>
							<NumberField
								control={control}
								name={`demandSteps.${index}.addPercent`}
								label={`Step ${index + 1}: add`}
								suffix="%"
								selectTextOnFocus
							/>
						</Stack>
						<Stack style={styles.remove}>
							<IconButton
								icon="trash-outline"
								tone="danger"
								label={`Remove step ${index + 1}`}
								onPress={() => remove(index)}
							/>
						</Stack>
					</Row>
					<StepExample step={steps[index]} steps={steps} standardFare={standardFare} />
				</Stack>
			))}
			{fields.length < MAX_DEMAND_STEPS && (
				<Row>
					<Button
						label="Add a step"
						icon="add"
						appearance="outline"
						size="small"
						onPress={() => append(nextStep(steps.at(-1)), { shouldFocus: false })}
					/>
				</Row>
			)}
		</>
	);
};

const styles = StyleSheet.create({ step: { alignItems: "flex-start" }, remove: { paddingTop: 25 } });
