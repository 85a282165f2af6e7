import { getDocumentAsync } from "expo-document-picker";

import { readPickedBase64, readPickedText } from "./picked-text.service";

/** A file that the user chooses: a workbook in base64, or any other as UTF-8 text. Undefined if they choose none. */
export const pickTableFile = async (
	maxBytes: number,
): Promise<{ name: string; text: string } | { base64: string } | undefined> => {
	// Phones give CSV files many types, so a filter would hide some of them.
	const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
	if (!asset) return undefined;
	if ((asset.size ?? 0) > maxBytes)
		throw new Error(`${asset.name} is larger than ${maxBytes / 1024 / 1024} MB.`);
	return /\.(xls[xm]?|ods)$/i.test(asset.name)
		? { base64: await readPickedBase64(asset) }
		: { name: asset.name, text: await readPickedText(asset) };
};
