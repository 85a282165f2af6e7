import { DAY, toIso } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { noticeEndpoints } from "@bus-console/domain/contract/notices";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { describeLostTrips } from "@bus-console/domain/members";
import { expect, test } from "vitest";

import { readOperator } from "../../1-records/queries/operators";
import { type Company, newEmail } from "../../testing/company";
import { startTestServer } from "../../testing/test-server";

const server = await startTestServer();

const invite = ({ admin }: Company, email: string, role: "staff" | "driver" = "staff") =>
	admin.call(memberEndpoints.invite, { body: { email, role } });
const accountOf = async (email: string) => (await server.signIn(email)).call(authEndpoints.account);

test("one invitation is accepted by signing in, and can be disowned", async () => {
	const [company, email] = [await server.newCompany("Konkan Lines"), newEmail()];
	await invite(company, email.toUpperCase(), "driver");
	expect(server.mails.at(-1)).toMatchObject({ to: email, subject: expect.stringContaining("Konkan Lines") });
	const person = await server.signIn(email);
	expect(await person.call(authEndpoints.account)).toMatchObject({
		member: { role: "driver" },
		company: { name: "Konkan Lines" },
		justJoined: true,
	});
	await person.call(memberEndpoints.leave);
	expect(await accountOf(email)).toMatchObject({ member: null, invitations: [] });
});

test("with several invitations the person chooses, and only among their own", async () => {
	const [first, second, email] = [
		await server.newCompany("First"),
		await server.newCompany("Second"),
		newEmail(),
	];
	await invite(first, email);
	const chosen = await invite(second, email);
	const someoneElses = await invite(second, newEmail());
	const person = await server.signIn(email);
	expect(
		(await person.call(authEndpoints.account)).invitations.map(({ companyName }) => companyName),
	).toEqual(["First", "Second"]);
	expect(
		(await person.attempt(memberEndpoints.join, { body: { invitationId: someoneElses.id } })).status,
	).toBe(422);
	expect((await person.call(memberEndpoints.join, { body: { invitationId: chosen.id } })).operatorId).toBe(
		second.operator.id,
	);
});

test("an invitation lasts 14 days, reserves nothing and tells nothing about the address", async () => {
	const [ours, theirs, email] = [await server.newCompany(), await server.newCompany(), newEmail()];
	const shape = ({ status, userId, name }) => ({ status, userId, name });
	expect(shape(await invite(ours, theirs.email))).toEqual(shape(await invite(ours, email)));
	expect((await accountOf(theirs.email)).company?.id).toBe(theirs.operator.id);
	server.clock.now += 14 * DAY;
	expect((await accountOf(email)).member).toBeNull();
});

test("removal ends the member's sign-ins at once and takes them off their coming trips", async () => {
	const { admin, addMember, addTrip } = await server.newCompany();
	const driver = await addMember("driver");
	const trip = await addTrip({ driverMemberId: driver.member.id });
	await admin.call(memberEndpoints.remove, { id: driver.member.id });
	expect((await driver.attempt(tripEndpoints.list)).status).toBe(401);
	expect((await admin.call(tripEndpoints.read, { id: trip.id })).driverMemberId).toBeNull();
});

test("a change of role holds from the next call", async () => {
	const { admin, addMember } = await server.newCompany();
	const staff = await addMember("staff");
	await admin.call(memberEndpoints.update, { id: staff.member.id, body: { role: "driver" } });
	expect((await staff.attempt(dashboardEndpoints.read)).status).toBe(403);
});

