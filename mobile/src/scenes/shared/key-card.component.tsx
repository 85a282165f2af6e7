import { formatInstant } from "@bus-console/domain/calendar";
import type { ApiKey } from "@bus-console/domain/contract/keys";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { ListRow } from "@/components/list-row.component";
import { Notice } from "@/components/notice.component";
import { confirm } from "@/components/sheet/prompts.component";

interface KeyCardProps {
	apiKey: ApiKey;
	/** What the key lets its holder do, as in "sell your seats". */
	power: string;
	/** What follows from revoking it, as a sentence. */
	ifRevoked: string;
	revoke(request: { id: string }): Promise<unknown>;
}

const describeKey = ({ endsWith, createdAt, madeBy, lastUsedAt }: ApiKey): string => {
	const made = `Made ${formatInstant(createdAt, "d MMM yyyy")}${madeBy ? ` by ${madeBy}` : ""}`;
	// A key with no maker is older than the record of uses too.
	const unused = madeBy ? "Never used" : "No use recorded";
	return `Ends in ${endsWith}\n${made}\n${lastUsedAt ? `Last used ${formatInstant(lastUsedAt, "d MMM yyyy, HH:mm")}` : unused}`;
};

export const KeyCard = ({ apiKey, power, ifRevoked, revoke }: KeyCardProps): ReactElement => {
	const { id, name } = apiKey;
	const onRevokePress = async (): Promise<void> => {
		const question = {
			title: `Revoke the key for ${name}?`,
			message: `It stops working at once. ${ifRevoked}`,
			confirmLabel: "Revoke key",
			tone: "danger",
		} as const;
		if (await confirm(question)) await attempt(() => revoke({ id }), "Key revoked");
	};
	return (
		<Card>
			<ListRow
				icon="key-outline"
				label={name}
				detail={describeKey(apiKey)}
				accessory={
					<Button
						label="Revoke"
						accessibilityLabel={`Revoke ${name}`}
						appearance="ghost"
						size="small"
						tone="danger"
						edits
						onPress={onRevokePress}
					/>
				}
			/>
			{apiKey.makerHasLeft && (
				<Notice tone="warning" message={`Its maker has left the company, and it can still ${power}.`} />
			)}
		</Card>
	);
};
