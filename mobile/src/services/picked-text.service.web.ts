import type { DocumentPickerAsset } from "expo-document-picker";

export const readPickedText = async (asset: DocumentPickerAsset): Promise<string> =>
	(await asset.file?.text()) ?? "";

export const readPickedBase64 = ({ file }: DocumentPickerAsset): Promise<string> =>
	new Promise((resolve, reject) => {
		const reader = new FileReader();
		reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ""));
		reader.onerror = () => reject(reader.error);
		reader.readAsDataURL(file ?? new Blob());
	});
