import { sharedTrip } from "@bus-console/domain/sharing/shift";
import { useNavigation } from "@react-navigation/native";

import { confirm, showActions } from "@/components/sheet/prompts.component";
import { waitingWords } from "@/layouts/driver/sharing-card.component";
import { useLeaveCompany } from "@/scenes/shared/use-leave-company";
import { sharingState } from "@/services/sharing/sharing-state.service";
import { nowOf } from "@/services/sharing/shift.service";
import { signOut } from "@/store/session";
import { useAccount } from "@/store/use-account";

const onSignOutPress = async (): Promise<void> => {
	const { shift, waiting } = sharingState();
	const unsent = waitingWords(waiting);
	const message = [
		shift &&
			sharedTrip(shift, nowOf(shift)) &&
			"Your trip is running, and the office will stop seeing the bus.",
		unsent && `${unsent} will stay on this device until you sign in here again.`,
	]
		.filter(Boolean)
		.join(" ");
	if (!message || (await confirm({ title: "Sign out?", message, confirmLabel: "Sign out", tone: "danger" })))
		await signOut();
};

/** Opens what the office has in Settings. */
export const useDriverMenu = (): (() => void) => {
	const navigation = useNavigation();
	const { email, company } = useAccount();
	const leave = useLeaveCompany();
	return () =>
		showActions(email, [
			{ label: "Sign out", icon: "log-out-outline", onPress: onSignOutPress },
			{ label: `Leave ${company?.name}`, icon: "person-remove-outline", edits: true, onPress: leave },
			{
				label: "Request data deletion",
				icon: "trash-outline",
				tone: "danger",
				onPress: () => navigation.navigate("DataDeletion"),
			},
		]);
};
