import type { Booking } from "@bus-console/domain/contract/bookings";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { ticketLines } from "@bus-console/domain/passengers/ticket";
import { printedPage } from "@bus-console/domain/printing/page";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { attempt } from "@/components/flash.component";
import { shareText } from "@/components/share-text";
import { Columns } from "@/components/stack.component";
import { printPage } from "@/services/print.service";
import { useAccount } from "@/store/use-account";
import { useQuery } from "@/store/use-query";

export const TicketButtons = ({ booking }: { booking: Booking }): ReactElement => {
	const { company } = useAccount();
	const title = company?.name ?? "Ticket";
	const trip = useQuery(tripEndpoints.read, { id: booking.tripId }).data;
	const facts = trip ? ticketLines(booking, trip, company?.phone) : [];
	const message = [title, ...facts.map(([label, value]) => `${label}: ${value}`)].join("\n");
	return (
		<Columns>
			<Button
				label="Print"
				icon="print-outline"
				appearance="outline"
				disabled={!trip}
				onPress={() => attempt(() => printPage(printedPage(title, [{ facts }])))}
			/>
			<Button
				label="Share ticket"
				icon="share-outline"
				disabled={!trip}
				onPress={() => attempt(() => shareText(message))}
			/>
		</Columns>
	);
};
