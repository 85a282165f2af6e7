import { toIso } from "@bus-console/domain/calendar";
import { driverReportEndpoints } from "@bus-console/domain/contract/driver-reports";
import { noticeEmailEndpoints } from "@bus-console/domain/contract/notice-emails";
import { noticeEndpoints } from "@bus-console/domain/contract/notices";
import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";
import { minute, roadTrip, through } from "./testing/road-trip";

const server = await startTestServer();

const reportingTrip = async (options = {}) => {
	const run = await roadTrip(server, options);
	return {
		...run,
		report: async (kind, at = server.clock.now) =>
			(await run.driver.attempt(driverReportEndpoints.report, { id: run.id, body: { kind, at: toIso(at) } }))
				.status,
		told: async () => {
			await server.runJob("check-trips");
			const { items } = await run.admin.call(noticeEndpoints.list);
			return items.filter(({ kind }) => kind === "driver_report").map(({ message }) => message);
		},
	};
};

test("a report is on Live at once, and makes one notice, one email and one line of the log, however often it is sent", async () => {
	const run = await reportingTrip();
	await run.admin.call(noticeEmailEndpoints.choose, { body: { isOn: true } });
	await run.drive(through([0, 0], [48, 48]));
	for (const at of [minute(47), minute(47), minute(48)]) expect(await run.report("breakdown", at)).toBe(204);

	expect(await run.marker()).toMatchObject({ problems: ["driver_report"], reported: "breakdown" });
	const text = "has broken down, its driver reported at 10:47. It was last seen 12 km before B.";
	expect(await run.told()).toEqual([expect.stringContaining(text)]);
	await server.runJob("email-alerts");
	expect(server.mails.filter(({ subject }) => subject.includes(text))).toMatchObject([
		{ to: run.company.email },
	]);
	expect((await run.admin.call(trackingEndpoints.drivingLog, { id: run.id })).entries).toMatchObject([
		{ kind: "driver_report", text: `The bus ${text}`, isAlert: true },
	]);
});

test("it stays while the bus stands, ends without a second notice, and a later one is raised again", async () => {
	const run = await reportingTrip();
	await run.drive(through([0, 0], [10, 10]));
	await run.report("breakdown");
	await run.drive(through([10, 10], [100, 10]));
	expect(await run.told()).toHaveLength(1);
	expect((await run.marker())!.problems[0]).toBe("driver_report");

	await run.drive(through([100, 10], [105, 15]));
	expect((await run.marker())!.problems).not.toContain("driver_report");
	expect(await run.told()).toHaveLength(1);
	await run.report("breakdown", minute(10));
	expect(await run.told()).toHaveLength(1);
	await run.report("breakdown");
	expect(await run.told()).toHaveLength(2);
});

test("another kind replaces the report, and stays an hour though the bus drives on", async () => {
	const run = await reportingTrip();
	await run.report("hold_up");
	await run.report("accident");
	await run.drive(through([0, 0], [59, 59]));
	expect(await run.told()).toHaveLength(2);
	expect((await run.marker())!.reported).toBe("accident");
	await run.drive(through([59, 59], [60, 60]));
	expect((await run.marker())!.problems).toEqual([]);
});

test("the office also hears of a report from the depot, and of one that arrives after the end", async () => {
	const early = await reportingTrip({ departs: 60, isStarted: false });
	await early.report("breakdown", minute(500));
	expect(await early.told()).toEqual([expect.stringMatching(/reported at 10:00\.$/)]);

	const ended = await reportingTrip();
	await ended.drive(through([0, 0], [30, 30]));
	await ended.press("end");
	await ended.report("accident", minute(20));
	expect(await ended.told()).toEqual([expect.stringContaining("reported at 10:20")]);
});

test("a trip takes twenty reports, and only from its own driver", async () => {
	const run = await reportingTrip();
	const stranger = await run.company.addMember("driver");
	const request = { id: run.id, body: { kind: "accident" as const } };
	expect((await stranger.attempt(driverReportEndpoints.report, request)).status).toBe(404);
	for (let count = 0; count <= 20; count++)
		expect(await run.report(count % 2 ? "accident" : "hold_up", minute(-count))).toBe(count < 20 ? 204 : 409);
});
