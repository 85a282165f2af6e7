import { type Day, formatDuration, formatInstant, instantOn, MINUTE } from "@bus-console/domain/calendar";
import { day } from "@bus-console/domain/contract/fields";
import { type Route, routeLabel } from "@bus-console/domain/contract/routes";
import type { Trip } from "@bus-console/domain/contract/trips";
import { formatRupees } from "@bus-console/domain/money";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import { Card } from "@/components/card.component";
import type { Option } from "@/components/form/choice-field.component";
import { DateField, TimeField } from "@/components/form/date-field.component";
import { NumberField } from "@/components/form/number-field.component";
import { SelectField } from "@/components/form/select-field.component";
import { Columns } from "@/components/stack.component";
import { Text } from "@/components/text.component";

import { RepeatCard } from "./repeat-card.component";
import type { TripFormValues } from "./trip-form-values";

type Options = Option<string>[] | undefined;

interface TripFormProps {
	control: Control<TripFormValues>;
	/** The trip being changed, if any. */
	trip?: Trip;
	/** The chosen route, once it has loaded. */
	route?: Route;
	options: { routes: Options; buses: Options; drivers: Options };
	today: Day;
	maySetFare: boolean;
}

const NO_DRIVER = { value: null, label: "No driver yet" };

export const TripForm = ({
	control,
	trip,
	route,
	options,
	today,
	maySetFare,
}: TripFormProps): ReactElement => {
	const [typedDay, time] = useWatch({ control, name: ["departAt", "departTime"] });
	const firstDay = day.safeParse(typedDay).data;
	const hasLeft = trip?.state === "in_progress";
	const standardFare = route ? ` Its standard fare is ${formatRupees(route.fare)}.` : "";

	return (
		<>
			<Card title={trip ? routeLabel(trip) : "Route and time"}>
				{!trip && (
					<SelectField
						control={control}
						name="routeId"
						label="Route"
						options={options.routes}
						emptyMessage="There are no routes yet. An admin adds them in Routes."
					/>
				)}
				{hasLeft ? (
					<Text tone="hint">This trip has started, so only its bus and driver can change.</Text>
				) : (
					<Columns>
						<DateField control={control} name="departAt" label="Departure date" from={today} />
						<TimeField control={control} name="departTime" label="Departure time" />
					</Columns>
				)}
				{route && firstDay && time && !hasLeft ? (
					<Text variant="caption" tone="hint">
						{`Arrives ${formatInstant(instantOn(firstDay, time) + route.durationMin * MINUTE)}, after ${formatDuration(route.durationMin)}.`}
					</Text>
				) : null}
			</Card>
			<Card title="Bus and driver">
				<SelectField
					control={control}
					name="busId"
					label="Bus"
					options={options.buses}
					emptyMessage="There are no buses yet. An admin adds them in Buses."
					hint={
						trip?.state === "scheduled" && !trip.fareSetByHand
							? "The fare follows the bus's class."
							: undefined
					}
				/>
				<SelectField
					control={control}
					name="driverMemberId"
					label="Driver"
					options={options.drivers && [NO_DRIVER, ...options.drivers]}
					hint={options.drivers?.length === 0 ? "An admin invites drivers in Settings." : undefined}
				/>
			</Card>
			{!trip && <RepeatCard control={control} firstDay={firstDay ?? today} />}
			{!hasLeft && (
				<Card title="Fare">
					{maySetFare ? (
						<NumberField
							control={control}
							name="baseFare"
							label="Set the fare by hand (optional)"
							prefix="₹"
							hint={`Left empty, the fare follows the route's fares and rules.${standardFare}`}
						/>
					) : (
						<Text tone="hint">
							{trip?.fareSetByHand
								? "An admin has set this trip's fare by hand."
								: `The fare follows the route's fares and rules.${standardFare}`}
						</Text>
					)}
				</Card>
			)}
		</>
	);
};
