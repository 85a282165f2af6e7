import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "cached-lists";
// Android fails above about 2 MB a key, and a character can take three bytes.
const MAX_CHARACTERS = 600_000;

/** Keeps as many entries as fit, in the order given. The cache is a convenience, so a full disk is no error. */
export const saveCachedLists = async (entries: unknown[]): Promise<void> => {
	let room = MAX_CHARACTERS;
	const kept: string[] = [];
	for (const text of entries.map((entry) => JSON.stringify(entry))) {
		if (text.length > room) continue;
		room -= text.length;
		kept.push(text);
	}
	await AsyncStorage.setItem(KEY, `[${kept.join(",")}]`).catch(() => {});
};

export const loadCachedLists = (): Promise<unknown[]> =>
	AsyncStorage.getItem(KEY)
		.then((text) => JSON.parse(text ?? "[]") as unknown[])
		.catch(() => []);

export const evictCachedLists = (): Promise<void> => AsyncStorage.removeItem(KEY);
