import { DAY, MINUTE } from "@bus-console/domain/calendar";
import { expect, test, vi } from "vitest";

import { startTestServer } from "../../testing/test-server";
import { scheduleJobs } from "./jobs";

const server = await startTestServer();

test("jobs go on, in their order, when the clock is set back under a running server", async () => {
	vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
	const ran: string[] = [];
	const job = (name: string, goesFirst = false) => ({
		name,
		goesFirst,
		cron: "* * * * *",
		run: async () => void ran.push(name),
	});
	server.clock.now += 70 * DAY;
	const scheduler = scheduleJobs(server.services, [job("other"), job("first", true)]);
	await vi.waitUntil(() => ran.length === 2);

	server.clock.now -= 70 * DAY;
	await vi.waitUntil(() => vi.advanceTimersByTime(MINUTE) && ran.length === 4);
	await scheduler.stop();
	vi.useRealTimers();
	expect(ran).toEqual(["first", "other", "first", "other"]);
});
