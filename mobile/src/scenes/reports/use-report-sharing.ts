import { reportEndpoints } from "@bus-console/domain/contract/reports";
import { type ReportRow, toSheet } from "@bus-console/domain/reports/columns";
import { useEffect, useRef, useState } from "react";

import { attempt } from "@/components/flash.component";
import { callApi } from "@/services/api-client.service";
import { shareFile } from "@/services/share-file.service";

import type { ChosenReport } from "./use-report-choices";

const PAGE_ROWS = 500;

export interface SharingProgress {
	rows: number;
	percent: number;
}

interface ReportSharing {
	/** Undefined when nothing is being shared. */
	progress: SharingProgress | undefined;
	share(report: ChosenReport): Promise<void>;
	cancel(): void;
}

const fileNameOf = ({ type, groupBy, from, to }: ChosenReport): string =>
	`${type.replace(/_/g, "-")}${groupBy ? `-by-${groupBy}` : ""}-${from}-to-${to}.csv`;

/** A page that fails shares nothing, since a file with rows missing would pass for the whole report. */
const shareEveryPage = async (
	report: ChosenReport,
	signal: AbortSignal,
	onProgress: (progress: SharingProgress) => void,
): Promise<void> => {
	const { toCsv } = await import("@bus-console/domain/csv");
	const rows: ReportRow[] = [];
	for (let cursor: string | undefined; ;) {
		const page = await callApi(reportEndpoints.read, { query: { ...report, cursor, limit: PAGE_ROWS } });
		if (signal.aborted) return;
		rows.push(...page.items);
		onProgress({ rows: rows.length, percent: page.percentRead });
		if (page.nextCursor === null)
			return shareFile({
				name: fileNameOf(report),
				text: toCsv(toSheet(page.columns, rows)),
				mimeType: "text/csv",
			});
		cursor = page.nextCursor;
	}
};

export const useReportSharing = (): ReportSharing => {
	const [progress, setProgress] = useState<SharingProgress>();
	const running = useRef<AbortController>(undefined);
	useEffect(() => () => running.current?.abort(), []);
	return {
		progress,
		share: async (report) => {
			const { signal } = (running.current = new AbortController());
			setProgress({ rows: 0, percent: 0 });
			await attempt(() => shareEveryPage(report, signal, setProgress));
			if (!signal.aborted) setProgress(undefined);
		},
		cancel: () => {
			running.current?.abort();
			setProgress(undefined);
		},
	};
};
