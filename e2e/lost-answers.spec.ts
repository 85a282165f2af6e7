import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { channelKeyEndpoints } from "@bus-console/domain/contract/keys";

import { newEmail } from "../server/src/testing/company";
import { test, timeOut } from "./faulty-proxy";
import { button, expect, field, signInByMail, words } from "./fixtures";
import { choosePictures, picture } from "./pictures";

test("a sale whose reply takes over 15 s is sold once, as it was sent, whatever is chosen meanwhile", async ({
	page,
	network,
	company,
	open,
}) => {
	await open(company.admin, `/trips/${(await company.addTrip()).id}/sell`);
	const caught = network.catchNext();
	await button(page, "Sell").click();
	await (await caught).forward();
	await page.getByRole("radio", { name: "Senior" }).click();
	await button(page, "Sell").click();
	await button(page, "Back").click();
	await expect(words(page, "It is not known yet whether this was saved")).toBeVisible();
	await button(page, "Wait").click();

	await expect(page.getByRole("dialog")).toContainText("Sold 1 seat for ₹1,000", { timeout: 40_000 });
	await expect(words(page, "without what you changed while waiting")).toBeVisible();
	await button(page, "OK").click();
	await expect(button(page, "Sell seats")).toBeVisible();
	expect((await company.admin.call(bookingEndpoints.list)).items).toMatchObject([{ segment: "all" }]);
});

test("what is typed while an edit waits for its answer stays in the form, and saves without a clash", async ({
	page,
	network,
	company,
	open,
}) => {
	const { id } = await company.addBus();
	await open(company.admin, `/buses/edit/${id}`);
	await field(page, "Name").fill("First");
	const caught = network.catchNext();
	await button(page, "Save bus").click();
	await (await caught).forward();
	await field(page, "Name").fill("Second");
	await timeOut(page);
	await expect(words(page, "Bus saved. What you changed while waiting is not saved yet.")).toBeVisible();

	await button(page, "Save bus").click();
	await expect(button(page, "Add bus")).toBeVisible();
	expect((await company.admin.call(busEndpoints.read, { id })).name).toBe("Second");
});

test("whoever leaves before the answer is told it when the connection returns", async ({
	page,
	network,
	company,
	open,
}) => {
	await open(company.admin, `/trips/${(await company.addTrip()).id}/sell`);
	const caught = network.catchNext();
	await button(page, "Sell").click();
	const write = await caught;
	await write.forward();
	network.spoil((call) => call.cut());
	write.cut();
	await expect(words(page, "this may or may not be saved")).toBeVisible();
	await button(page, "Back").click();
	await button(page, "Leave").click();
	await expect(words(page, "Checking whether your last change was saved")).toBeVisible();

	network.mend();
	await expect(words(page, "Sold 1 seat for ₹1,000")).toBeVisible();
	await expect(button(page, "Sell seats")).toBeEnabled();
	expect((await company.admin.call(bookingEndpoints.list)).items).toHaveLength(1);
});

test("whoever reloads before a sale's answer is told whether it was made", async ({
	page,
	network,
	company,
	open,
}) => {
	page.on("dialog", (dialog) => void dialog.accept());
	await open(company.admin, `/trips/${(await company.addTrip()).id}/sell`);
	for (const hasArrived of [false, true]) {
		const caught = network.catchNext();
		await button(page, "Sell").click();
		const write = await caught;
		if (hasArrived) await write.forward();
		// A page that is closing could otherwise still ask, and keep the answer to itself.
		network.spoil((call) => call.cut());
		await page.reload();
		network.mend();
		await expect(page.getByRole("dialog")).toContainText(
			hasArrived ? /was saved.*counter sale/ : /was not saved.*counter sale/,
		);
		await button(page, "OK").click();
		expect((await write.forward()).status).toBe(hasArrived ? 201 : 409);
	}
	expect((await company.admin.call(bookingEndpoints.list)).items).toHaveLength(1);
	await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).not.toContain("sent-write");
});

test("a delete says that it worked, when its reply is lost and when the browser sends it twice", async ({
	page,
	network,
	company,
	open,
}) => {
	for (const spoil of [() => timeOut(page), (write) => write.pass()]) {
		await open(company.admin, `/buses/edit/${(await company.addBus()).id}`);
		await button(page, "Delete bus").click();
		const caught = network.catchNext();
		await button(page, "Delete").click();
		await (await caught).forward();
		await spoil(await caught);
		await expect(words(page, "Bus deleted")).toBeVisible();
		await expect(words(page, "No buses yet")).toBeVisible();
	}
});

test("erasing an account says that it worked when its reply is lost", async ({
	page,
	network,
	server,
	open,
}) => {
	await open(await server.signIn(newEmail()));
	await button(page, "Erase my account").click();
	const caught = network.catchNext();
	await button(page, "Erase").click();
	await (await caught).forward();
	await timeOut(page);
	await expect(words(page, "Your account is erased")).toBeVisible();
	await expect(button(page, "Send code")).toBeVisible();
});

test("a sign-in code whose answer was lost signs in on Retry", async ({
	page,
	network,
	company,
	mailbox,
	open,
}) => {
	await open({ token: "" } as never);
	const caught = network.catchNext();
	await signInByMail(page, mailbox, company.email);
	await (await caught).forward();
	await timeOut(page);
	await expect(words(page, "took too long")).toBeVisible();
	await button(page, "Retry").click();
	await expect(words(page, "Add your first bus")).toBeVisible();
});

test("the key that is shown after a lost one is the only live key, and closing its sheet asks first", async ({
	page,
	network,
	company,
	open,
}) => {
	await open(company.admin, "/channel-keys");
	await button(page, "Make your first key").click();
	await field(page, "Marketplace").fill("Seat Bazaar");
	const caught = network.catchNext();
	await button(page, "Make key").click();
	await (await caught).forward();
	await timeOut(page);

	const key = await words(page, /^bck_/).innerText();
	expect((await company.admin.call(channelKeyEndpoints.list)).items).toMatchObject([
		{ endsWith: key.slice(-4) },
	]);
	await page.mouse.click(10, 10);
	await button(page, "Show the key").click();
	await expect(words(page, key)).toBeVisible();
	await button(page, "Done").click();
	await button(page, "I have it").click();
	await expect(words(page, key)).toHaveCount(0);
});

test("of four photos, one that times out and one that is no picture hold back Save, and spoil no other", async ({
	page,
	network,
	company,
	open,
}) => {
	const { id } = await company.addBus();
	await open(company.admin, `/buses/edit/${id}`);
	const caught = network.catchNext(({ url }) => url === "/api/photos");
	const notes = { name: "notes.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF") };
	await choosePictures(page, "Add photos", [
		await picture("front.png"),
		notes,
		await picture("side.png", "teal"),
		await picture("berth.png", "gold"),
	]);
	await caught;
	await expect(page.getByText("Uploading")).toHaveCount(4);
	await timeOut(page);
	await expect(button(page, "Remove photo 2")).toBeVisible();
	await expect(words(page, "This is not a picture that can be opened")).toBeVisible();

	await button(page, "Save bus").click();
	await expect(words(page, "Not saved. A picture is not uploaded")).toBeVisible();
	await button(page, "Remove notes.pdf").click();
	await button(page, "Retry front.png").click();
	await button(page, "Save bus").click();
	await expect(words(page, "Bus saved")).toBeVisible();
	expect((await company.admin.call(busEndpoints.read, { id })).photoIds).toHaveLength(3);
});
