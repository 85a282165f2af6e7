import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useEffect, useRef, useSyncExternalStore } from "react";

import type { ApiFailure } from "@/services/api-failure";
import type { Loadable } from "@/services/loadable";

import { useAppSelector } from "./store";

/** True outside any screen too. */
export const useIsInView = (): boolean => {
	const navigation = useContext(NavigationContext);
	const subscribe = useCallback(
		(onChange: () => void) => {
			const stops = [navigation?.addListener("focus", onChange), navigation?.addListener("blur", onChange)];
			return () => stops.forEach((stop) => stop?.());
		},
		[navigation],
	);
	return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
};

interface CachedRead {
	isFetching: boolean;
	isUninitialized: boolean;
	error?: unknown;
	refetch(): unknown;
}

/** Reads again on coming back into view, after any save and on reconnecting, so no screen has to say what it outdates. */
export const useKeptCurrent = (
	isInView: boolean,
	{ isFetching, isUninitialized, error, refetch }: CachedRead,
): Omit<Loadable<never>, "data"> => {
	const isIdle = !isFetching && !isUninitialized;
	const revision = useAppSelector((state) => state.session.revision);
	const shown = useRef<number | null>(revision);
	useEffect(() => {
		if (!isInView) shown.current = null;
		else if (isIdle && shown.current !== revision) {
			shown.current = revision;
			refetch();
		}
	}, [isInView, isIdle, revision, refetch]);
	return {
		failure: isFetching ? undefined : (error as ApiFailure | undefined),
		isFetching,
		refetch: () => void (isUninitialized || refetch()),
	};
};