test("the last admin cannot be removed, be demoted or leave, even when two leave at once", async () => {
	const { admin, addMember } = await server.newCompany();
	const id = (await admin.call(authEndpoints.account)).member!.id;
	expect((await admin.attempt(memberEndpoints.remove, { id })).body.code).toBe("last_admin");
	expect((await admin.attempt(memberEndpoints.update, { id, body: { role: "staff" } })).body.code).toBe(
		"last_admin",
	);
	const second = await addMember("admin");
	const results = await Promise.all([admin, second].map((client) => client.attempt(memberEndpoints.leave)));
	expect(results.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test("renewing an invitation again and again does not flood the address with mail", async () => {
	const [company, email] = [await server.newCompany(), newEmail()];
	for (let round = 0; round < 4; round++) {
		await invite(company, email);
		await company.admin.call(memberEndpoints.remove, { id: (await invite(company, email)).id });
	}
	expect(await invite(company, email)).toMatchObject({
		status: "invited",
		mailProblem: expect.stringContaining("5 invitations"),
	});
	await invite(await server.newCompany(), email);
	expect(server.mails.filter(({ to }) => to === email)).toHaveLength(5 + 1);
});

test("a driver's duties name the running trip first, and count those beyond the list", async () => {
	const { admin, addMember, addTrip } = await server.newCompany();
	const driver = await addMember("driver");
	const { id } = driver.member;
	await addTrip({ driverMemberId: id, departAt: "2027-03-11T21:30:00+05:30", repeatUntil: "2027-03-23" });
	const running = await addTrip({ driverMemberId: id, departAt: "2027-03-10T10:30:00+05:30" });
	await driver.call(tripEndpoints.start, { id: running.id, body: {} });

	const duties = await admin.call(memberEndpoints.duties, { id });
	expect(await driver.call(memberEndpoints.ownDuties)).toEqual(duties);
	const lines = describeLostTrips(duties).split("\n");
	expect([...lines.slice(0, 5), lines.at(-1)]).toEqual([
		"On the road now, and no longer tracked by phone until it has another driver:",
		"• Bengaluru – Hyderabad, Wed 10 Mar, 10:30",
		"",
		"13 scheduled trips will have no driver:",
		"• Bengaluru – Hyderabad, Thu 11 Mar, 21:30",
		"and 2 later ones.",
	]);
});

test("trips that lose their driver are flagged, on the road too, and the office is told once", async () => {
	const { admin, addMember, addTrip } = await server.newCompany();
	const [driver, relief] = [await addMember("driver"), await addMember("driver")];
	const running = await addTrip({ driverMemberId: driver.member.id, departAt: "2027-03-10T10:30:00+05:30" });
	const later = await addTrip({ driverMemberId: driver.member.id, departAt: "2027-03-12T10:30:00+05:30" });
	await driver.call(tripEndpoints.start, { id: running.id, body: {} });
	const flagged = async () => (await admin.call(tripEndpoints.list, { query: { needsDriver: true } })).items;
	expect([later.needsDriver, await flagged()]).toEqual([false, []]);

	await admin.call(memberEndpoints.update, { id: driver.member.id, body: { role: "staff" } });
	await driver.call(memberEndpoints.leave);
	expect(await flagged()).toMatchObject([
		{ id: running.id, needsDriver: true, driverMemberId: driver.member.id },
		{ id: later.id, needsDriver: true, driverMemberId: null },
	]);
	expect((await admin.call(noticeEndpoints.list)).items).toMatchObject([
		{
			kind: "no_driver",
			message: "2 trips have lost their driver, starting with Bengaluru – Hyderabad, Wed 10 Mar, 10:30.",
		},
	]);
	await admin.call(tripEndpoints.update, { id: running.id, body: { driverMemberId: relief.member.id } });
	await admin.call(tripEndpoints.cancel, { id: later.id, body: {} });
	expect(await flagged()).toEqual([]);
});

test("inviting a pending address again keeps its name, and its role if asked to", async () => {
	const [{ admin }, email] = [await server.newCompany(), newEmail()];
	const again = (body: object) =>
		admin.call(memberEndpoints.invite, { body: { email, role: "driver", ...body } });
	await again({ role: "staff", name: "Asha" });
	server.clock.now += DAY;
	expect(await again({ name: "", keepIfInvited: true })).toMatchObject({
		name: "Asha",
		role: "staff",
		invitationExpiresAt: toIso(server.clock.now + 14 * DAY),
	});
	expect(await again({ name: "" })).toMatchObject({ name: "Asha", role: "driver" });
});

test("someone who is invited as a clerk can sell on joining, also after a renewal", async () => {
	const [{ admin }, email] = [await server.newCompany(), newEmail()];
	for (const body of [{ canSell: true }, {}, { canSell: false, keepIfInvited: true }])
		await admin.call(memberEndpoints.invite, { body: { email, role: "staff", ...body } });
	expect((await (await server.signIn(email)).call(authEndpoints.account)).member?.canSell).toBe(true);
});

test("someone in another company sees the invitation, and can decline it or switch", async () => {
	const [theirs, first, second] = [
		await server.newCompany(),
		await server.newCompany(),
		await server.newCompany(),
	];
	const staff = await theirs.addMember("staff");
	const [declined, accepted] = [
		await invite(first, staff.member.email),
		await invite(second, staff.member.email),
	];
	await theirs.admin.call(memberEndpoints.decline, { body: { invitationId: accepted.id } });
	await staff.call(memberEndpoints.decline, { body: { invitationId: declined.id } });
	expect((await staff.call(authEndpoints.account)).invitations).toMatchObject([{ id: accepted.id }]);

	const join = (invitationId: string, leaveCompany?: boolean) =>
		staff.attempt(memberEndpoints.join, { body: { invitationId, leaveCompany } });
	expect((await join(accepted.id)).body.code).toBe("already_in_company");
	expect((await join(declined.id, true)).status).toBe(422);
	expect((await staff.call(authEndpoints.account)).company?.id).toBe(theirs.operator.id);
	await join(accepted.id, true);
	expect((await staff.call(authEndpoints.account)).company?.id).toBe(second.operator.id);
	expect((await theirs.admin.call(memberEndpoints.list)).items).toHaveLength(1);
});

test("the last admin can switch only out of a company that is empty, which is then deleted", async () => {
	const [empty, working, inviter] = [
		await server.newCompany(),
		await server.newCompany(),
		await server.newCompany(),
	];
	await working.addBus();
	const switchOver = async ({ admin, email }: Company) =>
		admin.attempt(memberEndpoints.join, {
			body: { invitationId: (await invite(inviter, email)).id, leaveCompany: true },
		});
	expect((await switchOver(working)).body.code).toBe("last_admin");
	expect((await switchOver(empty)).status).toBe(200);
	expect((await readOperator(server.db, { operatorId: empty.operator.id })).deletionRequestedAt).toBe(
		server.clock.now,
	);
});
