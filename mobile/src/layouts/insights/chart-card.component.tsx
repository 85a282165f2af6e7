import { axisTicks, formatCompact } from "@bus-console/domain/insights/axis";
import { lazy, type ReactElement, Suspense, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/card.component";
import { Row } from "@/components/stack.component";
import { Loading } from "@/components/states.component";
import { Text } from "@/components/text.component";

const Bars = lazy(() => import("./bars.component"));

const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 48;

interface ChartCardProps {
	title: string;
	total: string;
	values: number[];
	unit?: "₹" | "%";
	/** The names of the first and last bars. */
	ends: [string, string];
}

export const ChartCard = ({ title, total, values, unit, ends }: ChartCardProps): ReactElement => {
	const [width, setWidth] = useState(0);
	const ticks = axisTicks(Math.max(unit === "%" ? 100 : 0, ...values)).map((value) => ({
		value,
		label: unit === "%" ? `${value}%` : `${unit ?? ""}${formatCompact(value)}`,
	}));
	return (
		<Card title={title} accessory={<Text variant="title">{total}</Text>}>
			<View
				accessible
				accessibilityRole="image"
				accessibilityLabel={`Chart of ${title.toLowerCase()}. Its figures are in the table below.`}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			>
				<View style={styles.plot}>
					<Suspense fallback={<Loading />}>
						{width > 0 && (
							<Bars values={values} ticks={ticks} width={width} height={PLOT_HEIGHT} axisWidth={AXIS_WIDTH} />
						)}
					</Suspense>
				</View>
				<Row spread style={styles.ends}>
					{ends.map((name, index) => (
						<Text key={index} variant="caption" tone="hint">
							{name}
						</Text>
					))}
				</Row>
			</View>
		</Card>
	);
};

const styles = StyleSheet.create({
	// Fixed, so that nothing moves when the library arrives.
	plot: { height: PLOT_HEIGHT + 20, overflow: "hidden" },
	ends: { marginLeft: AXIS_WIDTH },
});
