import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { useEffect, useRef } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import type { Option } from "@/components/form/choice-field.component";
import type { TripFormValues } from "@/layouts/trips/trip-form-values";
import { useBusOptions, useRouteOptions } from "@/scenes/shared/use-options";
import { useQuery } from "@/store/use-query";

type Form = UseFormReturn<TripFormValues, unknown, TripFormValues>;

const useOnlyChoice = (
	form: Form,
	name: "routeId" | "busId",
	options: Option<string>[] | undefined,
): void => {
	const only = options?.length === 1 ? options[0]?.value : undefined;
	useEffect(() => {
		if (only && !form.getValues(name)) form.setValue(name, only);
	}, [form, name, only]);
};

/** Fills in the chosen route's usual departure, but never over a time that the user entered. */
const useUsualDeparture = (form: Form): void => {
	const routeId = useWatch({ control: form.control, name: "routeId" });
	const usual = useQuery(routeEndpoints.read, routeId ? { id: routeId } : null).data?.usualDeparture;
	const filledIn = useRef<string>(undefined);

	useEffect(() => {
		const time = form.getValues("departTime");
		if (!usual || (time && time !== filledIn.current)) return;
		filledIn.current = usual;
		form.setValue("departTime", usual, { shouldValidate: true });
	}, [form, usual]);
};

/** Fills in what a new trip can only be: a company's one route, its one bus, and the usual time. */
export const useTripDefaults = (form: Form): void => {
	useOnlyChoice(form, "routeId", useRouteOptions());
	useOnlyChoice(form, "busId", useBusOptions());
	useUsualDeparture(form);
};
