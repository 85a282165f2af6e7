import { busEndpoints } from "@bus-console/domain/contract/buses";
import sharp from "sharp";

import { button, expect, field, test, words } from "./fixtures";

test("check 2: a duplicate registration number is refused at its field, and nothing is saved or lost", async ({
	page,
	company,
	open,
}) => {
	await company.addBus({ regNo: "KA01AB1234" });
	await open(company.admin, "/buses");
	await button(page, "Add bus").click();
	await page.getByRole("switch", { name: "Air conditioned" }).press("Space");
	await expect(page.getByRole("switch", { name: "Air conditioned" })).not.toBeChecked();
	await button(page, "Save bus").click();
	await expect(words(page, "Not saved. Registration number: This is required")).toBeVisible();
	await expect(field(page, "Registration number")).toBeFocused();
	await field(page, "Registration number").fill("ka-01 ab 1234");
	await field(page, "Name").fill("Second bus");
	await field(page, "Seats").fill("36");
	await button(page, "Save bus").click();

	await expect(words(page, "KA01AB1234 is already in your fleet")).toBeVisible();
	await expect(field(page, "Name")).toHaveValue("Second bus");
	expect((await company.admin.call(busEndpoints.list)).items).toHaveLength(1);

	await field(page, "Registration number").fill("22 BH 1234 AB");
	await button(page, "Save bus").click();
	await expect(words(page, "22BH1234AB")).toBeVisible();
});

test("leaving a changed form asks first, from the app's back button and from the browser's", async ({
	page,
	company,
	open,
}) => {
	await open(company.admin, "/buses");
	await button(page, "Add bus").click();
	await field(page, "Name").fill("Half typed");
	await page.goBack();
	await button(page, "Keep editing").click();
	await expect(field(page, "Name")).toHaveValue("Half typed");
	await expect(page).toHaveURL(/buses\/edit/);

	await button(page, "Back").click();
	await button(page, "Discard").click();
	await expect(words(page, "No buses yet")).toBeVisible();
});

test("a large photo is shrunk before it is sent, and is kept with the bus even if Save is pressed meanwhile", async ({
	page,
	company,
	open,
	server,
}) => {
	const bus = await company.addBus();
	await open(company.admin, `/buses/edit/${bus.id}`);
	const buffer = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: "navy" } })
		.png()
		.toBuffer();
	const held = [];
	await page.route("**/api/photos", (route) => void held.push(route));
	const chooser = page.waitForEvent("filechooser");
	await button(page, "Add photos").click();
	await (await chooser).setFiles({ name: "bus.png", mimeType: "image/png", buffer });
	await expect.poll(() => held.length).toBe(1);
	await button(page, "Save bus").click();
	await held[0].continue();
	await expect(words(page, "Bus saved")).toBeVisible();
	await expect(page).toHaveURL(`${server.origin}/buses`);

	const [photoId] = (await company.admin.call(busEndpoints.read, { id: bus.id })).photoIds;
	const stored = await (await fetch(`${server.origin}/api/photos/${photoId}`)).arrayBuffer();
	expect(await sharp(stored).metadata()).toMatchObject({ format: "jpeg", width: 1600, height: 1200 });
	await page.setViewportSize({ width: 390, height: 844 });
	await expect(page.getByAltText(`Photo of ${bus.name}`)).toHaveJSProperty("naturalWidth", 1600);
});

test("a bus with a future trip cannot be deleted, and an idle one goes without a question about its changes", async ({
	page,
	company,
	open,
}) => {
	const trip = await company.addTrip();
	await open(company.admin, `/buses/edit/${trip.busId}`);
	await button(page, "Delete bus").click();
	await expect(words(page, "This bus has 1 scheduled or running trip")).toBeVisible();

	await open(company.admin, `/buses/edit/${(await company.addBus()).id}`);
	await field(page, "Name").fill("Half typed");
	await button(page, "Delete bus").click();
	await button(page, "Delete").click();
	await expect(button(page, "Add bus")).toBeVisible();
});
