import type { DocumentPickerAsset } from "expo-document-picker";

export const readPickedText = async (asset: DocumentPickerAsset): Promise<string> =>
	(await asset.file?.text()) ?? "";
