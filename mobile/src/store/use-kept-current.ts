import { NavigationContext } from "@react-navigation/native";
import { startTransition, useContext, useEffect, useRef, useState } from "react";

import { type ApiFailure, isTemporary } from "@/services/api-failure";
import { backoffMs } from "@/services/connection.service";
import type { Loadable } from "@/services/loadable";

import { useAppSelector } from "./store";

/** How often an open screen reads again, unless it says otherwise. */
export const USUAL_POLL_MS = 15_000;
/** For sums over many trips, which cost the server most and change slowly. */
export const SELDOM = { pollMs: 5 * 60_000 };
const LONGEST_RETRY_MS = 60_000;

/** True outside any screen too. */
export const useIsInView = (): boolean => {
	const navigation = useContext(NavigationContext);
	const [isInView, setIsInView] = useState(() => navigation?.isFocused() ?? true);
	useEffect(() => {
		if (!navigation) return undefined;
		const update = (): void => setIsInView(navigation.isFocused());
		update();
		const stops = [
			navigation.addListener("focus", update),
			// Drawing the covered screen again must not hold up the new one's request.
			navigation.addListener("blur", () => startTransition(update)),
		];
		return () => stops.forEach((stop) => stop());
	}, [navigation]);
	return isInView;
};

/** Whether reading again unasked is of any use: somebody is looking, and the server is there. */
export const useIsWatched = (isInView: boolean): boolean =>
	useAppSelector(({ session }) => isInView && !session.isOffline && !session.isInBackground);

interface CachedRead {
	isFetching: boolean;
	isUninitialized: boolean;
	error?: unknown;
	refetch(): unknown;
}

/**
 * Reads again on coming back into view, after any save and on reconnecting, so no screen has to say what it outdates.
 * A read that fails for the time being is tried again, ever more slowly.
 */
export const useKeptCurrent = (
	isInView: boolean,
	{ isFetching, isUninitialized, error, refetch }: CachedRead,
): Omit<Loadable<never>, "data"> => {
	const isIdle = !isFetching && !isUninitialized;
	const failure = error as ApiFailure | undefined;
	const revision = useAppSelector((state) => state.session.revision);
	const shown = useRef<number | null>(revision);
	// Stays in view while it is retried unasked, so that the screen does not flicker.
	const [retried, setRetried] = useState<ApiFailure>();
	useEffect(() => {
		if (!isInView) shown.current = null;
		else if (isIdle && shown.current !== revision) {
			shown.current = revision;
			setRetried(undefined);
			refetch();
		}
	}, [isInView, isIdle, revision, refetch]);

	const failures = useRef(0);
	const shouldRetry = useIsWatched(isInView) && isIdle && failure !== undefined && isTemporary(failure);
	useEffect(() => {
		if (!failure) failures.current = 0;
		if (!shouldRetry) return undefined;
		const retry = (): void => {
			failures.current++;
			setRetried(failure);
			refetch();
		};
		const timer = setTimeout(retry, backoffMs(failures.current, LONGEST_RETRY_MS));
		return () => clearTimeout(timer);
	}, [shouldRetry, failure, refetch]);

	return {
		failure: isFetching && !(failure && retried) ? undefined : failure,
		isFetching,
		refetch: () => {
			setRetried(undefined);
			if (!isUninitialized) refetch();
		},
	};
};
