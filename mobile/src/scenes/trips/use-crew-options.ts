import { formatInstant, instantOn, toIso } from "@bus-console/domain/calendar";
import { type Hold, holdEndpoints } from "@bus-console/domain/contract/holds";
import { type Control, useWatch } from "react-hook-form";

import type { Option } from "@/components/form/choice-field.component";
import { tripForm, type TripFormValues } from "@/layouts/trips/trip-form-values";
import { useBuses, useBusOptions, useDriverOptions } from "@/scenes/shared/use-options";
import { useQuery } from "@/store/use-query";

type Options = Option<string>[] | undefined;

/** `obstacles` says, by id, why a bus or driver is not free. */
const freeFirst = (options: Options, obstacles: Map<string | null, string>): Options =>
	options && [
		...options.filter(({ value }) => !obstacles.has(value)),
		...options.flatMap((option) => {
			const obstacle = obstacles.get(option.value);
			return obstacle ? { ...option, warning: obstacle } : [];
		}),
	];

const holdWords = ({ route, arriveAt }: Hold): string => `On ${route} until ${formatInstant(arriveAt)}`;

/** The buses and drivers for a trip, with those that are free at its time first. */
export const useCrewOptions = (
	control: Control<TripFormValues>,
	{ tripId, durationMin }: { tripId?: string; durationMin?: number },
): { buses: Options; drivers: Options } => {
	const [typedDay, typedTime] = useWatch({ control, name: ["departAt", "departTime"] });
	const day = tripForm.shape.departAt.safeParse(typedDay).data;
	const time = tripForm.shape.departTime.safeParse(typedTime).data;
	const request =
		day && time && durationMin ? { query: { departAt: toIso(instantOn(day, time)), durationMin } } : null;
	const holds = (useQuery(holdEndpoints.list, request, { isFleeting: true }).data?.items ?? []).filter(
		(hold) => hold.tripId !== tripId,
	);
	const heldBy = (field: "busId" | "driverMemberId"): [string | null, string][] =>
		holds.map((hold) => [hold[field], holdWords(hold)]);
	const inWorkshop = (useBuses() ?? [])
		.filter((bus) => bus.inWorkshop)
		.map(({ id }): [string, string] => [id, "In the workshop"]);
	return {
		buses: freeFirst(useBusOptions(), new Map([...heldBy("busId"), ...inWorkshop])),
		drivers: freeFirst(useDriverOptions(), new Map(heldBy("driverMemberId"))),
	};
};
