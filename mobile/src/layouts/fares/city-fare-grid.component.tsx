import {
	type CityFareEdit,
	type CityRide,
	cityRideKey,
	cityRideLabel,
	cityRidesOf,
	type CityStop,
	faresByRide,
	wholeWayOf,
} from "@bus-console/domain/fares/cities";
import { pairFareProblem } from "@bus-console/domain/fares/pairs";
import { MAX_FARE } from "@bus-console/domain/contract/fields";
import { formatRupees, toPaise } from "@bus-console/domain/money";
import type { Input } from "@ui-kitten/components";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";

import { NumberBox } from "@/components/form/number-field.component";
import { SelectBox } from "@/components/form/select-field.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

const GAP = 6;
/** About that of a letter in a label, for making room for the longest name. */
const LETTER_WIDTH = 7.2;
const BOX_WIDTH = { least: 72, most: 132 };
/** Beyond this many boxes, one boarding city is shown at a time. */
const MOST_BOXES = 66;

interface CityFareGridProps {
	stops: readonly CityStop[];
	/** In rupees, as all the fares here. Null until one is typed. */
	standardFare: number | null;
	fares: readonly CityFareEdit[];
	/** Without it the fares are only shown. */
	onChange?(fares: CityFareEdit[]): void;
}

const headingOf = ({ from, to }: CityRide): string => (to === from ? `Within ${to}` : `To ${to}`);

const unique = (names: string[]): string[] => [...new Set(names)];

/** A row for each boarding city and a column for each city to get off in. Where that is too wide, each row wraps. */
export const CityFareGrid = ({
	stops,
	standardFare,
	fares,
	onChange,
}: CityFareGridProps): ReactElement | null => {
	const rides = useMemo(() => cityRidesOf(stops), [stops]);
	const { fontScale } = useWindowDimensions();
	const [width, setWidth] = useState(0);
	const [chosenCity, setChosenCity] = useState<string>();
	const boxes = useRef(new Map<string, Input | null>());
	if (rides.length === 0) return null;

	const wholeWay = wholeWayOf(stops);
	const inStopOrder = (names: string[]): string[] =>
		unique(stops.map(({ city }) => city)).filter((city) => names.includes(city));
	const pickups = inStopOrder(unique([wholeWay, ...rides].map(({ from }) => from)));
	const drops = inStopOrder(unique([wholeWay, ...rides].map(({ to }) => to)));
	const isTooMany = rides.length > MOST_BOXES;
	const shownCity = pickups.find((city) => city === chosenCity) ?? (pickups[0] as string);
	const shown = isTooMany ? rides.filter(({ from }) => from === shownCity) : rides;
	const widthFor = (names: string[]): number =>
		Math.max(BOX_WIDTH.least, ...names.map((name) => name.length * LETTER_WIDTH)) * fontScale;
	const nameWidth = widthFor(pickups);
	const columnStyle = (to: string): ViewStyle => ({
		flexBasis: widthFor([to]),
		flexGrow: 1,
		minWidth: 0,
		maxWidth: Math.max(BOX_WIDTH.most, widthFor([to])),
	});
	const tableWidth = drops.reduce((sum, to) => sum + GAP + widthFor([to]), nameWidth);
	const isTable = !isTooMany && tableWidth <= width;

	const byRide = faresByRide(fares);
	const keys = shown.map(cityRideKey);
	const standard = standardFare || undefined;
	const problemOf = (ride: CityRide): string | undefined => {
		const fare = byRide.get(cityRideKey(ride)) ?? null;
		return fare === null ? undefined : pairFareProblem(toPaise(fare), toPaise(standard ?? MAX_FARE));
	};
	const isWholeWay = (ride: CityRide): boolean => cityRideKey(ride) === cityRideKey(wholeWay);
	const isShown = (ride: CityRide): boolean => isWholeWay(ride) || keys.includes(cityRideKey(ride));

	const cell = (ride: CityRide): ReactElement => {
		const key = cityRideKey(ride);
		const fare = byRide.get(key) ?? null;
		if (isWholeWay(ride) || !onChange)
			return (
				<Stack gap={0} style={styles.fixed}>
					<Text variant="strong">{(fare ?? standard) ? formatRupees(fare ?? standard ?? 0) : "–"}</Text>
					{(isWholeWay(ride) || fare === null) && (
						<Text variant="caption" tone="hint">
							{isWholeWay(ride) ? "Whole way" : "Not set"}
						</Text>
					)}
				</Stack>
			);
		const next = keys[keys.indexOf(key) + 1];
		return (
			<NumberBox
				ref={(box) => void boxes.current.set(key, box)}
				label={`Fare from ${ride.from} to ${ride.to}`}
				hideLabel
				prefix={isTable && width - tableWidth < 16 * drops.length ? undefined : "₹"}
				inputMode="numeric"
				selectTextOnFocus
				returnKeyType={next ? "next" : "done"}
				blurOnSubmit={!next}
				onSubmitEditing={() => next && boxes.current.get(next)?.focus()}
				value={fare}
				error={problemOf(ride) && "Check this"}
				onChange={(typed) =>
					onChange([...fares.filter((one) => cityRideKey(one) !== key), { ...ride, fare: typed }])
				}
			/>
		);
	};

	const table = (
		<>
			<Row gap={GAP} aria-hidden style={styles.heads}>
				<Text variant="caption" tone="hint" style={{ width: nameWidth }}>
					From / To
				</Text>
				{drops.map((to) => (
					<Text key={to} variant="label" style={columnStyle(to)}>
						{to}
					</Text>
				))}
			</Row>
			{pickups.map((from) => (
				<Row key={from} gap={GAP} style={styles.row}>
					<Text variant="label" style={[styles.rowName, { width: nameWidth }]}>
						{from}
					</Text>
					{drops.map((to) => (
						<View key={to} style={columnStyle(to)}>
							{isShown({ from, to }) && cell({ from, to })}
						</View>
					))}
				</Row>
			))}
		</>
	);

	const wrapped = (isTooMany ? [shownCity] : pickups).map((from) => (
		<Stack key={from} gap={4} style={styles.group}>
			{isTooMany ? (
				<SelectBox
					label="Boarding in"
					value={from}
					options={pickups.map((city) => ({ value: city, label: city }))}
					onChange={setChosenCity}
				/>
			) : (
				<Text variant="strong">{`From ${from}`}</Text>
			)}
			<Row wrap style={styles.row}>
				{drops
					.filter((to) => isShown({ from, to }))
					.map((to) => (
						<Stack
							key={to}
							gap={2}
							style={{
								width: Math.max(100 * fontScale, widthFor([headingOf({ from, to })])),
								maxWidth: "100%",
							}}
						>
							<Text variant="label" tone="hint">
								{headingOf({ from, to })}
							</Text>
							{cell({ from, to })}
						</Stack>
					))}
			</Row>
		</Stack>
	));

	return (
		<Stack
			gap={GAP}
			onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
		>
			{width > 0 && (isTable ? table : wrapped)}
			{shown.filter(problemOf).map((ride) => (
				<Text key={cityRideKey(ride)} accessibilityRole="alert" variant="caption" tone="danger">
					{`${cityRideLabel(ride)}: ${problemOf(ride)}`}
				</Text>
			))}
		</Stack>
	);
};

const styles = StyleSheet.create({
	heads: { alignItems: "flex-end" },
	row: { alignItems: "flex-start" },
	rowName: { paddingTop: 14 },
	fixed: { minHeight: 48, justifyContent: "center" },
	group: { marginBottom: 8 },
});
