import { DAY, MINUTE } from "@bus-console/domain/calendar";
import { noticeEndpoints } from "@bus-console/domain/contract/notices";
import { expect, test } from "vitest";

import { raiseNotices } from "../../1-records/queries/notices";
import { startTestServer } from "../../testing/test-server";

const server = await startTestServer();

const raise = (company, keys: string[], kind = "late") =>
	raiseNotices(
		server.db,
		keys.map((key) => ({ operatorId: company.operator.id, kind, key, message: key })),
		server.clock.now,
	);
const listOf = async (client, query = {}) => (await client.call(noticeEndpoints.list, { query })).items;
const messagesOf = async (client, query = {}) => (await listOf(client, query)).map(({ message }) => message);
const unreadOf = async (client) => (await client.call(noticeEndpoints.unreadCount)).count;

test("a key is raised once for its own company, and the newest comes first", async () => {
	const [company, other] = [await server.newCompany(), await server.newCompany()];
	await raise(company, ["a", "a", "b"]);
	await raise(company, []);
	await raise(company, ["b", "c"]);
	await raise(other, ["a"]);
	expect(await messagesOf(company.admin)).toEqual(["c", "b", "a"]);
	expect(await messagesOf(other.admin)).toEqual(["a"]);

	const [foreign] = await listOf(other.admin);
	await expect(company.admin.call(noticeEndpoints.markRead, { id: foreign.id })).rejects.toThrow(": 404 ");
});

test("each member reads for themselves, and marking all leaves what came since", async () => {
	const company = await server.newCompany();
	const staff = await company.addMember("staff");
	await raise(company, ["a", "b", "c"]);
	const [c, b, a] = await listOf(staff);

	await staff.call(noticeEndpoints.markRead, { id: b.id });
	expect(await messagesOf(staff, { unread: true })).toEqual(["c", "a"]);

	await raise(company, ["d"]);
	await staff.call(noticeEndpoints.markReadUpTo, { id: c.id });
	await staff.call(noticeEndpoints.markReadUpTo, { id: a.id });
	expect((await listOf(staff)).map(({ read }) => read)).toEqual([false, true, true, true]);
	expect([await unreadOf(staff), await unreadOf(company.admin)]).toEqual([1, 4]);
});

test("a newcomer can look back, but begins with nothing unread", async () => {
	const company = await server.newCompany();
	await raise(company, ["before"]);
	server.clock.now += MINUTE;
	const staff = await company.addMember("staff");
	expect(await messagesOf(staff)).toEqual(["before"]);
	expect(await unreadOf(staff)).toBe(0);
});

test("a member's choices hide kinds from them alone, and one change keeps the others", async () => {
	const company = await server.newCompany();
	const staff = await company.addMember("staff");
	await raise(company, ["late"]);
	await raise(company, ["review"], "new_review");
	await raise(company, ["lost"], "signal_lost");

	await staff.call(noticeEndpoints.choose, { body: { late: false } });
	const chosen = await staff.call(noticeEndpoints.choose, { body: { new_review: false } });
	expect(chosen).toMatchObject({ late: false, new_review: false, signal_lost: true });
	expect(await messagesOf(staff)).toEqual(["lost"]);
	expect([await unreadOf(staff), await unreadOf(company.admin)]).toEqual([1, 3]);

	await staff.call(noticeEndpoints.choose, {
		body: Object.fromEntries(Object.keys(chosen).map((kind) => [kind, false])),
	});
	expect(await messagesOf(staff)).toEqual([]);
	await expect(staff.call(noticeEndpoints.choose, { body: { gossip: true } })).rejects.toThrow(": 422 ");
});

test("staff get nothing about campaigns even if they ask, and drivers get nothing at all", async () => {
	const company = await server.newCompany();
	const [staff, driver] = [await company.addMember("staff"), await company.addMember("driver")];
	await raise(company, ["spent"], "budget_spent");

	expect(await staff.call(noticeEndpoints.choose, { body: { budget_spent: true } })).not.toHaveProperty(
		"budget_spent",
	);
	expect([await messagesOf(staff), await messagesOf(company.admin)]).toEqual([[], ["spent"]]);
	await expect(listOf(driver)).rejects.toThrow(": 403 ");
});

test("a flood is paged and counted up to 100, and is pruned after 30 days", async () => {
	const company = await server.newCompany();
	await raise(
		company,
		Array.from({ length: 2100 }, (_, index) => `old ${index}`),
	);
	const { nextCursor } = await company.admin.call(noticeEndpoints.list, { query: { limit: 2 } });
	expect(await messagesOf(company.admin, { limit: 1, cursor: nextCursor })).toEqual(["old 2097"]);
	expect(await unreadOf(company.admin)).toBe(100);

	const start = server.clock.now;
	server.clock.now += DAY;
	await raise(company, ["recent"]);
	server.clock.now = start + 30 * DAY + MINUTE;
	await server.runJob("prune-notices");
	server.clock.now = start + DAY;
	expect(await messagesOf(company.admin)).toEqual(["recent"]);
});
