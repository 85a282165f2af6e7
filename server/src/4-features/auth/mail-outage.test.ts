import { authEndpoints } from "@bus-console/domain/contract/auth";
import { afterAll, expect, test } from "vitest";

import { newEmail } from "../../testing/company";
import { startFaultyLink } from "../../testing/faulty-link";
import { startMailbox } from "../../testing/mailbox";
import { startTestServer } from "../../testing/test-server";

const mailbox = await startMailbox();
const link = await startFaultyLink(mailbox.url);
afterAll(() => Promise.all([link.refuse(), mailbox.stop()]));
const { nobody } = await startTestServer(
	{ SMTP_URL: link.url, LOG_LEVEL: "silent" },
	{ sendMail: undefined },
);

const ask = async (email: string) =>
	(await nobody.attempt(authEndpoints.requestCode, { body: { email } })).status;
const answer = async (email: string) =>
	(await nobody.attempt(authEndpoints.verify, { body: { email, code: await mailbox.codeFor(email) } }))
		.status;

test("codes that could not be mailed do not count against the hourly limit", async () => {
	const email = newEmail();
	await link.refuse();
	for (let attempt = 0; attempt < 10; attempt++) expect(await ask(email)).toBe(503);
	await link.pass();
	expect([await ask(email), await answer(email)]).toEqual([204, 200]);
});

test("a mail that hangs is given up, and does not spoil a later code that arrived", async () => {
	const email = newEmail();
	await link.hang();
	const first = ask(email);
	await link.holds(1);
	await link.pass();
	expect([await ask(email), await first, await answer(email)]).toEqual([204, 503, 200]);
});
