import { dayOf } from "@bus-console/domain/calendar";
import { countOf } from "@bus-console/domain/words";
import { type ReactElement, useContext } from "react";

import { Button } from "@/components/button.component";
import { Meter } from "@/components/meter.component";
import { OfflineContext } from "@/components/offline.context";
import { Screen } from "@/components/screen.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { ReportOptions } from "@/layouts/reports/report-options.component";

import { ReportRows, useReportPage } from "./report-rows.component";
import { useReportChoices } from "./use-report-choices";
import { type SharingProgress, useReportSharing } from "./use-report-sharing";

const Progress = ({
	rows,
	percent,
	onCancelPress,
}: SharingProgress & { onCancelPress(): void }): ReactElement => (
	<Row gap={16}>
		<Stack grow gap={6}>
			<Text
				variant="label"
				aria-live="polite"
			>{`Making the file: ${countOf(rows, "row")}, ${percent}%`}</Text>
			<Meter percent={percent} />
		</Stack>
		<Button label="Cancel" appearance="outline" onPress={onCancelPress} />
	</Row>
);

export const ReportsScene = (): ReactElement => {
	const { choices, errors, report, change } = useReportChoices();
	const { progress, share, cancel } = useReportSharing();
	const isOffline = useContext(OfflineContext);
	const hasRows = Boolean(useReportPage(report).data?.items.length);
	return (
		<Screen
			title="Reports"
			body="table"
			footer={
				progress ? (
					<Progress {...progress} onCancelPress={cancel} />
				) : (
					<Button
						label="Share"
						icon="share-outline"
						disabled={!hasRows || isOffline}
						onPress={() => report && void share(report)}
					/>
				)
			}
		>
			<ReportOptions choices={choices} errors={errors} today={dayOf(Date.now())} onChange={change} />
			{report && <ReportRows key={JSON.stringify(report)} report={report} />}
		</Screen>
	);
};
