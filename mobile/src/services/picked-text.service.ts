import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

// On iOS, `File.text()` throws at the first byte that is not UTF-8.
export const readPickedText = async (asset: DocumentPickerAsset): Promise<string> =>
	new TextDecoder().decode(await new File(asset.uri).bytes());

export const readPickedBase64 = (asset: DocumentPickerAsset): Promise<string> => new File(asset.uri).base64();
