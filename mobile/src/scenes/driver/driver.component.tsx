import { routeLabel } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { CompanyNotices } from "@/scenes/shared/company-notices.component";
import { signOut } from "@/store/session";
import { usePagedQuery } from "@/store/use-query";

export const DriverScene = (): ReactElement => (
	<Screen
		title="Your trips"
		body="fill"
		actions={[{ label: "Sign out", icon: "log-out-outline", onPress: signOut }]}
	>
		<PagedList
			query={usePagedQuery(tripEndpoints.list, {})}
			header={<CompanyNotices />}
			renderItem={(trip) => <Card title={routeLabel(trip)} />}
			empty={{ icon: "bus-outline", title: "No trips today" }}
		/>
	</Screen>
);
