import AsyncStorage from "@react-native-async-storage/async-storage";

import { evictCachedLists } from "../list-cache.service";

/** What did not fit on the disk. It is still read and sent, and is written when there is room. */
const unsaved = new Map<string, string>();

const saveAll = async (): Promise<void> => {
	for (const [key, text] of unsaved) {
		await AsyncStorage.setItem(key, text);
		unsaved.delete(key);
	}
};

/** AsyncStorage for what must outlive a full disk. Callers take turns with their writes. */
export const durableStorage = {
	isFull: (): boolean => unsaved.size > 0,

	keys: async (prefix: string): Promise<string[]> =>
		[...new Set([...(await AsyncStorage.getAllKeys()), ...unsaved.keys()])]
			.filter((key) => key.startsWith(prefix))
			.sort(),

	read: async <Value>(key: string): Promise<Value | undefined> => {
		const text = unsaved.get(key) ?? (await AsyncStorage.getItem(key));
		return text === null ? undefined : (JSON.parse(text) as Value);
	},

	/** The cached lists can be fetched again, so they give way first. */
	write: async (key: string, value: unknown): Promise<void> => {
		unsaved.set(key, JSON.stringify(value));
		await saveAll()
			.catch(() => evictCachedLists().then(saveAll))
			.catch(() => {});
	},

	remove: async (key: string): Promise<void> => {
		unsaved.delete(key);
		await AsyncStorage.removeItem(key);
	},
};
