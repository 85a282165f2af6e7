import type { Route, Stop } from "@bus-console/domain/contract/routes";
import { type CityFare, cityRideKey, faresByRide } from "@bus-console/domain/fares/cities";
import { cheaperFurtherOn, isPartRide, pairFareProblem, sharesOfWay } from "@bus-console/domain/fares/pairs";
import { formatCount, formatRupees, toPaise } from "@bus-console/domain/money";
import { memo, type ReactElement, type ReactNode, useMemo } from "react";
import { FlatList, type ScrollViewProps, StyleSheet, View } from "react-native";

import { NumberBox } from "@/components/form/number-field.component";
import { useSettled } from "@/components/form/search-box.component";
import { FormScrollView } from "@/components/keyboard.component";
import { contentColumn } from "@/components/screen.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

const CAUTION_DELAY_MS = 1200;

type OnFareChange = (fromStopId: string, toStopId: string, fare: number | null) => void;

interface DropRowProps {
	pickup: Stop;
	drop: Stop;
	km: number;
	fare: number | null;
	/** What the ride costs without a fare of its own. */
	usualFare: number;
	standardFare: number;
	caution: string | undefined;
	onChange: OnFareChange | undefined;
}

// Memoised, so that a keystroke draws one row of up to 199.
const DropRow = memo(
	({ pickup, drop, km, fare, usualFare, standardFare, caution, onChange }: DropRowProps): ReactElement => (
		<Row gap={12} style={styles.row}>
			<Stack grow gap={0}>
				<Text>{drop.name}</Text>
				<Text variant="caption" tone={caution ? "warning" : "hint"}>
					{[`About ${formatCount(km)} km`, caution].filter(Boolean).join(" · ")}
				</Text>
			</Stack>
			{onChange ? (
				<View style={styles.fare}>
					<NumberBox
						label={`Fare from ${pickup.name} to ${drop.name}`}
						hideLabel
						prefix="₹"
						inputMode="numeric"
						selectTextOnFocus
						placeholder={String(usualFare)}
						value={fare}
						error={fare === null ? undefined : pairFareProblem(toPaise(fare), toPaise(standardFare))}
						onChange={(next) => onChange(pickup.id, drop.id, next)}
					/>
				</View>
			) : (
				<Text variant="strong">{formatRupees(fare ?? usualFare)}</Text>
			)}
		</Row>
	),
);

const renderScroll = (props: ScrollViewProps): ReactElement<ScrollViewProps> => <FormScrollView {...props} />;

interface PairListProps {
	route: Route;
	pickup: Stop;
	standardFare: number;
	cityFares: CityFare<number>[];
	/** By the drop's id. */
	fares: Record<string, number | null>;
	header: ReactNode;
	/** Without it the fares are only shown. */
	onChange?: OnFareChange;
}

/** One pickup's fares to each later drop. A grid of all the pairs would not fit a phone. */
export const PairList = ({
	route,
	pickup,
	standardFare,
	cityFares,
	fares,
	header,
	onChange,
}: PairListProps): ReactElement => {
	const { stops, distanceKm } = route;
	const shares = useMemo(() => sharesOfWay(stops), [stops]);
	const drops = stops.filter((drop) => isPartRide(stops, pickup.order, drop.order));
	const byCities = useMemo(() => faresByRide(cityFares), [cityFares]);
	const usualFareTo = (drop: Stop): number =>
		byCities.get(cityRideKey({ from: pickup.city, to: drop.city })) ?? standardFare;
	// Cautions wait for a pause, or the "6" of "650" would put one on every row above and push the box away.
	const settled = useSettled(
		useMemo(() => ({ pickup, fares }), [pickup, fares]),
		CAUTION_DELAY_MS,
	);
	const compared = settled.pickup === pickup ? settled.fares : fares;
	const cheaper = cheaperFurtherOn(drops.map((drop) => compared[drop.id] || usualFareTo(drop)));

	return (
		<FlatList
			data={drops}
			extraData={fares}
			keyExtractor={(drop) => `${pickup.id} ${drop.id}`}
			ListHeaderComponent={<Stack style={styles.header}>{header}</Stack>}
			ListFooterComponent={
				pickup.order === 0 ? (
					<Text variant="caption" tone="hint">
						{`The whole way, to ${stops.at(-1)?.name}, is the standard ${formatRupees(standardFare)}.`}
					</Text>
				) : null
			}
			renderItem={({ item: drop, index }) => {
				const further = drops[cheaper[index] ?? -1];
				return (
					<DropRow
						pickup={pickup}
						drop={drop}
						km={((shares[drop.order] ?? 0) - (shares[pickup.order] ?? 0)) * distanceKm}
						fare={fares[drop.id] ?? null}
						usualFare={usualFareTo(drop)}
						standardFare={standardFare}
						caution={further && `costs more than going on to ${further.name}`}
						onChange={onChange}
					/>
				);
			}}
			initialNumToRender={14}
			windowSize={5}
			// Android would otherwise detach a focused box when the keyboard covers it.
			removeClippedSubviews={false}
			renderScrollComponent={renderScroll}
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={contentColumn}
		/>
	);
};

const styles = StyleSheet.create({
	header: { marginBottom: 12 },
	row: { minHeight: 48, marginBottom: 10 },
	fare: { width: 124 },
});
