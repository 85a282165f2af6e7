import * as SecureStore from "expo-secure-store";

const KEY = "session-token";
// The location task must be able to read the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export interface TokenStorage {
	/** Throws if the store is locked, which is not the same as being signed out. */
	read(): Promise<string | null>;
	write(token: string): Promise<void>;
	clear(): Promise<void>;
}

export const tokenStorage: TokenStorage = {
	read: () => SecureStore.getItemAsync(KEY, OPTIONS),
	write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
	clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
