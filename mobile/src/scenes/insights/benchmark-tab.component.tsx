import { insightEndpoints } from "@bus-console/domain/contract/insights";
import { BENCHMARK_DAYS, MIN_MARKET_DAYS, MIN_MARKET_OPERATORS } from "@bus-console/domain/insights/market";
import type { ReactElement, ReactNode } from "react";

import { PagedList } from "@/components/paged-list.component";
import { Text } from "@/components/text.component";
import { BenchmarkCard } from "@/layouts/insights/benchmark-card.component";
import { SELDOM } from "@/store/use-kept-current";
import { usePagedQuery } from "@/store/use-paged-query";

export const BenchmarkTab = ({ tabs }: { tabs: ReactNode }): ReactElement => (
	<PagedList
		query={usePagedQuery(insightEndpoints.benchmark, { query: { limit: 20 } }, SELDOM)}
		header={
			<>
				{tabs}
				<Text variant="caption" tone="hint">
					{`Completed trips of the last ${BENCHMARK_DAYS} days, and the change from the ${BENCHMARK_DAYS} before. The market is the median of ${MIN_MARKET_OPERATORS} or more operators that have each completed trips there on ${MIN_MARKET_DAYS} different days. It is updated each night, and rounded to 10 points and ₹100 (₹50 below ₹500).`}
				</Text>
			</>
		}
		renderItem={(benchmark) => <BenchmarkCard benchmark={benchmark} />}
		empty={{
			icon: "git-branch-outline",
			title: "No routes to compare",
			message: "Add a route, and it is compared with other operators between the same cities.",
		}}
	/>
);
