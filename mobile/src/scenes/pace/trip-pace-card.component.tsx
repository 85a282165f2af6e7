import { paceEndpoints } from "@bus-console/domain/contract/pace";
import type { Trip } from "@bus-console/domain/contract/trips";
import { describeBasis, describePace } from "@bus-console/domain/pace/describe";
import { lazy, type ReactElement, Suspense } from "react";

import { Card } from "@/components/card.component";
import { Loaded, Loading } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { PaceTag } from "@/layouts/pace/pace-tag.component";
import { useQuery } from "@/store/use-query";

const BookingCurve = lazy(() => import("@/layouts/pace/booking-curve.component"));

/** How a coming trip's sales stand against the usual. Draws nothing once the bus has left. */
export const TripPaceCard = ({ trip }: { trip: Pick<Trip, "id" | "state"> }): ReactElement | null => {
	const isComing = trip.state === "scheduled";
	const query = useQuery(paceEndpoints.ofTrip, isComing ? { id: trip.id } : null, { pollMs: 15_000 });
	if (!isComing) return null;
	return (
		<Card title="Pace" accessory={<PaceTag mark={query.data?.mark ?? null} />}>
			<Loaded query={query}>
				{(pace) => (
					<>
						<Text>{describePace(pace)}</Text>
						{pace.curve.length > 0 && (
							<Suspense fallback={<Loading />}>
								<BookingCurve pace={pace} />
							</Suspense>
						)}
						<Text variant="caption" tone="hint">
							{describeBasis(pace)}
						</Text>
					</>
				)}
			</Loaded>
		</Card>
	);
};
