import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { useEffect, useRef } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import type { TripFormValues } from "@/layouts/trips/trip-form-values";
import { useQuery } from "@/store/use-query";

/** Fills in the chosen route's usual departure, but never over a time that the user entered. */
export const useUsualDeparture = (form: UseFormReturn<TripFormValues, unknown, TripFormValues>): void => {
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
