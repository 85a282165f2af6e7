import { DAY, HOUR, MINUTE } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { expect, test } from "vitest";

import { newEmail } from "../../testing/company";
import { startTestServer } from "../../testing/test-server";

const server = await startTestServer({ TRUST_PROXY: "1" });
const [ADMIN, STRANGER] = ["203.0.113.1", "203.0.113.66"];

const clientAt = (address: string, email: string) => {
	const headers = { "x-forwarded-for": address };
	const answer = async (code: string) =>
		(await server.nobody.attempt(authEndpoints.verify, { body: { email, code } }, headers)).status;
	return {
		answer,
		ask: async () =>
			(await server.nobody.attempt(authEndpoints.requestCode, { body: { email } }, headers)).status,
		guess: async (times: number) => {
			const sent = server.mails.filter(({ to }) => to === email).map(({ text }) => text);
			const wrong = ["000000", "111111"].find((code) => !sent.join().includes(code))!;
			for (let guess = 0; guess < times; guess++) await answer(wrong);
		},
	};
};

test("a stranger who uses up their codes and guesses, before or after the admin asks, does not lock the admin out", async () => {
	const email = newEmail();
	const [admin, stranger] = [clientAt(ADMIN, email), clientAt(STRANGER, email)];
	await admin.ask();
	const earlier = server.lastCode(email);
	await stranger.guess(8);
	while ((await stranger.ask()) === 204) await stranger.guess(8);
	expect(await admin.answer(earlier)).toBe(200);

	expect(await admin.ask()).toBe(204);
	await stranger.guess(8);
	await admin.guess(4);
	expect(await admin.answer(server.lastCode(email))).toBe(200);
});

test("the addresses of one IPv6 network are one client", async () => {
	const email = newEmail();
	const statuses = [];
	for (let host = 1; host <= 9; host++) statuses.push(await clientAt(`2001:db8::${host}`, email).ask());
	expect(statuses).toEqual([...Array(8).fill(204), 429]);
});

test("a code works after the phone has changed network", async () => {
	const email = newEmail();
	await clientAt(ADMIN, email).ask();
	expect(await clientAt("198.51.100.7", email).answer(server.lastCode(email))).toBe(200);
});

test("however many clients guess, an address gets 40 guesses in an hour", async () => {
	const email = newEmail();
	for (let host = 1; host <= 12; host++) {
		const asker = clientAt(`198.51.100.${host}`, email);
		await asker.ask();
		await clientAt(`192.0.2.${host}`, email).guess(6);
		await asker.guess(6);
	}
	const compared = await server.db.execute(
		`select sum(wrong_by_asker + wrong_by_others)::int as guesses from sign_in_codes where email = '${email}'`,
	);
	expect(compared.rows).toEqual([{ guesses: 40 }]);
	const admin = clientAt(ADMIN, email);
	expect(await admin.ask()).toBe(429);
	server.clock.now += HOUR + 10 * MINUTE;
	expect([await admin.ask(), await admin.answer(server.lastCode(email))]).toEqual([204, 200]);
});

test("codes asked for under a clock that ran ahead neither work nor count", async () => {
	const email = newEmail();
	const admin = clientAt(ADMIN, email);
	server.clock.now += 70 * DAY;
	while ((await admin.ask()) === 204);
	server.clock.now -= 70 * DAY;
	expect([await admin.answer(server.lastCode(email)), await admin.ask()]).toEqual([422, 204]);
});
