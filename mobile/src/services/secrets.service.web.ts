import type { Secret } from "./secrets.service";

export const secretNamed = (key: string): Secret => ({
	read: async () => localStorage.getItem(key),
	write: async (value) => localStorage.setItem(key, value),
	clear: async () => localStorage.removeItem(key),
	watch: (onChange) => {
		// An event without a key is the whole storage being cleared.
		const listener = (event: StorageEvent): void => void ((event.key ?? key) === key && onChange());
		window.addEventListener("storage", listener);
		return () => window.removeEventListener("storage", listener);
	},
});
