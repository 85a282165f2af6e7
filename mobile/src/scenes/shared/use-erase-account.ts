import { deletionEndpoints } from "@bus-console/domain/contract/deletion";

import { attempt } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import { callApi } from "@/services/api-client.service";
import { signOut } from "@/store/session";
import { useAccount } from "@/store/use-account";

/** Asks, then erases. */
export const useEraseAccount = (): (() => Promise<void>) => {
	const { email } = useAccount();
	return async () => {
		const question = {
			title: `Erase ${email}?`,
			message: "This cannot be undone.",
			confirmLabel: "Erase",
			tone: "danger",
		} as const;
		if (await confirm(question))
			await attempt(() => callApi(deletionEndpoints.eraseAccount).then(signOut), "Your account is erased");
	};
};
