import { formatInstant } from "@bus-console/domain/calendar";
import {
	type ChannelKey,
	channelKeyEndpoints,
	channelKeyInput,
} from "@bus-console/domain/contract/channel-keys";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { ListRow } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { confirm } from "@/components/sheet/prompts.component";
import { Text } from "@/components/text.component";
import { NewKeySheet } from "@/scenes/shared/new-key-sheet.component";
import { useMutation } from "@/store/use-mutation";
import { usePagedQuery } from "@/store/use-paged-query";

const PURPOSE =
	"A key lets one marketplace read your trips and offers, sell your seats and send you reviews. To replace a key, make one with the same name: it takes over that marketplace's bookings.";

const describeKey = ({ endsWith, createdAt, madeBy, lastUsedAt }: ChannelKey): string => {
	const made = `Made ${formatInstant(createdAt, "d MMM yyyy")}${madeBy ? ` by ${madeBy}` : ""}`;
	// A key with no maker is older than the record of uses too.
	const unused = madeBy ? "Never used" : "No use recorded";
	return `Ends in ${endsWith}\n${made}\n${lastUsedAt ? `Last used ${formatInstant(lastUsedAt, "d MMM yyyy, HH:mm")}` : unused}`;
};

export const ChannelKeysScene = (): ReactElement => {
	const [isAdding, setIsAdding] = useState(false);
	const keys = usePagedQuery(channelKeyEndpoints.list, {});
	const create = useMutation(channelKeyEndpoints.create);
	const revoke = useMutation(channelKeyEndpoints.revoke);
	const add = { label: "New key", icon: "add", edits: true, onPress: () => setIsAdding(true) } as const;

	const onRevokePress = async ({ id, name }: ChannelKey): Promise<void> => {
		const question = {
			title: `Revoke the key for ${name}?`,
			message: "It stops working at once. The bookings made with it stay.",
			confirmLabel: "Revoke key",
			tone: "danger",
		} as const;
		if (await confirm(question)) await attempt(() => revoke({ id }), "Key revoked");
	};

	return (
		<Screen title="Marketplace keys" body="fill" actions={[add]}>
			<PagedList
				query={keys}
				header={Boolean(keys.data?.length) && <Text tone="hint">{PURPOSE}</Text>}
				renderItem={(key) => (
					<Card>
						<ListRow
							icon="key-outline"
							label={key.name}
							detail={describeKey(key)}
							accessory={
								<Button
									label="Revoke"
									accessibilityLabel={`Revoke ${key.name}`}
									appearance="ghost"
									size="small"
									tone="danger"
									edits
									onPress={() => onRevokePress(key)}
								/>
							}
						/>
						{key.makerHasLeft && (
							<Notice
								tone="warning"
								message="Its maker has left the company, and it still sells your seats."
							/>
						)}
					</Card>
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
					schema={channelKeyInput}
					label="Marketplace"
					hint="A name that tells you who holds this key."
					power="sell your seats"
					create={create}
					revoke={revoke}
					onClose={() => setIsAdding(false)}
				/>
			)}
		</Screen>
	);
};
