import type { Booking } from "@bus-console/domain/contract/bookings";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { trackingLinkEndpoints } from "@bus-console/domain/contract/tracking-links";
import type { Trip } from "@bus-console/domain/contract/trips";
import { linkMessage } from "@bus-console/domain/links/wording";
import { formatTicketNo } from "@bus-console/domain/passengers/ticket";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { shareText } from "@/components/share-text";
import { confirm } from "@/components/sheet/prompts.component";
import { Columns } from "@/components/stack.component";
import { Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { LocalLinkNotice } from "@/layouts/live/local-link-notice.component";
import { LIVE_POLL_MS } from "@/scenes/live/use-trip-tracking";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

/** For a passenger who rings to ask where the bus is. */
export const TicketLinkCard = ({ booking, trip }: { booking: Booking; trip: Trip }): ReactElement => {
	const progress = useQuery(trackingEndpoints.progress, { id: trip.id }, { pollMs: LIVE_POLL_MS });
	const replace = useMutation(trackingLinkEndpoints.replace);

	const onReplacePress = async (): Promise<void> => {
		const isSure = await confirm({
			title: `Replace the link of ticket ${formatTicketNo(booking.ticketNo)}?`,
			message: "The link that the passenger has will stop working, so send them the new one.",
			confirmLabel: "Replace it",
			cancelLabel: "Keep it",
			tone: "danger",
		});
		if (isSure) await attempt(() => replace({ id: booking.id }), "Link replaced");
	};

	return (
		<Card title="Where is the bus?">
			<Loaded query={progress}>
				{(data) => {
					const isAboard = data.stops.some(
						({ stopId, state }) => stopId === booking.fromStopId && state === "passed",
					);
					const stopId = isAboard ? booking.toStopId : booking.fromStopId;
					const message = linkMessage(trip, data, stopId, booking.trackingUrl);
					return (
						<>
							<Text selectable>{message}</Text>
							<LocalLinkNotice url={booking.trackingUrl} />
							<Columns>
								<Button label="Replace link" appearance="ghost" size="small" edits onPress={onReplacePress} />
								<Button
									label="Share this"
									icon="share-outline"
									appearance="outline"
									size="small"
									onPress={() => attempt(() => shareText(message))}
								/>
							</Columns>
						</>
					);
				}}
			</Loaded>
		</Card>
	);
};
