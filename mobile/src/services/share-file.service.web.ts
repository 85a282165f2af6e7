import type { TextFile } from "./share-file.service";

// Safari reads the address some time after the click.
const KEEP_ADDRESS_MS = 60_000;

export const shareFile = async ({ name, text, mimeType }: TextFile): Promise<void> => {
	const href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
	Object.assign(document.createElement("a"), { href, download: name }).click();
	setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
};
