import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import { promisify } from "node:util";

import { campaignEndpoints } from "@bus-console/domain/contract/campaigns";
import { offerEndpoints } from "@bus-console/domain/contract/offers";
import sharp from "sharp";
import { expect, test } from "vitest";

import { companyWithChannel } from "../../testing/marketplace";
import { startTestServer } from "../../testing/test-server";

const server = await startTestServer();

const origin = await server.app.listen({ host: "127.0.0.1", port: 0 });

const textOf = (path: string) => readFileSync(new URL(path, import.meta.url), "utf8");

/** The lines that a marketplace's program prints, for an operator with a trip, an offer and a banner. */
const outputOf = async (program: string) => {
	const { admin, key, addTrip } = await companyWithChannel(server);
	const [from, to] = ["2027-03-10", "2027-03-31"];
	await addTrip();
	await admin.call(offerEndpoints.create, {
		body: { name: "Seniors", type: "percent", value: 15, segment: "senior", validFrom: from, validTo: to },
	});
	const form = new FormData();
	const picture = sharp({ create: { width: 600, height: 200, channels: 3, background: "navy" } }).jpeg();
	form.set("file", new Blob([new Uint8Array(await picture.toBuffer())]), "banner.jpg");
	const upload = await fetch(`${origin}/api/photos`, {
		method: "POST",
		headers: { authorization: `Bearer ${admin.token}` },
		body: form,
	});
	const { photoId: imageId } = (await upload.json()) as { photoId: string };
	await admin.call(campaignEndpoints.create, {
		body: {
			imageId,
			headline: "Sleep well",
			origin: "Bengaluru",
			destination: "Hyderabad",
			from,
			to,
			dailyBudget: 500,
		},
	});

	const { stdout } = await promisify(execFile)(process.execPath, ["--input-type=module", "--eval", program], {
		env: { BUS_CONSOLE_URL: origin, CHANNEL_KEY: key.key },
	});
	return stdout.trim().split("\n");
};

test("the program in release 0.2.0's guide runs unchanged", async () => {
	expect(await outputOf(textOf("releases/guide-0.2.0.txt"))).toEqual([
		"Bengaluru to Hyderabad: 40 seats, 1 offer on",
		"Paid 1700",
		"Same booking: true",
		"price_changed: now 1700",
		"cancelled; 1 trip changed",
		"Review of 4 stars",
		'Showed "Sleep well"',
	]);
});

test("the examples in the marketplace's guide run, and do what it says", async () => {
	const examples = textOf("../../../../docs/channel-api.md").matchAll(/```js\n(.*?)```/gs);
	expect(await outputOf([...examples].map(([, code]) => code).join("\n"))).toEqual([
		"Bengaluru to Hyderabad: 40 seats, 1 offer on",
		"From 1000, with 40 seats left",
		"Paid 1700",
		"Same booking: true",
		"price_changed: now 1700",
		expect.stringContaining(`No fresh position; Kurnool is ahead. Follow it at ${origin}/t/`),
		"cancelled; 1 trip changed",
		"Review of 4 stars",
		'Showed "Sleep well"',
	]);
});
