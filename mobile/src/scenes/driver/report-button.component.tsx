import { REPORT_KINDS, type ReportKind } from "@bus-console/domain/contract/driver-reports";
import { type ReactElement, useEffect, useState } from "react";

import { type Action, Button } from "@/components/button.component";
import { attempt } from "@/components/flash.component";
import type { IconName } from "@/components/icon.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Text } from "@/components/text.component";
import { t } from "@/services/language.service";
import { reportProblem } from "@/services/sharing/sharing.service";

const ICONS: Record<ReportKind, IconName> = {
	breakdown: "construct-outline",
	accident: "medkit-outline",
	hold_up: "hourglass-outline",
};

/** The choices open under the finger, and a report cannot be taken back, so a double tap must not make one. */
const READY_AFTER_MS = 700;

const ProblemButtons = ({ onPress }: { onPress(problem: ReportKind): unknown }): ReactElement[] => {
	const [isReady, setIsReady] = useState(false);
	useEffect(() => {
		const timer = setTimeout(() => setIsReady(true), READY_AFTER_MS);
		return () => clearTimeout(timer);
	}, []);
	return REPORT_KINDS.map((problem) => (
		<Button
			key={problem}
			label={t(`report.${problem}`)}
			icon={ICONS[problem]}
			size="giant"
			disabled={!isReady}
			onPress={() => onPress(problem)}
		/>
	));
};

export const ReportButton = ({
	tripId,
	callOffice,
}: {
	tripId: string;
	callOffice?: Action;
}): ReactElement => {
	const [isOpen, setIsOpen] = useState(false);
	const onProblemPress = (problem: ReportKind): Promise<boolean> => {
		setIsOpen(false);
		return attempt(() => reportProblem(problem, tripId));
	};
	return (
		<>
			<Button
				label={t("report.title")}
				icon="warning-outline"
				size="giant"
				appearance="outline"
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<Sheet title={t("report.title")} onClose={() => setIsOpen(false)}>
					<Text tone="hint">{t("report.hint")}</Text>
					<ProblemButtons onPress={onProblemPress} />
					{callOffice && <Button {...callOffice} appearance="outline" />}
				</Sheet>
			)}
		</>
	);
};
