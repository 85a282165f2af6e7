import { formatInstant } from "@bus-console/domain/calendar";
import { useEffect } from "react";

import { tell } from "@/components/sheet/prompts.component";
import { forgetSentWrite, readSentWrites } from "@/services/sent-writes.service";
import { tokenStorage } from "@/services/token-storage.service";
import { useAccount } from "@/store/use-account";
import { awaitOutcome } from "@/store/writes";

const tellOutcomes = async (userId: string): Promise<void> => {
	for (const { key, summary, at } of await readSentWrites(userId)) {
		const { isDone, withheld } = await awaitOutcome(key, await tokenStorage.read());
		const sent = `“${summary.split(";")[0]}”, sent on ${formatInstant(at)}, had no answer when you left.`;
		const next = withheld
			? "Its key cannot be shown again, so revoke it and make another."
			: "It went through, so do not enter it again.";
		await (isDone
			? tell("Your last entry was saved", `${sent} ${next}`)
			: tell("Your last entry was not saved", `${sent} Enter it again if you still want it.`));
		await forgetSentWrite(key);
	}
};

/** Says what became of a new record whose answer had not come when the app was closed, reloaded or signed out of. */
export const useEarlierWrites = (): void => {
	const { userId } = useAccount();
	// What cannot be learned now is asked at the next launch.
	useEffect(() => void tellOutcomes(userId).catch(() => {}), [userId]);
};
