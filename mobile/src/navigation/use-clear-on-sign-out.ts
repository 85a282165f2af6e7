import { useEffect } from "react";
import { Platform } from "react-native";

import { closePrompts } from "@/components/sheet/prompts.component";
import { useAppSelector } from "@/store/store";

/** The next person finds nothing of the last one's: no open question, and not their link. */
export const useClearOnSignOut = (): void => {
	const endedSignIns = useAppSelector((state) => state.session.endedSignIns);
	useEffect(() => {
		if (endedSignIns === 0) return;
		closePrompts();
		if (Platform.OS === "web") window.history.replaceState(null, "", "/");
	}, [endedSignIns]);
};
