import { formatInstant } from "@bus-console/domain/calendar";
import type { Deletion } from "@bus-console/domain/contract/deletion";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { ListRow } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { Text } from "@/components/text.component";

const DATE = "d MMMM yyyy";

/** What a deletion request does and when, and the sold trips that it affects. */
export const CompanyDeletion = ({
	deletion: { requestedAt, cancelsAt, purgeAt, soldTrips, soldTripCount },
}: {
	deletion: Deletion;
}): ReactElement => (
	<>
		{requestedAt && (
			<Notice tone="danger" message={`Deletion was requested on ${formatInstant(requestedAt, DATE)}.`} />
		)}
		<Card title="Deleting the company's data">
			<ListRow
				icon="pause-circle-outline"
				label="At once"
				detail="Sales and banners stop, and the company is left out of market figures."
			/>
			<ListRow
				icon="close-circle-outline"
				label={formatInstant(cancelsAt, DATE)}
				detail="Trips that would leave after the deletion are cancelled, with their bookings."
			/>
			<ListRow
				icon="trash-outline"
				label={formatInstant(purgeAt, DATE)}
				detail="Everything is deleted for good, with your members' accounts. Invoices are kept for tax. Until then you can withdraw."
			/>
		</Card>
		{soldTripCount > 0 && (
			<Card title={`${countOf(soldTripCount, "coming trip")} with seats sold`}>
				{soldTrips.map((trip) => (
					<ListRow
						key={trip.id}
						label={routeLabel(trip)}
						detail={`${formatInstant(trip.departAt)} · ${countOf(trip.seatsSold, "seat")}`}
						accessory={trip.willBeCancelled && <Tag label="To be cancelled" tone="danger" />}
					/>
				))}
				{soldTripCount > soldTrips.length && (
					<Text tone="hint">And {countOf(soldTripCount - soldTrips.length, "later trip")}.</Text>
				)}
			</Card>
		)}
	</>
);
