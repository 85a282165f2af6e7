import type { Day } from "@bus-console/domain/calendar";
import type { OfferInput, OfferPreview, OfferType } from "@bus-console/domain/contract/offers";
import { formatRupees } from "@bus-console/domain/money";
import {
	COMMON_SEATS,
	describeHours,
	OFFER_TYPE_LABELS,
	SEGMENT_LABELS,
} from "@bus-console/domain/offers/describe";
import { thresholdOrderProblem } from "@bus-console/domain/offers/problems";
import { switchesItself, valueKindOf } from "@bus-console/domain/offers/terms";
import type { ReactElement, ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";

import { Card } from "@/components/card.component";
import {
	ChoiceChips,
	ChoiceField,
	type Option,
	optionsOf,
	WeekdaysField,
} from "@/components/form/choice-field.component";
import { DateField } from "@/components/form/date-field.component";
import { NumberField } from "@/components/form/number-field.component";
import { MultiSelectField } from "@/components/form/select-field.component";
import { SwitchField } from "@/components/form/switch-field.component";
import { TextField } from "@/components/form/text-field.component";
import { Columns } from "@/components/stack.component";

import { BlackoutField } from "./blackout-field.component";
import { OccupancyBar } from "./occupancy-bar.component";

const TYPE_HINTS: Record<OfferType, string> = {
	flat: "Rupees off each seat",
	percent: "A percentage off each seat",
	last_minute: "Switches on close to departure for a bus that is still empty, and off as it fills",
	advance_booking: "For those who book early. Switches off as each bus fills",
};
const VALUE_KINDS = optionsOf({ percent: "Percent off", flat: "Rupees off" });

const isPercentage = (value: number | null | undefined): value is number =>
	Number.isInteger(value) && value! >= 0 && value! <= 100;

const ThresholdFields = ({
	control,
	seats,
	suggestion,
}: {
	control: Control<OfferInput>;
	seats: number;
	suggestion: ReactNode;
}): ReactElement => {
	const [type, hours, start = null, stop] = useWatch({
		control,
		name: ["type", "windowHours", "startOccPct", "stopOccPct"],
	});
	const isLastMinute = type === "last_minute";
	const misordered = thresholdOrderProblem(start, stop);
	const canDraw =
		isPercentage(stop) && (isPercentage(start) || (start === null && !isLastMinute)) && !misordered;
	const span = hours && hours > 0 ? describeHours(hours) : "this many hours";
	return (
		<Card title="When it switches">
			{suggestion}
			<NumberField
				control={control}
				name="windowHours"
				label="Window"
				suffix="hours"
				inputMode="numeric"
				hint={
					isLastMinute
						? `Applies only within ${span} of departure`
						: `Applies only to bookings made more than ${span} ahead`
				}
			/>
			<Columns minWidth={120}>
				<NumberField
					control={control}
					name="startOccPct"
					label="Start at"
					suffix="% sold"
					inputMode="numeric"
					placeholder={isLastMinute ? undefined : "Optional"}
				/>
				<NumberField
					control={control}
					name="stopOccPct"
					label="Stop at"
					suffix="% sold"
					inputMode="numeric"
				/>
			</Columns>
			{canDraw && <OccupancyBar type={type} startOccPct={start} stopOccPct={stop} seats={seats} />}
		</Card>
	);
};

interface OfferFormProps {
	control: Control<OfferInput>;
	today: Day;
	routeOptions: Option<string>[] | undefined;
	preview: OfferPreview | undefined;
	/** These two sit with the thresholds. */
	suggestion: ReactNode;
	replays: ReactNode;
	onKindChange(kind: Pick<OfferInput, "type" | "valueKind">): void;
}

/** Shows only the fields that the chosen type needs. */
export const OfferForm = ({
	control,
	today,
	routeOptions,
	preview,
	suggestion,
	replays,
	onKindChange,
}: OfferFormProps): ReactElement => {
	const [type, valueKind, validFrom] = useWatch({ control, name: ["type", "valueKind", "validFrom"] });
	const isPercent = valueKindOf({ type, valueKind }) === "percent";
	const example = preview?.trips[0];
	return (
		<>
			<Card title="The offer">
				<TextField control={control} name="name" label="Name" hint="Passengers see it on their price" />
				<ChoiceChips
					label="Type"
					hint={TYPE_HINTS[type]}
					options={optionsOf(OFFER_TYPE_LABELS)}
					value={type}
					onChange={(chosen) => onKindChange({ type: chosen })}
				/>
				{switchesItself({ type }) && (
					<ChoiceChips
						label="Kind of discount"
						options={VALUE_KINDS}
						value={valueKind}
						onChange={(chosen) => onKindChange({ type, valueKind: chosen })}
					/>
				)}
				<Columns minWidth={120}>
					<NumberField
						control={control}
						name="value"
						label="Discount"
						{...(isPercent ? { suffix: "%" } : { prefix: "₹" })}
						hint={example && `${formatRupees(example.baseFare)} becomes ${formatRupees(example.offerFare)}`}
					/>
					{isPercent && (
						<NumberField
							control={control}
							name="maxDiscount"
							label="Cap per seat"
							prefix="₹"
							placeholder="No cap"
						/>
					)}
				</Columns>
			</Card>
			{switchesItself({ type }) && (
				<ThresholdFields
					control={control}
					seats={preview?.usualSeats ?? COMMON_SEATS}
					suggestion={suggestion}
				/>
			)}
			{replays}
			<Card title="Who gets it">
				<MultiSelectField
					control={control}
					name="routeIds"
					label="Routes"
					placeholder="All routes"
					emptyMessage="Add a route first."
					options={routeOptions}
				/>
				<ChoiceField
					control={control}
					name="segment"
					label="Passengers"
					options={optionsOf(SEGMENT_LABELS)}
				/>
			</Card>
			<Card title="Season">
				<Columns minWidth={150}>
					<DateField control={control} name="validFrom" label="First day of travel" />
					<DateField
						control={control}
						name="validTo"
						label="Last day of travel"
						from={validFrom ?? undefined}
					/>
				</Columns>
				<WeekdaysField control={control} name="weekdays" label="Weekdays" hint="Choose none for every day" />
				<SwitchField
					control={control}
					name="skipFestivalDays"
					label="Skip festival days"
					hint="Days that a dated fare rule makes dearer"
				/>
				<BlackoutField
					control={control}
					name="blackoutDates"
					label="Blackout dates"
					hint="Days of travel that never get this offer"
					opensAt={validFrom > today ? validFrom : today}
				/>
			</Card>
		</>
	);
};
