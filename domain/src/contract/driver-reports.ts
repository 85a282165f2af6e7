import { z } from "zod";

import { endpoint } from "./endpoint";
import { instant } from "./fields";

export const REPORT_KINDS = ["breakdown", "accident", "hold_up"] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const REPORT_LABELS: Record<ReportKind, string> = {
	breakdown: "Breakdown",
	accident: "Accident",
	hold_up: "Hold-up",
};

export const driverReportEndpoints = {
	report: endpoint({
		method: "POST",
		path: "/trips/:id/problems",
		summary: "Report a breakdown, an accident or a hold-up on your trip; a repeat raises nothing new",
		access: ["driver"],
		body: z.object({
			kind: z.enum(REPORT_KINDS),
			at: instant.optional().describe("When the driver reported it, if it has waited for a signal"),
		}),
	}),
};
