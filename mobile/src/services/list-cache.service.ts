import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "cached-lists";
// Apart from the lists, since nothing opens offline without it.
const ACCOUNT_KEY = "cached-account";
// Android fails above about 2 MB a key, and a character can take three bytes.
const MAX_CHARACTERS = 600_000;

/** Enough of a token to tell sign-ins apart, and too little to stand in for it. */
const ownerOf = (token: string): string => token.slice(-8);

/** Keeps as many entries as fit, in the order given. The cache is a convenience, so a full disk is no error. */
export const saveCachedLists = async (token: string, account: unknown, entries: unknown[]): Promise<void> => {
	let room = MAX_CHARACTERS;
	const kept: string[] = [];
	for (const text of entries.map((entry) => JSON.stringify(entry))) {
		if (text.length > room) continue;
		room -= text.length;
		kept.push(text);
	}
	const owned = (texts: string[]): string =>
		`{"owner":${JSON.stringify(ownerOf(token))},"entries":[${texts.join(",")}]}`;
	await AsyncStorage.multiSet([
		[ACCOUNT_KEY, owned(account ? [JSON.stringify(account)] : [])],
		[KEY, owned(kept)],
	]).catch(() => {});
};

const entriesAt = (key: string, token: string): Promise<unknown[]> =>
	AsyncStorage.getItem(key)
		.then((text) => {
			const saved = JSON.parse(text ?? "{}") as { owner?: string; entries: unknown[] } | unknown[];
			// Release 0.2 named no owner. Its account is kept, so that a driver with no signal can open the upgraded app.
			if (Array.isArray(saved)) return key === ACCOUNT_KEY ? saved : [];
			return saved.owner === ownerOf(token) ? [...saved.entries] : [];
		})
		.catch(() => []);

/** What was saved under another sign-in, or cannot be read, is left out. */
export const loadCachedLists = async (token: string): Promise<{ account: unknown; lists: unknown[] }> => ({
	account: (await entriesAt(ACCOUNT_KEY, token))[0],
	lists: await entriesAt(KEY, token),
});

/** Makes room for a driver's positions. */
export const evictCachedLists = (): Promise<void> => AsyncStorage.removeItem(KEY);

export const clearCache = (): Promise<void> => AsyncStorage.multiRemove([ACCOUNT_KEY, KEY]);
