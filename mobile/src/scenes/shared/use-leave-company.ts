import { memberEndpoints } from "@bus-console/domain/contract/members";

import { attempt } from "@/components/flash.component";
import { forgetCachedData } from "@/store/session";
import { useAccount } from "@/store/use-account";
import { write } from "@/store/writes";

import { confirmLeaving } from "./confirm-leaving";

/** Asks, then leaves. */
export const useLeaveCompany = (): (() => Promise<void>) => {
	const { company } = useAccount();
	return async () => {
		const question = {
			title: `Leave ${company?.name}?`,
			message: "You will need a new invitation to come back.",
			confirmLabel: "Leave",
		};
		if (await confirmLeaving(question))
			await attempt(() => write(memberEndpoints.leave, {}).then(forgetCachedData));
	};
};
