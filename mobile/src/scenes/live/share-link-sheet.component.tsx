import { trackingEndpoints } from "@bus-console/domain/contract/tracking";
import { trackingLinkEndpoints } from "@bus-console/domain/contract/tracking-links";
import type { Trip } from "@bus-console/domain/contract/trips";
import { linkMessage } from "@bus-console/domain/links/wording";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { SelectBox } from "@/components/form/select-field.component";
import { shareText } from "@/components/share-text";
import { confirm } from "@/components/sheet/prompts.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Loading } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { LocalLinkNotice } from "@/layouts/live/local-link-notice.component";
import { useAccount } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

import { LIVE_POLL_MS } from "./use-trip-tracking";

export const ShareLinkSheet = ({ trip, onClose }: { trip: Trip; onClose(): void }): ReactElement => {
	const { id } = trip;
	const { company } = useAccount();
	const progress = useQuery(trackingEndpoints.progress, { id }, { pollMs: LIVE_POLL_MS }).data;
	const share = useMutation(trackingLinkEndpoints.share);
	const withdraw = useMutation(trackingLinkEndpoints.withdraw);
	const [stopId, setStopId] = useState("");
	const [urls, setUrls] = useState<Record<string, string>>({});

	const onFailure = useEffectEvent(onClose);
	useEffect(() => {
		void attempt(async () => {
			const { url } = await share({ id, body: { stopId: stopId || null } });
			setUrls((known) => ({ ...known, [stopId]: url }));
		}).then((isDone) => isDone || onFailure());
	}, [id, stopId, share]);

	const onWithdrawPress = async (): Promise<void> => {
		const isSure = await confirm({
			title: "Withdraw this trip's shared links?",
			message:
				"Every link shared for this trip or one of its stops will stop working. The links on tickets keep working, and you can share a new one.",
			confirmLabel: "Withdraw links",
			cancelLabel: "Keep them",
			tone: "danger",
		});
		if (isSure && (await attempt(() => withdraw({ id }), "Links withdrawn"))) onClose();
	};

	const url = urls[stopId];
	const message = url && progress && linkMessage(trip, progress, stopId, url);
	const stops = progress?.stops.map((stop) => ({ value: stop.stopId, label: stop.name })) ?? [];
	return (
		<Sheet
			title="Share where the bus is"
			onClose={onClose}
			footer={
				<Button
					label="Share message"
					icon="share-outline"
					disabled={!message}
					onPress={() => attempt(() => shareText(message ?? ""))}
				/>
			}
		>
			<SelectBox
				label="For"
				value={stopId}
				onChange={setStopId}
				options={[{ value: "", label: "The whole trip" }, ...stops]}
			/>
			<Card>{message ? <Text selectable>{message}</Text> : <Loading />}</Card>
			{url && <LocalLinkNotice url={url} />}
			<Text variant="caption" tone="hint">
				Anyone with the link sees the bus, from an hour before it leaves until the ride is over.
				{!company?.phone && " An admin can add a phone number for passengers in Company details."}
			</Text>
			<Button
				label="Withdraw shared links"
				appearance="ghost"
				tone="danger"
				size="small"
				edits
				onPress={onWithdrawPress}
			/>
		</Sheet>
	);
};
