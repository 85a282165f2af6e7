import { addDays, type Day, dayOf } from "@bus-console/domain/calendar";
import { MAX_RESULT_DAYS, offerAdviceEndpoints, resultDays } from "@bus-console/domain/contract/offer-advice";
import { type Offer, offerEndpoints } from "@bus-console/domain/contract/offers";
import { type ReactElement, useState } from "react";

import { Card } from "@/components/card.component";
import { DateBox } from "@/components/form/date-field.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { Columns } from "@/components/stack.component";
import { Loaded } from "@/components/states.component";
import { OfferResultCards } from "@/layouts/offers/offer-results.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useQuery } from "@/store/use-query";

/** Its season so far, or as much of it as can be asked for. */
const seasonSoFar = ({ validFrom, validTo }: Offer): { from: Day | null; to: Day | null } => {
	const today = dayOf(Date.now());
	const to = validFrom <= today && today < validTo ? today : validTo;
	const earliest = addDays(to, 1 - MAX_RESULT_DAYS);
	return { from: validFrom > earliest ? validFrom : earliest, to };
};

const Results = ({ offer }: { offer: Offer }): ReactElement => {
	const [days, setDays] = useState(() => seasonSoFar(offer));
	const { data: query, error } = resultDays.safeParse(days);
	const results = useQuery(offerAdviceEndpoints.results, query ? { id: offer.id, query } : null, {
		pollMs: 0,
	});
	const box = (end: "from" | "to", label: string): ReactElement => (
		<DateBox
			label={label}
			value={days[end]}
			error={error?.issues.find(({ path }) => path[0] === end)?.message}
			onChange={(day) => setDays({ ...days, [end]: day })}
		/>
	);
	return (
		<Screen title="Results">
			<Card title={offer.name}>
				<Columns minWidth={150}>
					{box("from", "First day of travel")}
					{box("to", "Last day of travel")}
				</Columns>
			</Card>
			{query && <Loaded query={results}>{(data) => <OfferResultCards results={data} />}</Loaded>}
		</Screen>
	);
};

export const OfferResultsScene = ({ route }: SceneProps<"OfferResults">): ReactElement => (
	<LoadedScreen title="Results" query={useQuery(offerEndpoints.read, { id: route.params.id })}>
		{(offer) => <Results key={offer.id} offer={offer} />}
	</LoadedScreen>
);
