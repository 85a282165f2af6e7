import { formatDuration } from "@bus-console/domain/calendar";
import { type Route, routeLabel } from "@bus-console/domain/contract/routes";
import { formatRupees } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Icon } from "@/components/icon.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";

export const RouteTags = ({ route }: { route: Route }): ReactElement => (
	<Row wrap gap={6}>
		<Tag label={formatRupees(route.fare)} tone="primary" />
		<Tag label={countOf(route.stops.length, "stop")} />
		<Tag label={`${route.distanceKm} km`} />
		<Tag label={formatDuration(route.durationMin)} />
	</Row>
);

export const RouteCard = ({ route, onPress }: { route: Route; onPress(): void }): ReactElement => (
	<Card onPress={onPress}>
		<Row gap={12}>
			<Stack grow gap={4}>
				<Text variant="strong">{routeLabel(route)}</Text>
				<Text variant="caption" tone="hint" numberOfLines={1}>
					{`${route.stops[0]?.name} to ${route.stops.at(-1)?.name}`}
				</Text>
				<RouteTags route={route} />
			</Stack>
			<Icon name="chevron-forward" tone="hint" size={18} />
		</Row>
	</Card>
);
