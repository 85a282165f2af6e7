import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

export const readPickedText = (asset: DocumentPickerAsset): Promise<string> => new File(asset.uri).text();
