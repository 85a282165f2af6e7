import { MINUTE, toIso } from "@bus-console/domain/calendar";
import { dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import { noticeEndpoints } from "@bus-console/domain/contract/notices";
import { reviewEndpoints } from "@bus-console/domain/contract/reviews";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

import { channelClientFor } from "../../testing/sample-callers";
import { startTestServer } from "../../testing/test-server";

const server = await startTestServer();

const setUp = async () => {
	const company = await server.newCompany();
	const channel = await channelClientFor(server, company.operator.id);
	const trip = await company.addTrip();
	let count = 0;
	const push = (rating: number, fields = {}) => {
		server.clock.now += MINUTE;
		return channel.call(reviewEndpoints.push, {
			body: { externalRef: `R${++count}`, tripId: trip.id, rating, comment: `Comment ${count}`, ...fields },
		});
	};
	const listed = async (query = {}) =>
		(await company.admin.call(reviewEndpoints.list, { query })).items.map((review) => review.externalRef);
	return { ...company, channel, trip, push, listed };
};

test("a review pushed many times at once is stored, counted and announced once", async () => {
	const { admin, channel, trip, listed } = await setUp();
	const body = { externalRef: "R1", tripId: trip.id, rating: 2, comment: "Late" };
	const replies = await Promise.all(
		Array.from({ length: 5 }, () => channel.call(reviewEndpoints.push, { body })),
	);

	expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
	expect(await listed()).toEqual(["R1"]);
	expect(await admin.call(reviewEndpoints.summary)).toEqual({ count: 1, average: 2 });
	expect((await admin.call(noticeEndpoints.list)).items).toMatchObject([
		{ kind: "new_review", message: "New 2-star review for Bengaluru – Hyderabad", reviewId: replies[0]!.id },
	]);
	expect((await channel.attempt(reviewEndpoints.push, { body: { ...body, rating: 5 } })).status).toBe(409);
});

test("a rating out of range and another operator's trip are refused at their fields", async () => {
	const [{ channel, trip, listed }, other] = [await setUp(), await setUp()];
	const refusal = async (fields: object) =>
		(
			await channel.attempt(reviewEndpoints.push, {
				body: { externalRef: "R", tripId: trip.id, rating: 3, ...fields },
			})
		).body.fields;
	expect(await refusal({ rating: 6 })).toEqual({ rating: "Enter a whole number from 1 to 5" });
	expect(await refusal({ tripId: other.trip.id })).toHaveProperty("tripId");
	expect([...(await listed()), ...(await other.listed())]).toEqual([]);
});

test("reviews are filtered by rating, route and reply, and averaged by route", async () => {
	const { admin, addTrip, addMember, push, listed } = await setUp();
	const otherTrip = await addTrip();
	expect(await admin.call(reviewEndpoints.summary)).toEqual({ count: 0, average: null });
	const first = await push(2);
	await push(5);
	await push(4, { tripId: otherTrip.id });

	expect(await listed()).toEqual(["R3", "R2", "R1"]);
	expect(await listed({ rating: 5 })).toEqual(["R2"]);
	expect(await listed({ routeId: otherTrip.routeId })).toEqual(["R3"]);
	expect(await admin.call(reviewEndpoints.summary)).toEqual({ count: 3, average: 3.7 });
	expect(await admin.call(reviewEndpoints.summary, { query: { routeId: first.routeId } })).toEqual({
		count: 2,
		average: 3.5,
	});

	const staff = await addMember("staff");
	const reply = (text: string) =>
		staff.attempt(reviewEndpoints.update, { id: first.id, body: { reply: text } });
	expect((await reply("x".repeat(501))).body.fields).toEqual({ reply: "Use at most 500 characters" });
	expect((await reply("  ")).body.fields).toEqual({ reply: "Write a reply" });
	expect((await reply("x".repeat(500))).body).toMatchObject({ read: true });
	expect(await listed({ unreplied: true })).toEqual(["R3", "R2"]);
	expect(await listed({ unreplied: false })).toEqual(["R1"]);
});

test("flagging neither hides a review nor changes the average", async () => {
	const { admin, push, listed } = await setUp();
	const { id } = await push(1);
	await push(5);
	expect(await admin.call(reviewEndpoints.update, { id, body: { flagged: true } })).toMatchObject({
		flagged: true,
	});
	expect(await listed()).toEqual(["R2", "R1"]);
	expect(await admin.call(reviewEndpoints.summary)).toEqual({ count: 2, average: 3 });
});

test("reading feeds the Dashboard, stays within the company, and is not an edit", async () => {
	const [ours, theirs] = [await setUp(), await setUp()];
	const unread = async ({ admin }: typeof ours) => (await admin.call(dashboardEndpoints.read)).unreadReviews;
	const [{ id, updatedAt }, foreign] = [await ours.push(3), await theirs.push(3)];
	await ours.push(4);
	expect(await unread(ours)).toBe(2);

	await ours.admin.call(reviewEndpoints.markRead, { body: { ids: [id, foreign.id] } });
	expect([await unread(ours), await unread(theirs)]).toEqual([1, 1]);
	await ours.admin.call(reviewEndpoints.markRead, { body: {} });
	expect([await unread(ours), await unread(theirs)]).toEqual([0, 1]);

	const reply = () =>
		ours.admin.attempt(reviewEndpoints.update, { id, body: { reply: "Thanks", updatedAt } });
	expect((await reply()).status).toBe(200);
	expect((await reply()).body.code).toBe("stale_edit");
});

test("a cancelled trip takes no new review, and an earlier one can still be repeated", async () => {
	const { admin, trip, push } = await setUp();
	const first = await push(1);
	await admin.call(tripEndpoints.cancel, { id: trip.id, body: {} });
	await expect(push(1)).rejects.toThrow(/trip_cancelled/);
	expect((await push(1, { externalRef: "R1", comment: "Comment 1" })).id).toBe(first.id);
});

test("the unread filter can keep those that the reader has just seen", async () => {
	const { admin, push, listed } = await setUp();
	const [earlier, seen] = [await push(5), await push(4), await push(3)];
	await admin.call(reviewEndpoints.markRead, { body: { ids: [earlier.id] } });
	server.clock.now += MINUTE;
	await admin.call(reviewEndpoints.markRead, { body: { ids: [seen.id] } });
	expect(await listed({ unread: true })).toEqual(["R3"]);
	expect(await listed({ unread: true, readSince: toIso(server.clock.now) })).toEqual(["R3", "R2"]);
});
