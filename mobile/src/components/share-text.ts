import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";

import { flash } from "./flash.component";

/** Opens the share sheet. A browser that has none copies the text. */
export const shareText = async (message: string): Promise<void> => {
	if (Platform.OS === "web" && !("share" in navigator)) {
		await setStringAsync(message);
		return flash("Copied. Paste it into a message.");
	}
	await Share.share({ message }).catch((error: Error) => {
		// A browser rejects when the sheet is closed.
		if (error.name !== "AbortError") throw error;
	});
};
