import { memberEndpoints } from "@bus-console/domain/contract/members";

import { attempt } from "@/components/flash.component";
import { t } from "@/services/language.service";
import { forgetCachedData } from "@/store/session";
import { useAccount } from "@/store/use-account";
import { write } from "@/store/writes";

import { confirmLeaving } from "./confirm-leaving";

/** Asks, then leaves. */
export const useLeaveCompany = (): (() => Promise<void>) => {
	const { company } = useAccount();
	return async () => {
		const question = {
			title: t("account.leaveTitle", { company: company?.name }),
			message: t("account.leaveMessage"),
			confirmLabel: t("account.leave"),
		};
		if (await confirmLeaving(question))
			await attempt(() => write(memberEndpoints.leave, {}).then(forgetCachedData));
	};
};
