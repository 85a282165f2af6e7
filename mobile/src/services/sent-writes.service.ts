import { DAY, HOUR, type Instant } from "@bus-console/domain/calendar";
import { KEYS_KEPT_DAYS } from "@bus-console/domain/contract/writes";
import AsyncStorage from "@react-native-async-storage/async-storage";

/** A write whose outcome is not known yet. It holds nothing that was typed. */
export interface SentWrite {
	key: string;
	userId: string;
	/** "Record a counter sale" */
	summary: string;
	at: Instant;
}

const PREFIX = "sent-write ";
/** Once the server has forgotten a key, it would call the write not done. */
const ASKABLE_FOR = KEYS_KEPT_DAYS * DAY - HOUR;

/** A device with no room must still be able to sell. */
export const keepSentWrite = (sent: SentWrite): Promise<void> =>
	AsyncStorage.setItem(PREFIX + sent.key, JSON.stringify(sent)).catch(() => {});

export const forgetSentWrite = (key: string): Promise<void> =>
	AsyncStorage.removeItem(PREFIX + key).catch(() => {});

export const readSentWrites = async (userId: string): Promise<SentWrite[]> => {
	const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(PREFIX));
	const own: SentWrite[] = [];
	for (const [, text] of await AsyncStorage.multiGet(names)) {
		if (!text) continue;
		const sent = JSON.parse(text) as SentWrite;
		if (sent.at < Date.now() - ASKABLE_FOR) await forgetSentWrite(sent.key);
		else if (sent.userId === userId) own.push(sent);
	}
	return own;
};
