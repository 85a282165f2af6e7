import { sharedTrip } from "@bus-console/domain/sharing/shift";
import { useNavigation } from "@react-navigation/native";

import { confirm, showActions } from "@/components/sheet/prompts.component";
import { waitingWords } from "@/layouts/driver/sharing-card.component";
import { askLanguage } from "@/scenes/shared/ask-language";
import { useLeaveCompany } from "@/scenes/shared/use-leave-company";
import { LANGUAGES, shownLanguage, t } from "@/services/language.service";
import { steerLocation } from "@/services/sharing/location-control.service";
import { sharingState } from "@/services/sharing/sharing-state.service";
import { nowOf } from "@/services/sharing/shift.service";
import { signOut } from "@/store/session";
import { useAccount } from "@/store/use-account";

const onSignOutPress = async (needsJoinCode: boolean): Promise<void> => {
	const { shift, waiting } = sharingState();
	const unsent = waitingWords(waiting);
	const message = [
		shift && sharedTrip(shift, nowOf(shift)) && t("account.signOutRunning"),
		unsent && t("account.signOutUnsent", { waiting: unsent }),
		needsJoinCode && t("account.signOutNeedsCode"),
	]
		.filter(Boolean)
		.join(" ");
	if (
		!message ||
		(await confirm({
			title: t("account.signOutTitle"),
			message,
			confirmLabel: t("account.signOut"),
			tone: "danger",
		}))
	)
		await signOut();
};

/** Opens what the office has in Settings. */
export const useDriverMenu = (): (() => void) => {
	const navigation = useNavigation();
	const { email, member, company } = useAccount();
	const leave = useLeaveCompany();
	return () =>
		showActions(email || (member?.name ?? ""), [
			{
				label: t("common.language"),
				detail: LANGUAGES[shownLanguage()].name,
				icon: "language-outline",
				// Android's notification takes its words when the service starts.
				onPress: () => askLanguage(() => steerLocation({ isRestart: true })),
			},
			{ label: t("account.signOut"), icon: "log-out-outline", onPress: () => onSignOutPress(email === "") },
			{
				label: t("account.leaveCompany", { company: company?.name }),
				icon: "person-remove-outline",
				edits: true,
				onPress: leave,
			},
			{
				label: t("account.requestDeletion"),
				icon: "trash-outline",
				tone: "danger",
				onPress: () => navigation.navigate("DataDeletion"),
			},
		]);
};
