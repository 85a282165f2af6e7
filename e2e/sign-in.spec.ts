import { memberEndpoints } from "@bus-console/domain/contract/members";

import { newEmail } from "../server/src/testing/company";
import { button, expect, field, signInByMail, test, words } from "./fixtures";

test("check 1: a new account creates a company and finds an empty Dashboard", async ({
	page,
	server,
	mailbox,
}) => {
	const email = newEmail();
	await page.goto(server.origin);
	await field(page, "Email").fill("not an address");
	await button(page, "Send code").click();
	await expect(words(page, "Enter an email address")).toBeVisible();
	await field(page, "Email").fill(email);
	await button(page, "Send code").click();
	await expect(words(page, "Enter your code")).toBeVisible();
	const code = await mailbox.codeFor(email);
	await field(page, "Sign-in code").fill(code === "000000" ? "111111" : "000000");
	await expect(words(page, "That code is wrong")).toBeVisible();
	await expect(field(page, "Sign-in code")).toHaveValue("");
	await field(page, "Sign-in code").fill(code);

	await field(page, "Company name").fill("Konkan Lines");
	await field(page, "Base city").fill("Belgaum");
	await button(page, "Belagavi, Karnataka").click();
	await field(page, "GSTIN (optional)").fill("27AAPFU0939F1ZO");
	await button(page, "Create company").click();
	await expect(words(page, "typing mistake")).toBeVisible();
	await field(page, "GSTIN (optional)").fill("27AAPFU0939F1ZV");
	await button(page, "Create company").click();

	await expect(button(page, "Add your first bus")).toBeVisible();
	for (const tile of [
		/Revenue\s*₹0/,
		/Seats sold\s*0/,
		/Occupancy\s*0%/,
		/Active trips\s*0/,
		/Unread reviews\s*0/,
		/Running offers\s*0/,
	]) {
		await expect(button(page, tile)).toBeVisible();
	}
});

test("an invited driver lands on the Driver screen, and can say that it is not their company", async ({
	page,
	company,
	open,
	server,
	mailbox,
}) => {
	const email = newEmail("driver");
	await open(company.admin, "/settings");
	await button(page, /Members/).click();
	await button(page, "Invite").click();
	await field(page, "Email").fill(email);
	await button(page, "Send invitation").click();
	await expect(words(page, /^Invited$/)).toBeVisible();
	await page.goto(`${server.origin}/settings`);
	await button(page, "Sign out").click();

	await signInByMail(page, mailbox, email);
	await expect(words(page, "You have joined Deccan Travels")).toBeVisible();
	await expect(page.getByRole("tab")).toHaveCount(0);
	await button(page, "Not my company").click();
	await button(page, "Leave").click();
	await expect(button(page, "Create company")).toBeVisible();
});

test("someone with two invitations chooses, and reaches the link that they came for", async ({
	page,
	company,
	server,
	mailbox,
}) => {
	const email = newEmail("staff");
	for (const { admin } of [company, await server.newCompany("Konkan Lines")])
		await admin.call(memberEndpoints.invite, { body: { email, role: "staff" } });
	await company.addBus({ name: "Ghat Runner" });
	await page.goto(`${server.origin}/buses`);
	await signInByMail(page, mailbox, email);
	await button(page, /Deccan Travels/).click();
	await expect(words(page, "Ghat Runner")).toBeVisible();
	await expect(button(page, "Add bus")).toHaveCount(0);
});

test("an admin asks for the company's deletion, sees the sold trips, and withdraws", async ({
	page,
	company,
	open,
}) => {
	await company.sell(await company.addTrip(), 3);
	await open(company.admin, "/settings");
	await button(page, "Request data deletion").click();
	await expect(words(page, "1 coming trip with seats sold")).toBeVisible();
	await button(page, "Request data deletion").click();
	await button(page, "Request deletion").click();
	await expect(words(page, "Deletion was requested on")).toBeVisible();
	await button(page, "Withdraw the request").click();
	await expect(button(page, "Request data deletion")).toBeVisible();
});
