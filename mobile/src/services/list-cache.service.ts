import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "cached-lists";
// Apart from the lists, since nothing opens offline without it.
const ACCOUNT_KEY = "cached-account";
// Android fails above about 2 MB a key, and a character can take three bytes.
const MAX_CHARACTERS = 600_000;

/** Keeps as many entries as fit, in the order given. The cache is a convenience, so a full disk is no error. */
export const saveCachedLists = async (account: unknown, entries: unknown[]): Promise<void> => {
	let room = MAX_CHARACTERS;
	const kept: string[] = [];
	for (const text of entries.map((entry) => JSON.stringify(entry))) {
		if (text.length > room) continue;
		room -= text.length;
		kept.push(text);
	}
	await AsyncStorage.multiSet([
		[ACCOUNT_KEY, JSON.stringify(account ? [account] : [])],
		[KEY, `[${kept.join(",")}]`],
	]).catch(() => {});
};

export const loadCachedLists = (): Promise<unknown[]> =>
	AsyncStorage.multiGet([ACCOUNT_KEY, KEY])
		.then((pairs) => pairs.flatMap(([, text]) => JSON.parse(text ?? "[]") as unknown[]))
		.catch(() => []);

/** Makes room for a driver's positions. */
export const evictCachedLists = (): Promise<void> => AsyncStorage.removeItem(KEY);

export const clearCache = (): Promise<void> => AsyncStorage.multiRemove([ACCOUNT_KEY, KEY]);
