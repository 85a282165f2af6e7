import { addDays, dayOf, MINUTE, toIso } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { channelKeyEndpoints } from "@bus-console/domain/contract/keys";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import type { Page } from "@playwright/test";

import { newEmail } from "../server/src/testing/company";
import { button, choose, expect, field, test, words } from "./fixtures";

const sheet = (page: Page) => page.getByRole("dialog").last();

test("making a driver staff asks first, naming the trips, which are then flagged", async ({
	page,
	company,
	open,
}) => {
	const { member } = await company.addMember("driver");
	const day = addDays(dayOf(Date.now()), 2);
	const running = await company.addTrip({
		driverMemberId: member.id,
		departAt: toIso(Date.now() + 5 * MINUTE),
	});
	await company.admin.call(tripEndpoints.start, { id: running.id, body: {} });
	await company.addTrip({
		driverMemberId: member.id,
		departAt: `${day}T21:30:00+05:30`,
		repeatUntil: addDays(day, 11),
	});
	await open(company.admin, `/members/edit/${member.id}`);
	await page.getByRole("radio", { name: "Staff" }).click();
	await button(page, "Save member").click();
	await expect(sheet(page)).toContainText(/On the road now.*12 scheduled trips will have no driver.*21:30/s);
	await button(page, "Cancel").click();
	expect((await company.admin.call(memberEndpoints.read, { id: member.id })).role).toBe("driver");

	await button(page, "Save member").click();
	await button(page, "Change role").click();
	await expect(words(page, "Member saved")).toBeVisible();
	await open(company.admin, "/notices");
	await button(page, /13 trips have lost their driver/).click();
	await expect(button(page, "Driver: No driver")).toBeVisible();
	await choose(page, "Driver", "All drivers");
	await open(company.admin, `/trips/${running.id}`);
	await expect(words(page, /can no longer drive this trip/)).toBeVisible();
});

test("removing an admin offers to revoke their keys, and giving up one's own role asks", async ({
	page,
	company,
	server,
	open,
}) => {
	const [maker, other] = [await company.addMember("admin"), await company.addMember("admin")];
	await company.admin.call(memberEndpoints.update, { id: maker.member.id, body: { name: "Meenakshi" } });
	const { key } = await maker.call(channelKeyEndpoints.create, { body: { name: "Ticket Bazaar" } });
	const status = async () => (await server.clientWith(key).attempt(channelEndpoints.trips)).status;
	expect(await status()).toBe(200);
	await open(other, "/channel-keys");
	await expect(words(page, /by Meenakshi\s+Last used/)).toBeVisible();

	await open(other, `/members/edit/${maker.member.id}`);
	await button(page, "Remove member").click();
	await expect(sheet(page)).toContainText("Ticket Bazaar, last used");
	await button(page, "Remove and revoke the key").click();
	await expect(words(page, "Member removed, and 1 key revoked")).toBeVisible();
	expect(await status()).toBe(401);

	await open(other, `/members/edit/${other.member.id}`);
	await page.getByRole("radio", { name: "Staff" }).click();
	await button(page, "Save member").click();
	await expect(sheet(page)).toContainText("only another admin can give them back");
	await button(page, "Change role").click();
	await expect(words(page, company.operator.name)).toBeVisible();
	expect((await other.call(authEndpoints.account)).member?.role).toBe("staff");
});

test("a second invitation resets nothing, and an edit is saved although its member joins meanwhile", async ({
	page,
	company,
	server,
	open,
}) => {
	const email = newEmail();
	const { id } = await company.admin.call(memberEndpoints.invite, {
		body: { email, name: "Asha", role: "staff" },
	});
	await open(company.admin, "/members/edit");
	await field(page, "Email").fill(email);
	await button(page, "Send invitation").click();
	await expect(words(page, "Asha was already invited as Staff, and stays so")).toBeVisible();

	await button(page, /Asha/).click();
	await field(page, "Name (optional)").fill("Asha Rao");
	await server.signIn(email);
	await button(page, "Save member").click();
	await expect(words(page, "Member saved")).toBeVisible();
	expect(await company.admin.call(memberEndpoints.read, { id })).toMatchObject({
		name: "Asha Rao",
		role: "staff",
		status: "active",
	});
});

test("an invitation appears on Create company with no reload, and one from a second company offers a switch", async ({
	page,
	company,
	server,
	open,
}) => {
	const [email, second] = [newEmail(), await server.newCompany("Konkan Lines")];
	await open(await server.signIn(email));
	await expect(button(page, "Create company")).toBeVisible();
	await company.admin.call(memberEndpoints.invite, { body: { email, role: "staff" } });
	await button(page, new RegExp(company.operator.name)).click({ timeout: 30_000 });
	await second.admin.call(memberEndpoints.invite, { body: { email, role: "admin" } });
	await button(page, "That's right").click();

	await expect(words(page, "Konkan Lines has invited you")).toBeVisible();
	await button(page, "Switch").click();
	await button(page, "Leave and join").click();
	await expect(words(page, "You have joined Konkan Lines")).toBeVisible();
});
