import { type ReactNode, useDeferredValue } from "react";

interface WhileFetchingProps {
	fallback: ReactNode;
	/** The children's code is here already, so they are shown at once. */
	isFetched?: boolean;
	children: ReactNode;
}

/** For children whose code is fetched. In place of Suspense, whose fallback React shows for 300 ms however soon it arrives. */
export const WhileFetching = ({ fallback, isFetched = false, children }: WhileFetchingProps): ReactNode =>
	useDeferredValue(true, isFetched) ? children : fallback;
