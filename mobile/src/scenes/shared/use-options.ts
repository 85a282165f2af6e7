import { type Bus, busClassLabel, busEndpoints } from "@bus-console/domain/contract/buses";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { routeEndpoints, routeLabel } from "@bus-console/domain/contract/routes";
import { formatRupees } from "@bus-console/domain/money";

import type { Option } from "@/components/form/choice-field.component";
import { useWholeList } from "@/store/use-paged-query";

const EVERY_ONE = { query: { limit: 500 } };

type Options = Option<string>[] | undefined;

export const useRouteOptions = (): Options =>
	useWholeList(routeEndpoints.list, EVERY_ONE)?.map((route) => ({
		value: route.id,
		label: routeLabel(route),
		detail: `${route.stops.length} stops · ${route.distanceKm} km · ${formatRupees(route.fare)}`,
	}));

export const useBuses = (): Bus[] | undefined => useWholeList(busEndpoints.list, EVERY_ONE);

export const useBusOptions = (): Options =>
	useBuses()?.map((bus) => ({
		value: bus.id,
		label: `${bus.name} · ${bus.regNo}`,
		detail: `${busClassLabel(bus)} · ${bus.seats} seats`,
	}));

export const useDriverOptions = (): Options =>
	useWholeList(memberEndpoints.drivers, EVERY_ONE)?.map((driver) => ({
		value: driver.id,
		label: driver.name,
		detail: driver.status === "invited" ? "Has not signed in yet" : undefined,
	}));
