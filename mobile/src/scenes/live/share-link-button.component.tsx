import type { Trip } from "@bus-console/domain/contract/trips";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";

import { ShareLinkSheet } from "./share-link-sheet.component";

export const ShareLinkButton = ({ trip }: { trip: Trip }): ReactElement | null => {
	const [isSharing, setIsSharing] = useState(false);
	if (!isOpen(trip.state)) return null;
	return (
		<>
			<Button
				label="Share with a passenger"
				icon="share-outline"
				appearance="outline"
				size="small"
				edits
				onPress={() => setIsSharing(true)}
			/>
			{isSharing && <ShareLinkSheet trip={trip} onClose={() => setIsSharing(false)} />}
		</>
	);
};
