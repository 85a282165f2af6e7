import { tripLabel } from "@bus-console/domain/contract/trips";
import type { Shift, WithdrawalReason } from "@bus-console/domain/sharing/shift";
import type { ReactElement } from "react";

import { Notice } from "@/components/notice.component";

const WORDS: Record<WithdrawalReason, (trip: string) => string> = {
	ended: (trip) => `The office has ended ${trip}.`,
	cancelled: (trip) => `The office has cancelled ${trip}.`,
	start_undone: (trip) =>
		`The office has undone the Start of ${trip}. It is still your trip: press Start when you set out.`,
	moved: (trip) => `The office has moved ${trip} to a later time.`,
	reassigned: (trip) => `${trip} is no longer on your list.`,
	changed: (trip) => `The office has changed ${trip}.`,
};

export const WithdrawalNotice = ({
	withdrawal: { trip, reason },
	onDismiss,
}: {
	withdrawal: NonNullable<Shift["withdrawal"]>;
	onDismiss(): unknown;
}): ReactElement => (
	<Notice
		tone="warning"
		message={`${WORDS[reason](tripLabel(trip))} Sharing has stopped.`}
		action={{ label: "OK", onPress: onDismiss }}
	/>
);
