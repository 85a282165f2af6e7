import { type Bus, busClassLabel } from "@bus-console/domain/contract/buses";

import type { DeskColumn } from "@/components/desk-rows.component";

export const BUS_COLUMNS: DeskColumn<Bus>[] = [
	{ label: "Bus", share: 3, cell: (bus) => (bus.inWorkshop ? `${bus.name} (in the workshop)` : bus.name) },
	{ label: "Number", share: 2, cell: (bus) => bus.regNo },
	{ label: "Class", share: 2.5, cell: busClassLabel },
	{ label: "Amenities", share: 4, isExtra: true, cell: (bus) => bus.amenities.join(", ") },
	{ label: "Seats", share: 1, isNumeric: true, cell: (bus) => String(bus.seats) },
];
