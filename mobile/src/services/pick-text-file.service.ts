import { getDocumentAsync } from "expo-document-picker";

import { readPickedText } from "./picked-text.service";

/** A file that the user chooses, as UTF-8 text. Undefined if they choose none. */
export const pickTextFile = async (maxBytes: number): Promise<{ name: string; text: string } | undefined> => {
	// Phones give CSV files many types, so a filter would hide some of them.
	const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
	if (!asset) return undefined;
	if ((asset.size ?? 0) > maxBytes)
		throw new Error(`${asset.name} is larger than ${maxBytes / 1024 / 1024} MB.`);
	return { name: asset.name, text: await readPickedText(asset) };
};
