import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";

import { confirm } from "@/components/sheet/prompts.component";

export const confirmDiscard = (): Promise<boolean> =>
	confirm({
		title: "Discard your changes?",
		message: "What you entered has not been saved.",
		confirmLabel: "Discard",
		cancelLabel: "Keep editing",
		tone: "danger",
	});

export const confirmLeavingUnanswered = (): Promise<boolean> =>
	confirm({
		title: "Leave before the answer?",
		message: "It is not known yet whether this was saved. The app will tell you when it finds out.",
		confirmLabel: "Leave",
		cancelLabel: "Wait",
	});

/** Asks before the screen, or the browser tab, is left with unsaved changes. */
export const useLeaveGuard = (hasChanges: boolean, confirmLeaving = confirmDiscard): void => {
	const navigation = useNavigation();
	usePreventRemove(
		hasChanges,
		({ data }) => void confirmLeaving().then((isSure) => isSure && navigation.dispatch(data.action)),
	);

	useEffect(() => {
		if (!hasChanges || Platform.OS !== "web") return undefined;
		const ask = (event: Event): void => event.preventDefault();
		window.addEventListener("beforeunload", ask);
		return () => window.removeEventListener("beforeunload", ask);
	}, [hasChanges]);
};
