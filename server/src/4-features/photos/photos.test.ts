import { DAY } from "@bus-console/domain/calendar";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import sharp from "sharp";
import { expect, test } from "vitest";

import { startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const company = await server.newCompany();

const upload = (content: Buffer | string) => {
	const payload = new FormData();
	payload.append("file", new Blob([content]), "bus.jpg");
	return server.app.inject({
		method: "POST",
		url: "/api/photos",
		headers: { authorization: `Bearer ${company.admin.token}` },
		payload,
	});
};
const picture = () => sharp({ create: { width: 3200, height: 1600, channels: 3, background: "navy" } });

test("a photo is turned upright, shrunk and stripped of its EXIF data", async () => {
	const original = await picture()
		.withMetadata({ orientation: 6 })
		.withExifMerge({ IFD3: { GPSLatitude: "12/1 58/1 0/1" } })
		.jpeg()
		.toBuffer();
	expect((await sharp(original).metadata()).exif).toBeDefined();
	const stored = await server.app.inject(`/api/photos/${(await upload(original)).json().photoId}`);
	const { width, height, exif } = await sharp(stored.rawPayload).metadata();
	expect({ width, height, exif, type: stored.headers["content-type"] }).toEqual({
		width: 800,
		height: 1600,
		exif: undefined,
		type: "image/jpeg",
	});
});

test.each([
	["text", "not a picture", 422],
	["an SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 422],
	["over 10 MB", "x".repeat(11 * 1024 * 1024), 413],
])("a file that is %s is refused", async (_name, content, status) => {
	expect((await upload(content)).statusCode).toBe(status);
});

const blank = (width: number, height: number) =>
	sharp({ create: { width, height, channels: 3, background: "navy" } });

test.each([
	["a 50-megapixel phone photo", () => blank(8160, 6120).jpeg(), undefined],
	[
		"a progressive JPEG from a 24-megapixel camera",
		() => blank(6000, 4000).jpeg({ progressive: true }),
		undefined,
	],
	["a larger progressive JPEG", () => blank(6000, 4200).jpeg({ progressive: true }), "up to 25 megapixels"],
	["a larger interlaced PNG", () => blank(6000, 4200).png({ progressive: true }), "up to 25 megapixels"],
	[
		"an interlaced PNG with transparency",
		() => blank(5000, 3300).ensureAlpha().png({ progressive: true }),
		"up to 16 megapixels",
	],
	["a very wide strip", () => blank(20_001, 10).png(), "20,000 pixels a side"],
	["over 60 megapixels", () => blank(9000, 7000).jpeg(), "up to 60 megapixels"],
])("%s is taken, or refused by the limit that keeps memory low", async (_name, make, refusal) => {
	expect((await upload(await make().toBuffer())).json()).toMatchObject(
		refusal ? { fields: { file: expect.stringContaining(refusal) } } : { photoId: expect.any(String) },
	);
});

test("pictures that arrive together are drawn one at a time", async () => {
	const content = await blank(4000, 3000).jpeg({ progressive: true }).toBuffer();
	let most = 0;
	const look = setInterval(() => (most = Math.max(most, sharp.counters().process)), 1);
	const replies = await Promise.all([1, 2, 3, 4].map(() => upload(content)));
	clearInterval(look);
	expect([most, ...replies.map(({ statusCode }) => statusCode)]).toEqual([1, 201, 201, 201, 201]);
});

test("a bus takes only its own company's photos", async () => {
	const photoIds = [(await upload(await picture().png().toBuffer())).json().photoId];
	const other = await server.newCompany();
	const refused = await other.admin.attempt(busEndpoints.update, {
		id: (await other.addBus()).id,
		body: { photoIds },
	});
	expect(Object.keys(refused.body.fields!)).toEqual(["photoIds"]);
	expect((await company.addBus({ photoIds })).photoIds).toEqual(photoIds);
});

test("a photo that nothing uses is removed after a week", async () => {
	const png = await picture().png().toBuffer();
	const photoIds = [(await upload(png)).json().photoId, (await upload(png)).json().photoId];
	await company.addBus({ photoIds: photoIds.slice(0, 1) });
	const statusesOnDay = async (days: number) => {
		server.clock.now += days * DAY;
		await server.runJob("forget-unused-photos");
		return Promise.all(photoIds.map(async (id) => (await server.app.inject(`/api/photos/${id}`)).statusCode));
	};
	expect(await statusesOnDay(6)).toEqual([200, 200]);
	expect(await statusesOnDay(2)).toEqual([200, 404]);
});
