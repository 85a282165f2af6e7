import { deletionEndpoints } from "@bus-console/domain/contract/deletion";

import { attempt } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import { asFailure } from "@/services/api-failure";
import { t } from "@/services/language.service";
import { signOut } from "@/store/session";
import { useAccount } from "@/store/use-account";
import { write } from "@/store/writes";

import { confirmLeaving } from "./confirm-leaving";

const erase = async (): Promise<void> => {
	await write(deletionEndpoints.eraseAccount, {}).catch((error: unknown) => {
		const { code, status } = asFailure(error);
		// After a lost reply, the sign of success is that the sign-in has gone with the account.
		if (code !== "outcome_unknown" || status !== 401) throw error;
	});
	await signOut();
};

/** Asks, then erases. */
export const useEraseAccount = (): (() => Promise<void>) => {
	const { email, member } = useAccount();
	return async () => {
		const question = {
			title: t("account.eraseTitle", { name: email || member?.name }),
			message: t("account.eraseMessage"),
			confirmLabel: t("account.erase"),
			tone: "danger",
		} as const;
		if (await (member ? confirmLeaving : confirm)(question)) await attempt(erase, t("account.erased"));
	};
};
