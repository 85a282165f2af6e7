import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { ListRow } from "@/components/list-row.component";
import { Screen } from "@/components/screen.component";
import { MODULES, openModule, TAB_NAMES } from "@/scenes/shared/modules";
import type { SceneProps } from "@/scenes/shared/screens";
import { useAccount } from "@/store/use-account";

export const MoreScene = ({ navigation }: SceneProps<"More">): ReactElement => {
	const { member } = useAccount();
	const modules = MODULES.filter(
		({ name, roles }) => !TAB_NAMES.includes(name) && member && roles.includes(member.role),
	);
	return (
		<Screen title="More">
			<Card>
				{modules.map(({ name, icon }) => (
					<ListRow
						key={name}
						icon={icon}
						label={name}
						onPress={() => navigation.dispatch(openModule(name))}
					/>
				))}
			</Card>
		</Screen>
	);
};
