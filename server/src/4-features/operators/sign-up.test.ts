import { authEndpoints } from "@bus-console/domain/contract/auth";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { systemEndpoints } from "@bus-console/domain/contract/system";
import { expect, test } from "vitest";

import { newEmail } from "../../testing/company";
import { startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const isOpen = async () => (await server.nobody.call(systemEndpoints.settings)).isSignUpOpen;

test("with sign-up closed, nobody makes a company and invited people still join", async () => {
	expect(await isOpen()).toBe(true);
	const company = await server.newCompany();
	server.services.config.SIGN_UP = "closed";
	expect(await isOpen()).toBe(false);

	const stranger = await server.signIn(newEmail());
	expect(
		await stranger.attempt(operatorEndpoints.create, { body: { name: "Konkan Lines", baseCity: "Pune" } }),
	).toMatchObject({
		status: 403,
		body: { message: expect.stringContaining("does not take new companies") },
	});
	const staff = await company.addMember("staff");
	expect((await staff.call(authEndpoints.account)).company?.id).toBe(company.operator.id);
});
