import { useEffect, useState } from "react";

import { TIMEOUT_MS } from "@/services/api-client.service";

/** Gives a function that waits for a later render at which `holds` is true. It answers false if none comes in time. */
export const useRenderWait = (): ((holds?: () => boolean) => Promise<boolean>) => {
	const [onRender, setOnRender] = useState<() => void>();
	useEffect(() => onRender?.());
	return (holds = () => true) =>
		new Promise((resolve) => {
			const timer = setTimeout(() => resolve(false), TIMEOUT_MS);
			setOnRender(() => () => {
				if (!holds()) return;
				clearTimeout(timer);
				setOnRender(undefined);
				resolve(true);
			});
		});
};
