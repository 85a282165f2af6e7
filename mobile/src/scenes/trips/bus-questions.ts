import { type Bus, busClassLabel } from "@bus-console/domain/contract/buses";
import type { Trip } from "@bus-console/domain/contract/trips";
import { countOf } from "@bus-console/domain/words";

import { confirm } from "@/components/sheet/prompts.component";

export const confirmIfInWorkshop = async (bus: Bus | undefined): Promise<boolean> =>
	!bus?.inWorkshop ||
	confirm({
		title: `${bus.regNo} is in the workshop`,
		message: `Use ${bus.name} only if it will be back in time.`,
		confirmLabel: "Use this bus",
	});

export const confirmIfClassChanges = async (
	trip: Trip,
	bus: Bus | undefined,
	seatsSold: number,
): Promise<boolean> => {
	const before = busClassLabel({ type: trip.busType, ac: trip.ac });
	if (!bus || seatsSold === 0 || busClassLabel(bus) === before) return true;
	return confirm({
		title: "A different class of bus",
		message: `${before} becomes ${busClassLabel(bus)}, with ${countOf(seatsSold, "seat")} sold. Tickets keep their price and seat numbers, so tell the passengers.`,
		confirmLabel: "Change the class",
	});
};
