import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";

/** Keeps the Tab key out of a covered screen, and takes it to the one in front, back where it was if it returns. */
export const ScreenCover = ({ children }: { children: ReactNode }): ReactElement => {
	const isInFront = useIsFocused();
	const frame = useRef<HTMLDivElement>(null);
	const lastUsed = useRef<HTMLElement>(null);
	useEffect(() => {
		if (!isInFront || frame.current?.contains(document.activeElement)) return;
		(lastUsed.current?.isConnected ? lastUsed.current : frame.current)?.focus({ preventScroll: true });
	}, [isInFront]);
	return (
		<div
			ref={frame}
			tabIndex={-1}
			data-screen
			onFocus={({ target }) => void (lastUsed.current = target)}
			style={{
				display: "flex",
				flexDirection: "column",
				flex: 1,
				minHeight: 0,
				outline: "none",
				visibility: isInFront ? undefined : "hidden",
			}}
		>
			{children}
		</div>
	);
};
