import type { CurvePoint, TripPace } from "@bus-console/domain/contract/pace";
import { countOf } from "@bus-console/domain/words";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from "react-native-svg";

import { Row, Stack } from "@/components/stack.component";
import { font, Text } from "@/components/text.component";
import { useColors } from "@/components/theme";

const HEIGHT = 170;
const EDGE = { top: 8, right: 10, bottom: 22, left: 26 };
const DAYS_A_TICK = [1, 2, 7, 14, 28, 56, 112, 224];
const MOST_TICKS = 4;
const [OWN, USUAL, BAND] = ["text-primary-color", "text-hint-color", "color-primary-transparent-300"];

const Key = ({ label, token, height }: { label: string; token: string; height: number }): ReactElement => (
	<Row gap={6}>
		<View style={[styles.swatch, { height, backgroundColor: useColors()(token) }]} />
		<Text variant="caption" tone="hint">
			{label}
		</Text>
	</Row>
);

const Plot = ({ pace, width }: { pace: TripPace; width: number }): ReactElement => {
	const { curve, seats, forecastSeats, lowSeats, highSeats } = pace;
	const color = useColors();
	const hours = curve[0]!.hoursBefore;
	const x = (hoursBefore: number): number =>
		width - EDGE.right - (hoursBefore / hours) * (width - EDGE.left - EDGE.right);
	const y = (count: number): number =>
		HEIGHT - EDGE.bottom - (count / seats) * (HEIGHT - EDGE.top - EDGE.bottom);
	const through = (points: CurvePoint[], field: Exclude<keyof CurvePoint, "hoursBefore">): string =>
		points.map((point) => `${x(point.hoursBefore)},${y(point[field]!)}`).join(" ");
	const soFar = curve.filter(({ sold }) => sold !== null);
	const now = { x: x(soFar.at(-1)!.hoursBefore), y: y(soFar.at(-1)!.sold!) };
	const step = DAYS_A_TICK.find((days) => hours / 24 / days < MOST_TICKS) ?? hours / 24;
	const ticks = Array.from({ length: Math.floor(hours / 24 / step) + 1 }, (_, index) => index * step);
	const lettering = { fill: color(USUAL), fontSize: 11, fontFamily: font("regular").fontFamily };
	return (
		<Svg width={width} height={HEIGHT}>
			<Polygon
				points={`${through(curve, "usualHigh")} ${through([...curve].reverse(), "usualLow")}`}
				fill={color(BAND)}
			/>
			{[...new Set([0, Math.round(seats / 2), seats])].map((count) => (
				<G key={count}>
					<Line
						x1={x(hours)}
						x2={x(0)}
						y1={y(count)}
						y2={y(count)}
						stroke={color("border-control")}
						strokeWidth={0.4}
					/>
					<SvgText {...lettering} x={EDGE.left - 6} y={y(count) + 4} textAnchor="end">
						{count}
					</SvgText>
				</G>
			))}
			{ticks.map((days) => (
				<SvgText
					key={days}
					{...lettering}
					x={x(days * 24) + (days === 0 ? EDGE.right : 0)}
					y={HEIGHT - 5}
					textAnchor={days === 0 ? "end" : "middle"}
				>
					{days === 0 ? "Departure" : countOf(days, "day")}
				</SvgText>
			))}
			<Polyline points={through(curve, "usual")} fill="none" stroke={color(USUAL)} />
			<Polygon
				points={`${now.x},${now.y} ${x(0)},${y(highSeats!)} ${x(0)},${y(lowSeats!)}`}
				fill={color(OWN)}
				opacity={0.15}
			/>
			<Line
				x1={now.x}
				y1={now.y}
				x2={x(0)}
				y2={y(forecastSeats!)}
				stroke={color(OWN)}
				strokeWidth={1.5}
				strokeDasharray="4 4"
			/>
			<Polyline
				points={through(soFar, "sold")}
				fill="none"
				stroke={color(OWN)}
				strokeWidth={2.5}
				strokeLinejoin="round"
			/>
			<Circle cx={now.x} cy={now.y} r={4} fill={color(OWN)} />
		</Svg>
	);
};

/** A trip's seats sold over time, against the usual band, and on to its forecast. `pace` must have one. */
const BookingCurve = ({ pace }: { pace: TripPace }): ReactElement => {
	const [width, setWidth] = useState(0);
	return (
		<Stack gap={4}>
			<View
				accessible
				accessibilityRole="image"
				accessibilityLabel={`Chart of seats sold until departure: ${pace.seatsSold} now, against the usual ${pace.usualSeatsByNow}.`}
				style={styles.plot}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			>
				{width > 0 && <Plot pace={pace} width={width} />}
			</View>
			<Row wrap style={styles.keys}>
				<Key label="This trip, then its forecast" token={OWN} height={3} />
				<Key label="Usual" token={USUAL} height={1} />
				<Key label="Most trips" token={BAND} height={10} />
			</Row>
		</Stack>
	);
};
export default BookingCurve;

const styles = StyleSheet.create({
	plot: { height: HEIGHT, overflow: "hidden" },
	keys: { columnGap: 14, rowGap: 0 },
	swatch: { width: 14 },
});
