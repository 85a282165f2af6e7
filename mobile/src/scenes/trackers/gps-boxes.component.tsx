import { keyInput, MAX_KEYS, trackerKeyEndpoints } from "@bus-console/domain/contract/keys";
import { trackerEndpoints } from "@bus-console/domain/contract/trackers";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { ListRow } from "@/components/list-row.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { Loaded } from "@/components/states.component";
import { Text } from "@/components/text.component";
import { heardWords } from "@/layouts/buses/heard-words";
import { KeyCard } from "@/scenes/shared/key-card.component";
import { NewKeySheet } from "@/scenes/shared/new-key-sheet.component";
import { serverAddress } from "@/services/server-address.service";
import { useMutation } from "@/store/use-mutation";
import { usePagedQuery } from "@/store/use-paged-query";
import { useQuery } from "@/store/use-query";

import { AssignBoxSheet } from "./assign-box-sheet.component";

const POWER = "send positions for your buses";

export const GpsBoxesScene = (): ReactElement => {
	const [isAdding, setIsAdding] = useState(false);
	const [assigned, setAssigned] = useState<string>();
	const keys = useQuery(trackerKeyEndpoints.list, { query: { limit: MAX_KEYS } });
	const unknown = usePagedQuery(trackerEndpoints.unknown, {});
	const create = useMutation(trackerKeyEndpoints.create);
	const revoke = useMutation(trackerKeyEndpoints.revoke);

	const header = (
		<>
			<Card title="Track a bus with no phone">
				<Text>
					Make a key, and give it to whoever runs your Traccar server, with this address. Then put each box on
					its bus. Its trips start and end by themselves.
				</Text>
				<Text selectable variant="label">{`${serverAddress()}/api${trackerEndpoints.traccar.path}`}</Text>
				<Button label="New key" icon="add" appearance="outline" edits onPress={() => setIsAdding(true)} />
			</Card>
			<Loaded query={keys}>
				{({ items }) =>
					items.map((key) => (
						<KeyCard
							key={key.id}
							apiKey={key}
							power={POWER}
							ifRevoked="Boxes that use it are no longer heard."
							revoke={revoke}
						/>
					))
				}
			</Loaded>
			{Boolean(unknown.data?.length) && (
				<Text accessibilityRole="header" variant="title">
					Heard, but on no bus
				</Text>
			)}
		</>
	);
	return (
		<Screen title="GPS boxes" body="fill">
			<PagedList
				query={unknown}
				header={header}
				renderItem={({ id, heardAt }) => (
					<Card>
						<ListRow
							icon="hardware-chip-outline"
							label={id}
							detail={heardWords(heardAt)}
							accessory={
								<Button
									label="Assign"
									accessibilityLabel={`Assign ${id}`}
									appearance="ghost"
									size="small"
									edits
									onPress={() => setAssigned(id)}
								/>
							}
						/>
					</Card>
				)}
				empty={{
					icon: "hardware-chip-outline",
					title: "No box is waiting for a bus",
					message: "A box appears here once it is heard. You can also type its id on its bus's page.",
				}}
			/>
			{isAdding && (
				<NewKeySheet
					schema={keyInput}
					label="Name"
					hint="Who will hold this key, such as Our Traccar."
					power={POWER}
					create={create}
					revoke={revoke}
					onClose={() => setIsAdding(false)}
				/>
			)}
			{assigned && <AssignBoxSheet trackerId={assigned} onClose={() => setAssigned(undefined)} />}
		</Screen>
	);
};
