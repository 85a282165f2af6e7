import { memberEndpoints } from "@bus-console/domain/contract/members";

import { attempt } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import { callApi } from "@/services/api-client.service";
import { forgetCachedData } from "@/store/session";
import { useAccount } from "@/store/use-account";

/** Asks, then leaves. */
export const useLeaveCompany = (): (() => Promise<void>) => {
	const { company } = useAccount();
	return async () => {
		const question = {
			title: `Leave ${company?.name}?`,
			message: "You will need a new invitation to come back.",
			confirmLabel: "Leave",
			tone: "danger",
		} as const;
		if (await confirm(question)) await attempt(() => callApi(memberEndpoints.leave).then(forgetCachedData));
	};
};
