import { type RefObject, useEffect, useRef } from "react";

/** For work that can outlive its screen. */
export const useIsMounted = (): RefObject<boolean> => {
	const isMounted = useRef(false);
	useEffect(() => {
		isMounted.current = true;
		return () => void (isMounted.current = false);
	}, []);
	return isMounted;
};
