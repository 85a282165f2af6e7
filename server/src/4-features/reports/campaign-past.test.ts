import { DAY } from "@bus-console/domain/calendar";
import { campaignEndpoints } from "@bus-console/domain/contract/campaigns";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";
import { createTrader } from "../../testing/trading";

const server = await startTestServer();

test("editing a campaign's headline and city changes no report of earlier days, grouped or not", async () => {
	const { admin, addCampaign, click, report } = await createTrader(server);
	const campaign = await addCampaign();
	const type = "campaign_transactions";
	const firstDay = () =>
		Promise.all(
			([undefined, "campaign"] as const).map((groupBy) => report({ type, groupBy, to: "2027-03-10" })),
		);
	await click(campaign);
	const before = await firstDay();

	server.clock.now += DAY;
	await admin.call(campaignEndpoints.update, {
		id: campaign.id,
		body: { headline: "Go south", destination: "Chennai" },
	});
	await click(campaign);
	await click(campaign);

	expect(await firstDay()).toEqual(before);
	expect(await report({ type })).toMatchObject([
		{ campaign: "Sleep well", route: "Bengaluru – Hyderabad", amount: 5 },
		{ campaign: "Go south", route: "Bengaluru – Chennai", amount: 10 },
	]);
	expect(await report({ type, groupBy: "campaign", limit: 1 })).toMatchObject([
		{ campaign: "Sleep well", amount: 5 },
		{ campaign: "Go south", amount: 10 },
	]);
});
