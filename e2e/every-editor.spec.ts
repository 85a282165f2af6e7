import { readdirSync, readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import type { Editor, Visit } from "./editors/editor";
import { answerHtml, type HeldCall, type Proxy, test, timeOut } from "./faulty-proxy";
import { expect, words } from "./fixtures";

const editors: Editor[] = [];
for (const file of readdirSync("e2e/editors"))
	editors.push(
		...Object.values<Editor[]>(await import(`./editors/${file}`))
			.filter(Array.isArray)
			.flat(),
	);

const NOT_REGISTERED = {
	"auth/join-step.component.tsx": "Nobody is signed in yet. crew.spec.ts loses its reply",
	"auth/sign-in.component.tsx": "Nobody is signed in yet. lost-answers.spec.ts covers it",
	"fares/fill-by-distance.component.tsx": "It fills in another form, and sends nothing",
};

test("every form is registered", () => {
	const files = readdirSync("mobile/src/scenes", { recursive: true, encoding: "utf8" }).filter(
		(file) =>
			/(?<!\.test)\.tsx?$/.test(file) &&
			/\buseEditor[(<]/.test(readFileSync(`mobile/src/scenes/${file}`, "utf8")),
	);
	expect([...new Set([...editors.map(({ file }) => file), ...Object.keys(NOT_REGISTERED)])].sort()).toEqual(
		files.sort(),
	);
});

interface Trial {
	page: Page;
	network: Proxy;
	visit: Visit;
	/** The form's write, which has not reached the server yet. */
	write: HeldCall;
}

const expectUndecided = async ({ page, visit }: Trial) => {
	await expect(words(page, "this may or may not be saved")).toBeVisible();
	await expect(words(page, visit.saved)).toHaveCount(0);
};

const saveAgain = async ({ page, visit }: Trial) => {
	await expect(words(page, "Nothing was saved")).toBeVisible();
	expect(await visit.count()).toBe(0);
	await visit.save();
};

const FAULTS: Record<string, (trial: Trial) => Promise<unknown>> = {
	"the reply is dropped": async ({ write }) => {
		await write.forward();
		write.cut();
	},
	"the reply comes after the time-out": async ({ page, write }) => {
		const reply = await write.forward();
		await timeOut(page);
		reply.deliver();
	},
	"the server is silent, and gets the write only after the app has given up": async (trial) => {
		const { page, network, write } = trial;
		const waiting: HeldCall[] = [];
		network.spoil((call) => waiting.push(call));
		await timeOut(page);
		await expectUndecided(trial);
		network.mend();
		await Promise.all(waiting.map((call) => call.pass()));
		await expect(words(page, "Nothing was saved")).toBeVisible();
		expect((await write.forward()).status).toBe(409);
		await saveAgain(trial);
	},
	"a Wi-Fi sign-in page answers": async (trial) => {
		trial.network.spoil(answerHtml);
		answerHtml(trial.write);
		await expectUndecided(trial);
		trial.network.mend();
		await saveAgain(trial);
	},
};

test.describe.configure({ mode: "parallel" });

for (const editor of editors) {
	test(`${editor.name} ends with one record and a true message`, async ({ page, network, server, open }) => {
		page.on("dialog", (dialog) => void dialog.accept());
		for (const [fault, inflict] of Object.entries(FAULTS)) {
			await test.step(fault, async () => {
				const company = await server.newCompany();
				const visit = await editor.visit({ page, company, server });
				await open(visit.as ?? company.admin, visit.path);
				await visit.fill();
				expect(await visit.count()).toBe(0);
				const caught = network.catchNext();
				await visit.save();
				await inflict({ page, network, visit, write: await caught });
				await expect(words(page, visit.saved)).toBeVisible();
				expect(await visit.count()).toBe(1);
			});
		}
	});
}
