import type { Page } from "@playwright/test";
import sharp from "sharp";

import { button } from "./fixtures";

export const picture = async (name: string, background = "navy") => ({
	name,
	mimeType: "image/png",
	buffer: await sharp({ create: { width: 1200, height: 400, channels: 3, background } })
		.png()
		.toBuffer(),
});

export const choosePictures = async (page: Page, label: string, files) => {
	const chooser = page.waitForEvent("filechooser");
	await button(page, label).click();
	await (await chooser).setFiles(files);
};
