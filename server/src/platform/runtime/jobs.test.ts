import { DAY } from "@bus-console/domain/calendar";
import { expect, test, vi } from "vitest";

import { startTestServer } from "../../testing/test-server";
import { scheduleJobs } from "./jobs";

const server = await startTestServer();

test("jobs go on, in their order, when the clock is set back under a running server", async () => {
	const ran: string[] = [];
	const job = (name: string, goesFirst = false) => ({
		name,
		goesFirst,
		cron: "* * * * *",
		run: async () => void ran.push(name),
	});
	// Just before a turn, so that the next one comes soon.
	server.clock.now += 70 * DAY - 1;
	const scheduler = scheduleJobs(server.services, [job("other"), job("first", true)]);
	await vi.waitUntil(() => ran.length >= 2, 20_000);

	server.clock.now -= 70 * DAY;
	await vi.waitUntil(() => ran.length >= 4, 20_000);
	await scheduler.stop();
	expect(ran).toEqual(["first", "other", "first", "other"]);
});
