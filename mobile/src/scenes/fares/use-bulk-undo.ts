import type { BulkChange } from "@bus-console/domain/contract/fare-schemas";
import { bulkChangeEndpoints } from "@bus-console/domain/contract/fares";

import { attempt, flash } from "@/components/flash.component";
import { useCan } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";

import type { FareReview } from "./use-fare-review";

/** Undefined for someone who may not undo. */
export const useBulkUndo = (review: FareReview): ((change: BulkChange) => Promise<unknown>) | undefined => {
	const undo = useMutation(bulkChangeEndpoints.undo);
	if (!useCan(bulkChangeEndpoints.undo)) return undefined;
	return ({ id, name }) =>
		attempt(async () => {
			const question = { title: `Undo “${name}”?`, confirmLabel: "Undo the change" };
			if (!(await review.ask(bulkChangeEndpoints.previewUndo, { id }, question))) return;
			await undo({ id });
			flash("Bulk change undone");
		});
};
