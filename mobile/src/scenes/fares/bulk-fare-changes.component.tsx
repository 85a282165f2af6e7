import { dayOf } from "@bus-console/domain/calendar";
import { bulkChangeEndpoints } from "@bus-console/domain/contract/fares";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { BulkChangeRow } from "@/layouts/fares/modifier-row.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useCan } from "@/store/use-account";
import { usePagedQuery } from "@/store/use-paged-query";

import { useBulkUndo } from "./use-bulk-undo";
import { useFareReview } from "./use-fare-review";

export const BulkFareChangesScene = ({ navigation }: SceneProps<"BulkFareChanges">): ReactElement => {
	const changes = usePagedQuery(bulkChangeEndpoints.list, {});
	const review = useFareReview();
	const onUndoPress = useBulkUndo(review);
	const today = dayOf(Date.now());
	const add =
		useCan(bulkChangeEndpoints.create) &&
		({
			label: "Add bulk change",
			icon: "add",
			edits: true,
			onPress: () => navigation.navigate("BulkFareChange"),
		} as const);

	return (
		<Screen
			title="Bulk changes"
			body="fill"
			actions={[
				{ label: "History", icon: "time-outline", onPress: () => navigation.navigate("FareHistory") },
				add,
			]}
		>
			<PagedList
				query={changes}
				renderItem={(change) => (
					<Card>
						<BulkChangeRow change={change} onUndoPress={change.to >= today ? onUndoPress : undefined} />
					</Card>
				)}
				empty={{
					icon: "layers-outline",
					title: "No bulk changes",
					message: "A bulk change moves the fares of many routes at once, and can be undone.",
					action: add && { ...add, label: "Change fares in bulk" },
				}}
			/>
			{review.sheet}
		</Screen>
	);
};
