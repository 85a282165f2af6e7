import type { ReactElement } from "react";

import { optionsOf } from "@/components/form/choice-field.component";
import { Screen } from "@/components/screen.component";
import { TabStrip } from "@/components/tab-strip.component";
import type { SceneProps } from "@/scenes/shared/screens";

import { BenchmarkTab } from "./benchmark-tab.component";
import { BestRoutesTab } from "./best-routes-tab.component";
import { TrendsTab } from "./trends-tab.component";

const TABS = optionsOf({ trends: "Trends", benchmark: "Benchmark", "best-routes": "Best routes" });

export const InsightsScene = ({ navigation, route }: SceneProps<"Insights">): ReactElement => {
	const tab = TABS.find(({ value }) => value === route.params?.tab)?.value ?? "trends";
	const tabs = (
		<TabStrip
			label="Insight"
			options={TABS}
			value={tab}
			onChange={(next) => navigation.setParams({ tab: next })}
		/>
	);
	return (
		<Screen title="Insights" body={tab === "trends" ? "scroll" : "fill"}>
			{tab === "trends" && (
				<>
					{tabs}
					<TrendsTab />
				</>
			)}
			{tab === "benchmark" && <BenchmarkTab tabs={tabs} />}
			{tab === "best-routes" && <BestRoutesTab tabs={tabs} />}
		</Screen>
	);
};
