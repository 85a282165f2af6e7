import { formatDuration } from "@bus-console/domain/calendar";
import type { TownMatch } from "@bus-console/domain/contract/cities";
import type { Estimate } from "@bus-console/domain/contract/stops";
import type { RouteEnd } from "@bus-console/domain/routes/draft";
import type { RouteFormInput, RouteFormOutput } from "@bus-console/domain/routes/draft-checks";
import type { Input } from "@ui-kitten/components";
import { type ReactElement, type RefObject, useRef, useState } from "react";
import { type Control, useWatch } from "react-hook-form";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { CityField } from "@/components/form/city-field.component";
import { NumberField } from "@/components/form/number-field.component";
import { TextField } from "@/components/form/text-field.component";
import { Notice } from "@/components/notice.component";
import { Columns } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { DurationField } from "./duration-box.component";

export type RouteControl = Control<RouteFormInput, unknown, RouteFormOutput>;

/** Choosing a town moves on to the next box of a new route, so it is filled in without leaving the keyboard. */
export const CitiesCard = ({
	control,
	onTownChosen,
}: {
	control: RouteControl;
	onTownChosen(end: RouteEnd, town: TownMatch): void;
}): ReactElement => {
	const [destinationBox, fareBox] = [useRef<Input>(null), useRef<Input>(null)];
	const [isNew] = useState(!useWatch({ control, name: "origin" }));
	const city = (end: RouteEnd, next: RefObject<Input | null>) =>
		({
			control,
			name: end,
			blurOnSubmit: false,
			submitBehavior: "submit",
			onTownChosen: (town: TownMatch): void => {
				onTownChosen(end, town);
				if (isNew) next.current?.focus();
			},
		}) as const;
	return (
		<Card title="Cities and fare">
			<Columns minWidth={220}>
				<CityField {...city("origin", destinationBox)} label="From" autoFocus={isNew} />
				<CityField {...city("destination", fareBox)} label="To" ref={destinationBox} />
			</Columns>
			<Columns>
				<NumberField
					control={control}
					name="fare"
					ref={fareBox}
					label="Standard fare"
					prefix="₹"
					hint="One seat, the whole way"
				/>
				<TextField control={control} name="nickname" label="Nickname (optional)" hint="Such as via Kurnool" />
			</Columns>
		</Card>
	);
};

const SOURCE_NOTES: Record<Estimate["source"], string> = {
	estimate: "This is an estimate from straight lines and usual bus speeds. Correct it if you know better.",
	osrm: "Measured along the road, and timed for a bus.",
};

export interface Calculation {
	/** The estimate for the stops as they are now. */
	estimate: Estimate | undefined;
	/** Stops were added, removed or moved since the figures were worked out. */
	isOutdated: boolean;
	/** Entries by hand were kept that differ from the estimate. */
	keptHandEdits: boolean;
	problem: string | undefined;
	calculate(): Promise<void>;
	overwriteHandEdits(): void;
}

export const DistanceCard = ({
	control,
	calculation,
}: {
	control: RouteControl;
	calculation: Calculation;
}): ReactElement => {
	const { estimate, isOutdated, keptHandEdits, problem, calculate, overwriteHandEdits } = calculation;
	return (
		<Card title="Distance and time">
			<Button appearance="outline" icon="calculator-outline" label="Calculate" edits onPress={calculate} />
			{problem && <Notice tone="warning" message={problem} />}
			<Columns>
				<NumberField control={control} name="distanceKm" label="Distance" suffix="km" />
				<DurationField control={control} name="durationMin" label="Duration" />
			</Columns>
			{isOutdated && !problem && (
				<Notice message="The stops have changed. Calculate again to bring these up to date." />
			)}
			{estimate && keptHandEdits && (
				<Notice
					message={`Your own entries were kept. Calculate alone gives ${estimate.distanceKm} km in ${formatDuration(estimate.durationMin)}.`}
					action={{ label: "Use that", onPress: overwriteHandEdits }}
				/>
			)}
			<Text variant="caption" tone="hint">
				{estimate
					? SOURCE_NOTES[estimate.source]
					: "Calculate fills in these and the stops' times, and keeps whatever you typed. Saving does it for any left empty."}
			</Text>
		</Card>
	);
};
