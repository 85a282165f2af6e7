import { dayOf } from "@bus-console/domain/calendar";
import { campaignEndpoints } from "@bus-console/domain/contract/campaigns";
import { channelKeyEndpoints } from "@bus-console/domain/contract/keys";
import { dashboardEndpoints } from "@bus-console/domain/contract/dashboard";
import { reviewEndpoints } from "@bus-console/domain/contract/reviews";
import sharp from "sharp";

import type { Company } from "../server/src/testing/company";
import type { ServerProcess } from "../server/src/testing/server-process";
import { button, expect, field, test, words } from "./fixtures";

const channelOf = async ({ admin }: Company, server: ServerProcess) =>
	server.clientWith((await admin.call(channelKeyEndpoints.create, { body: { name: "Marketplace" } })).key);

test("check 7: a 2-star review leaves the unreplied filter once it has a reply", async ({
	page,
	company,
	server,
	open,
}) => {
	const [channel, trip] = [await channelOf(company, server), await company.addTrip()];
	const comment = "The AC <b>stopped</b> at midnight";
	const { id } = await channel.call(reviewEndpoints.push, {
		body: { externalRef: "R1", tripId: trip.id, rating: 2, comment },
	});
	await open(await company.addMember("staff"), "/reviews");
	await page.getByRole("radio", { name: "Unreplied" }).click();
	await expect(words(page, comment)).toBeVisible();
	await expect.poll(() => company.admin.call(dashboardEndpoints.read)).toMatchObject({ unreadReviews: 0 });

	await button(page, "Reply").click();
	await field(page, "Your reply").fill("x".repeat(501));
	await button(page, "Post reply").click();
	await expect(words(page, "Use at most 500 characters")).toBeVisible();
	await field(page, "Your reply").fill("Sorry. It has been repaired.");
	await button(page, "Post reply").click();
	await expect(words(page, "No reviews match")).toBeVisible();

	await page.getByRole("radio", { name: "All", exact: true }).click();
	await expect(words(page, "Sorry. It has been repaired.")).toBeVisible();
	await button(page, "Flag as abusive").click();
	await button(page, "Flag").click();
	await expect(button(page, "Remove flag")).toBeVisible();
	expect(await company.admin.call(reviewEndpoints.read, { id })).toMatchObject({ flagged: true });
});

test("only the reviews that were seen are read, and a notice opens its own review", async ({
	page,
	company,
	server,
	open,
}) => {
	const [channel, trip] = [await channelOf(company, server), await company.addTrip()];
	for (let index = 1; index <= 70; index++)
		await channel.call(reviewEndpoints.push, {
			body: {
				externalRef: `R${index}`,
				tripId: trip.id,
				rating: index === 60 ? 1 : 4,
				comment: `Comment ${index}.`,
			},
		});
	const unread = async () => (await company.admin.call(dashboardEndpoints.read)).unreadReviews;
	await open(company.admin, "/reviews");
	await expect.poll(unread).toBeLessThan(70);
	await page.getByRole("radio", { name: "Unread" }).click();
	await expect(words(page, "Comment 70.")).toBeVisible();
	expect(await unread()).toBeGreaterThan(60);

	await open(company.admin, "/notices");
	await button(page, /New 1-star review/).click();
	await expect(words(page, "Comment 60.")).toBeVisible();
	await button(page, "Reply").click();
	await field(page, "Your reply").fill("Sorry.");
	await button(page, "Post reply").click();
	await button(page, "Withdraw reply").click();
	await button(page, "Withdraw").click();
	await expect(button(page, "Reply")).toBeVisible();

	await open(company.admin, "/reviews");
	await expect(words(page, "Comment 70.")).toBeVisible();
	await page.getByRole("radio", { name: "Unread" }).click();
	await expect(words(page, "Comment 61.")).toBeAttached();
	await expect(words(page, /Comment (70|60)\./)).toHaveCount(0);
});

test("check 11: a campaign with a daily budget of 500 stops serving once it has spent 500", async ({
	page,
	company,
	server,
	open,
}) => {
	const channel = await channelOf(company, server);
	await company.addRoute();
	const query = { origin: "Bangalore", destination: "Hyderabad" };
	const banners = async () => (await channel.call(campaignEndpoints.banners, { query })).items;
	await open(company.admin, "/campaigns");
	await button(page, "Create a campaign").click();
	const buffer = await sharp({ create: { width: 1200, height: 400, channels: 3, background: "navy" } })
		.png()
		.toBuffer();
	const chooser = page.waitForEvent("filechooser");
	await button(page, "Choose a picture").click();
	await (await chooser).setFiles({ name: "banner.png", mimeType: "image/png", buffer });
	await expect(button(page, "Remove photo 1")).toBeVisible();
	await field(page, "Headline").fill("Sleep to Hyderabad");
	await field(page, "From city").fill("Bengaluru");
	await field(page, "To city").fill("Hydrabad");
	await field(page, "Daily budget").fill("500");
	await button(page, "Save campaign").click();
	await button(page, "Keep “Hydrabad”").click();
	await expect(words(page, "No route of yours matches")).toBeVisible();
	await button(page, "Keep editing").click();
	await button(page, "Save campaign").click();
	await button(page, "Use Hyderabad, Telangana").click();

	await button(page, /Sleep to Hyderabad/).click();
	await button(page, "Pause").click();
	await expect(button(page, "Resume")).toBeVisible();
	expect(await banners()).toEqual([]);
	await button(page, "Resume").click();
	await expect(button(page, "Pause")).toBeVisible();
	const [{ campaignId, imageUrl }] = await banners();
	expect((await fetch(imageUrl)).headers.get("content-type")).toBe("image/jpeg");

	// The budget resets at midnight IST, so a round that straddles it is run again.
	await expect(async () => {
		const day = dayOf(Date.now());
		const click = (index: number) =>
			channel.call(campaignEndpoints.bannerEvent, {
				body: { eventId: `${day}-${index}`, campaignId, kind: "click" },
			});
		await Promise.all(Array.from({ length: 105 }, (_, index) => click(index)));
		expect(await banners()).toEqual([]);
		await page.reload();
		await expect(words(page, "₹500 of ₹500 spent today")).toBeVisible();
		await expect(words(page, "Budget spent")).toBeVisible();
	}).toPass({ timeout: 90_000 });

	await company.admin.call(campaignEndpoints.remove, { id: campaignId });
	await page.reload();
	await expect(words(page, /^Ended$/)).toBeVisible();
	await button(page, "Resume").click();
	await expect(button(page, "Pause")).toBeVisible();
});
