import { formatInstant } from "@bus-console/domain/calendar";
import { type Booking, CHANNEL_LABELS } from "@bus-console/domain/contract/bookings";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { formatRupees } from "@bus-console/domain/money";
import { formatTicketNo } from "@bus-console/domain/passengers/ticket";

import { Tag } from "@/components/chip.component";
import type { DeskColumn } from "@/components/desk-rows.component";

export const BOOKING_COLUMNS: DeskColumn<Booking>[] = [
	{ label: "Ticket", share: 1.4, cell: ({ ticketNo }) => formatTicketNo(ticketNo) },
	{ label: "Passenger", share: 2, cell: ({ passengerName }) => passengerName ?? "–" },
	{ label: "Route", share: 3.4, cell: routeLabel },
	{ label: "Trip leaves", share: 2.1, cell: ({ departAt }) => formatInstant(departAt) },
	{ label: "Boarding", share: 1.6, isExtra: true, cell: ({ fromStopName }) => fromStopName },
	{
		label: "Sold by",
		share: 1.7,
		isExtra: true,
		cell: ({ soldBy, channel }) => soldBy ?? CHANNEL_LABELS[channel],
	},
	{ label: "Seats", share: 0.8, isNumeric: true, cell: ({ seats }) => String(seats) },
	{
		label: "Fare",
		share: 1.7,
		isNumeric: true,
		cell: ({ status, farePaid }) =>
			status === "cancelled" ? <Tag label="Cancelled" tone="danger" /> : formatRupees(farePaid),
	},
];
