import { DAY } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { expect, test } from "vitest";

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
	expect((await invite(company, email)).status).toBe("invited");
	await invite(await server.newCompany(), email);
	expect(server.mails.filter(({ to }) => to === email)).toHaveLength(5 + 1);
});
