import type { Shift } from "@bus-console/domain/sharing/shift";
import type { ReactElement } from "react";

import { Notice } from "@/components/notice.component";
import { t } from "@/services/language.service";
import { tripWords } from "@/services/wording.service";

export const WithdrawalNotice = ({
	withdrawal: { trip, reason },
	onDismiss,
}: {
	withdrawal: NonNullable<Shift["withdrawal"]>;
	onDismiss(): unknown;
}): ReactElement => (
	<Notice
		tone="warning"
		message={`${t(`withdrawal.${reason}`, { trip: tripWords(trip) })} ${t("withdrawal.stopped")}`}
		action={{ label: t("common.ok"), onPress: onDismiss }}
	/>
);
