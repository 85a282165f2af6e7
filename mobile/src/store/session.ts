import { authEndpoints } from "@bus-console/domain/contract/auth";
import { systemEndpoints } from "@bus-console/domain/contract/system";
import { AppState } from "react-native";

import { callApi, requestFor, watchCalls } from "@/services/api-client.service";
import { type ApiFailure, UNREACHABLE } from "@/services/api-failure";
import { clearCache } from "@/services/list-cache.service";
import { loadServerAddress } from "@/services/server-address.service";
import { tokenStorage } from "@/services/token-storage.service";

import { api } from "./api";
import { keepCacheSaved, restoreCache } from "./cache-persistence";
import { cameOnline, dataChanged, statusChanged, wentOffline } from "./session.slice";
import { store } from "./store";

const RECONNECT_EVERY_MS = 3000;

/** Drops everything read so far, as when the person leaves their company. */
export const forgetCachedData = async (): Promise<void> => {
	store.dispatch(api.util.resetApiState());
	await clearCache();
};

export const signIn = async (token: string): Promise<void> => {
	await tokenStorage.write(token);
	await forgetCachedData();
	store.dispatch(statusChanged("signedIn"));
};

export const signOut = async (): Promise<void> => {
	const token = await tokenStorage.read();
	await tokenStorage.clear();
	store.dispatch(statusChanged("signedOut"));
	await forgetCachedData();
	// The device forgets the token even if the server cannot be told.
	if (token) void callApi(authEndpoints.signOut, {}, { token }).catch(() => {});
};

const onCallEnded = (failure: ApiFailure | null): void => {
	const { status, isOffline } = store.getState().session;
	if (failure === UNREACHABLE && !isOffline) store.dispatch(wentOffline());
	if (failure?.status !== 0 && isOffline) store.dispatch(cameOnline());
	if (failure?.status === 401 && status === "signedIn") void signOut();
	// The person's role may have changed.
	if (failure?.status === 403)
		void store.dispatch(
			api.endpoints.read.initiate(requestFor(authEndpoints.account), {
				forceRefetch: true,
				subscribe: false,
			}),
		);
};

const restoreSession = async (): Promise<void> => {
	await loadServerAddress();
	const token = await tokenStorage.read();
	if (token) await restoreCache();
	store.dispatch(statusChanged(token ? "signedIn" : "signedOut"));
};

/** Restores the sign-in and keeps the store in step with the connection. Returns how to stop. */
export const startSession = (): (() => void) => {
	// The token cannot be read while a restarted phone is still locked, so this is tried again on coming forward.
	const restore = (): void => void restoreSession().catch(() => {});
	restore();
	const reconnecting = setInterval(() => {
		if (store.getState().session.isOffline) callApi(systemEndpoints.health).catch(() => {});
	}, RECONNECT_EVERY_MS);
	const foreground = AppState.addEventListener("change", (state) => {
		if (state !== "active") return;
		if (store.getState().session.status === "loading") restore();
		else store.dispatch(dataChanged());
	});
	const stops = [
		watchCalls(onCallEnded),
		keepCacheSaved(),
		() => clearInterval(reconnecting),
		() => foreground?.remove(),
	];
	return () => stops.forEach((stop) => stop());
};
