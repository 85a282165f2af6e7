import { DAY, MINUTE } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { stopEndpoints } from "@bus-console/domain/contract/stops";
import { expect, onTestFinished, test, vi } from "vitest";

import { newEmail } from "../../testing/company";
import { startTestServer } from "../../testing/test-server";

const server = await startTestServer({ SIGN_INS_PER_MINUTE: "3" });
const { admin } = await server.newCompany();

test.each([
	[1.1, "1 MB"],
	[2.5, "2 MB"],
])("a table of %s MB is refused by its size", async (megabytes, limit) => {
	const { body } = await admin.attempt(stopEndpoints.parse, { body: "x".repeat(megabytes * 1024 * 1024) });
	expect(body.message).toContain(limit);
});

test("a caller who reached a limit is not kept out after the clock is set back", async () => {
	onTestFinished(() => void vi.useRealTimers());
	const ask = async () =>
		(await server.nobody.attempt(authEndpoints.requestCode, { body: { email: newEmail() } })).status;
	const now = Date.now();
	vi.useFakeTimers({ toFake: ["Date"], now: now + 70 * DAY });
	expect([await ask(), await ask(), await ask(), await ask()]).toEqual([204, 204, 204, 429]);
	vi.setSystemTime(now + MINUTE);
	expect(await ask()).toBe(204);
});
