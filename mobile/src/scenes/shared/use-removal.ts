import type { Endpoint } from "@bus-console/domain/contract/endpoint";
import type { Removal, removalEndpoints } from "@bus-console/domain/contract/removals";
import { useNavigation } from "@react-navigation/native";

import { attempt, flash } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import { callApi } from "@/services/api-client.service";
import { asFailure } from "@/services/api-failure";
import { useMutation } from "@/store/use-mutation";

type Outcome = Removal["outcome"];

const VERBS: Record<Outcome, string> = { deleted: "Delete", archived: "Archive", ended: "End" };

interface Removing {
	/** "Bus" */
	noun: string;
	preview: (typeof removalEndpoints)[keyof typeof removalEndpoints];
	remove: Endpoint;
	/** What the question says if the record goes for good, and if history keeps it. */
	ifDeleted: string;
	ifKept: string;
	/** Leaves the record's screen. */
	onRemoved(): void;
}

/** Asks the server whether the record would be deleted or kept, asks the user about that, and then says what was done. */
export const useRemoval = ({
	noun,
	preview,
	remove,
	ifDeleted,
	ifKept,
	onRemoved,
}: Removing): ((id: string, name: string) => Promise<boolean>) => {
	const navigation = useNavigation();
	const send = useMutation(remove);
	return (id, name) =>
		attempt(async () => {
			const expected = (await callApi(preview, { id })).outcome;
			const verb = VERBS[expected];
			const message = expected === "deleted" ? ifDeleted : ifKept;
			if (!(await confirm({ title: `${verb} ${name}?`, message, confirmLabel: verb, tone: "danger" })))
				return;
			await send({ id });
			if (navigation.isFocused()) onRemoved();
			// It may have gained a history while the question was open.
			const outcome = await callApi(preview, { id }).then(
				(kept) => kept.outcome,
				(error: unknown) => (asFailure(error).status === 404 ? "deleted" : expected),
			);
			flash(`${noun} ${outcome}`);
		});
};
