import { deletionEndpoints } from "@bus-console/domain/contract/deletion";

import { attempt } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import { callApi } from "@/services/api-client.service";
import { signOut } from "@/store/session";
import { useAccount } from "@/store/use-account";

import { confirmLeaving } from "./confirm-leaving";

/** Asks, then erases. */
export const useEraseAccount = (): (() => Promise<void>) => {
	const { email, member } = useAccount();
	return async () => {
		const question = {
			title: `Erase ${email}?`,
			message: "This cannot be undone.",
			confirmLabel: "Erase",
			tone: "danger",
		} as const;
		if (await (member ? confirmLeaving : confirm)(question))
			await attempt(() => callApi(deletionEndpoints.eraseAccount).then(signOut), "Your account is erased");
	};
};
