import { channelKeyEndpoints, keyInput } from "@bus-console/domain/contract/keys";
import { type ReactElement, useState } from "react";

import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { Text } from "@/components/text.component";
import { KeyCard } from "@/scenes/shared/key-card.component";
import { NewKeySheet } from "@/scenes/shared/new-key-sheet.component";
import { useMutation } from "@/store/use-mutation";
import { usePagedQuery } from "@/store/use-paged-query";

const POWER = "sell your seats";
const PURPOSE =
	"A key lets one marketplace read your trips and offers, sell your seats and send you reviews. To replace a key, make one with the same name: it takes over that marketplace's bookings.";

export const ChannelKeysScene = (): ReactElement => {
	const [isAdding, setIsAdding] = useState(false);
	const keys = usePagedQuery(channelKeyEndpoints.list, {});
	const create = useMutation(channelKeyEndpoints.create);
	const revoke = useMutation(channelKeyEndpoints.revoke);
	const add = { label: "New key", icon: "add", edits: true, onPress: () => setIsAdding(true) } as const;

	return (
		<Screen title="Marketplace keys" body="fill" actions={[add]}>
			<PagedList
				query={keys}
				header={Boolean(keys.data?.length) && <Text tone="hint">{PURPOSE}</Text>}
				renderItem={(key) => (
					<KeyCard apiKey={key} power={POWER} ifRevoked="The bookings made with it stay." revoke={revoke} />
				)}
				empty={{
					icon: "key-outline",
					title: "No marketplace is connected",
					message: PURPOSE,
					action: { ...add, label: "Make your first key" },
				}}
			/>
			{isAdding && (
				<NewKeySheet
					schema={keyInput}
					label="Marketplace"
					hint="A name that tells you who holds this key."
					power={POWER}
					create={create}
					revoke={revoke}
					onClose={() => setIsAdding(false)}
				/>
			)}
		</Screen>
	);
};
