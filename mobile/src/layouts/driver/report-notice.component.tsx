import { formatClock } from "@bus-console/domain/calendar";
import type { ReportFate, Shift } from "@bus-console/domain/sharing/shift";
import type { ReactElement } from "react";

import { Notice } from "@/components/notice.component";
import type { Tone } from "@/components/theme";
import { t } from "@/services/language.service";

const TONES: Record<ReportFate, Tone> = { waiting: "warning", sent: "success", refused: "danger" };

export const ReportNotice = ({
	report: { problem, at, fate },
	onDismiss,
}: {
	report: NonNullable<Shift["report"]>;
	onDismiss(): unknown;
}): ReactElement => (
	<Notice
		tone={TONES[fate]}
		message={t(`report.${fate}`, { problem: t(`report.${problem}`), time: formatClock(at) })}
		action={fate === "waiting" ? undefined : { label: t("common.ok"), onPress: onDismiss }}
	/>
);
