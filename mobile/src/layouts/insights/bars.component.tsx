import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { font } from "@/components/text.component";
import { useColors } from "@/components/theme";

export interface BarsProps {
	values: number[];
	/** The marks of the vertical axis, evenly spaced from 0. */
	ticks: { value: number; label: string }[];
	width: number;
	height: number;
	axisWidth: number;
}

const BAR_SHARE = 0.7;

/** The only file that imports the chart library, so that it loads with the first chart. */
const Bars = ({ values, ticks, width, height, axisWidth }: BarsProps): ReactElement => {
	const color = useColors();
	const slot = (width - axisWidth) / values.length;
	return (
		<BarChart
			data={values.map((value) => ({ value }))}
			width={width - axisWidth}
			height={height}
			barWidth={slot * BAR_SHARE}
			spacing={slot * (1 - BAR_SHARE)}
			initialSpacing={(slot * (1 - BAR_SHARE)) / 2}
			endSpacing={0}
			barBorderTopLeftRadius={3}
			barBorderTopRightRadius={3}
			frontColor={color("text-primary-color")}
			maxValue={ticks.at(-1)?.value}
			noOfSections={ticks.length - 1}
			yAxisLabelTexts={ticks.map(({ label }) => label)}
			yAxisLabelWidth={axisWidth}
			yAxisTextStyle={[styles.tick, { color: color("text-hint-color") }]}
			yAxisThickness={0}
			xAxisColor={color("border-control")}
			xAxisLabelsHeight={0}
			rulesColor={color("border-basic-color-3")}
			rulesType="solid"
			disablePress
			disableScroll
		/>
	);
};
export default Bars;

const styles = StyleSheet.create({ tick: { ...font("regular"), fontSize: 11 } });
