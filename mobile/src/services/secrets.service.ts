import * as SecureStore from "expo-secure-store";

// The location task must be able to read the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export interface Secret {
	/** Throws if the store is locked, which is not the same as there being no secret. */
	read(): Promise<string | null>;
	write(value: string): Promise<void>;
	clear(): Promise<void>;
	/** Hears when another tab of the browser changes it. Returns how to stop. */
	watch(onChange: () => void): () => void;
}

export const secretNamed = (key: string): Secret => ({
	read: () => SecureStore.getItemAsync(key, OPTIONS),
	write: (value) => SecureStore.setItemAsync(key, value, OPTIONS),
	clear: () => SecureStore.deleteItemAsync(key, OPTIONS),
	watch: () => () => {},
});
