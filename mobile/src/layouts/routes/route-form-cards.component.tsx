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
	problem: string | undefined;
	calculate(): Promise<void>;
	/** Puts the estimate's distance in place of a typed one. */
	takeDistance(): void;
}

export const DistanceCard = ({
	control,
	calculation,
}: {
	control: RouteControl;
	calculation: Calculation;
}): ReactElement => {
	const { estimate, isOutdated, problem, calculate, takeDistance } = calculation;
	const distanceKm = useWatch({ control, name: "distanceKm" });
	return (
		<Card title="Distance and time">
			<Button appearance="outline" icon="calculator-outline" label="Calculate" edits onPress={calculate} />
			{problem && <Notice tone="warning" message={problem} />}
			<Columns>
				<NumberField control={control} name="distanceKm" label="Distance" suffix="km" />
				<DurationField control={control} name="durationMin" label="Duration" />
			</Columns>
			{isOutdated && !problem && (
				<Notice message="The stops have changed. Estimated figures are renewed by Calculate, and typed ones stay." />
			)}
			{estimate && Boolean(distanceKm) && distanceKm !== estimate.distanceKm && (
				<Notice
					message={`Your own distance was kept. Calculate gives ${estimate.distanceKm} km.`}
					action={{ label: "Use that", onPress: takeDistance }}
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
