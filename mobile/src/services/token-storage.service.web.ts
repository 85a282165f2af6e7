import type { TokenStorage } from "./token-storage.service";

const KEY = "session-token";

export const tokenStorage: TokenStorage = {
	read: async () => localStorage.getItem(KEY),
	write: async (token) => localStorage.setItem(KEY, token),
	clear: async () => localStorage.removeItem(KEY),
};
