import { launchImageLibraryAsync } from "expo-image-picker";

export interface ChosenPhoto {
	uri: string;
	fileName?: string | null;
	width: number;
	height: number;
}

export const choosePhotos = async (most: number): Promise<ChosenPhoto[]> => {
	const { assets } = await launchImageLibraryAsync({
		mediaTypes: "images",
		allowsMultipleSelection: most > 1,
		selectionLimit: most,
	});
	return assets ?? [];
};
