import { SECOND } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { AppState } from "react-native";

import { requestFor, watchCalls } from "@/services/api-client.service";
import type { ApiFailure } from "@/services/api-failure";
import { checkConnection, watchConnection } from "@/services/connection.service";
import { restoreLanguage } from "@/services/language.service";
import { clearCache } from "@/services/list-cache.service";
import { queueRevocation, sendRevocations } from "@/services/revocation.service";
import { loadServerAddress } from "@/services/server-address.service";
import { tokenStorage } from "@/services/token-storage.service";

import { api } from "./api";
import { keepCacheSaved, restoreCache } from "./cache-persistence";
import { cameForward, connectionChanged, statusChanged, wentToBackground } from "./session.slice";
import { store } from "./store";

/** The token of the sign-in that is on screen. Another tab can change the stored one at any time. */
let shownToken: string | null = null;

const ignore = (): void => {};

let nextRevocation: ReturnType<typeof setTimeout> | undefined;

/** One call can fail without the app going offline, so coming back online is not enough. */
const revokeEndedSignIns = (): void =>
	void sendRevocations().then((isAllSent) => {
		clearTimeout(nextRevocation);
		if (!isAllSent) nextRevocation = setTimeout(revokeEndedSignIns, 10 * SECOND);
	}, ignore);

/** Drops everything read so far, as when the person leaves their company. */
export const forgetCachedData = async (): Promise<void> => {
	store.dispatch(api.util.resetApiState());
	await clearCache();
};

const showSignIn = (): void => {
	shownToken = null;
	store.dispatch(statusChanged("signedOut"));
	store.dispatch(api.util.resetApiState());
};

export const signIn = async (token: string): Promise<void> => {
	shownToken = token;
	await tokenStorage.write(token);
	await forgetCachedData();
	store.dispatch(statusChanged("signedIn"));
};

export const signOut = async (): Promise<void> => {
	const token = await tokenStorage.read();
	// The device forgets the token even if it has no room to queue it.
	if (token) await queueRevocation(token).catch(ignore);
	await tokenStorage.clear();
	showSignIn();
	await clearCache();
	revokeEndedSignIns();
};

const onCallEnded = async (failure: ApiFailure | null, token: string | null): Promise<void> => {
	if (store.getState().session.status !== "signedIn") return;
	// A late 401 for an earlier sign-in must not end the present one.
	if (failure?.status === 401 && token === (await tokenStorage.read())) await signOut();
	// The person's role may have changed.
	if (failure?.status === 403)
		void store.dispatch(
			api.endpoints.read.initiate(requestFor(authEndpoints.account), {
				forceRefetch: true,
				subscribe: false,
			}),
		);
};

/** Shows the sign-in that the stored token belongs to, at launch and whenever another tab has changed it. */
const followStoredToken = async (): Promise<void> => {
	await Promise.all([loadServerAddress(), restoreLanguage()]);
	const token = await tokenStorage.read();
	const { status } = store.getState().session;
	if (status !== "loading" && token === shownToken) return;
	if (status !== "loading" || !token) showSignIn();
	if (!token) return;
	shownToken = token;
	await restoreCache(token);
	if (shownToken === token) store.dispatch(statusChanged("signedIn"));
};

/** Restores the sign-in and keeps the store in step with the connection and the other tabs. Returns how to stop. */
export const startSession = (): (() => void) => {
	// The token cannot be read while a restarted phone is still locked, so this is done again on coming forward.
	const follow = (): void => void followStoredToken().then(revokeEndedSignIns, ignore);
	follow();
	const foreground = AppState.addEventListener("change", (state) => {
		if (state === "background") store.dispatch(wentToBackground());
		if (state !== "active") return;
		follow();
		store.dispatch(cameForward());
		if (store.getState().session.isOffline) void checkConnection();
	});
	const stops = [
		tokenStorage.watch(follow),
		watchCalls(() => (failure, token) => void onCallEnded(failure, token).catch(ignore)),
		watchConnection((isOffline) => {
			store.dispatch(connectionChanged(isOffline));
			if (!isOffline) revokeEndedSignIns();
		}),
		keepCacheSaved(() => shownToken),
		() => foreground?.remove(),
		() => clearTimeout(nextRevocation),
	];
	return () => stops.forEach((stop) => stop());
};
