import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface TextFile {
	/** With its extension. */
	name: string;
	text: string;
	mimeType: string;
}

/** Opens the phone's share sheet. On the web the file is downloaded. */
export const shareFile = async ({ name, text, mimeType }: TextFile): Promise<void> => {
	// A name made from what a user typed may hold a slash, or a character that a file URI gives a meaning to.
	const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, "-"));
	file.create({ overwrite: true });
	file.write(text);
	await shareAsync(file.uri, { mimeType, dialogTitle: name });
};
