import { formatDuration } from "@bus-console/domain/calendar";
import { type RouteChanges, type RouteDetail, routeEndpoints } from "@bus-console/domain/contract/routes";
import type { LearnedRoadView } from "@bus-console/domain/contract/tracking";
import { formatRoadLearning } from "@bus-console/domain/live/wording";
import { formatCount } from "@bus-console/domain/money";
import { describeImpact } from "@bus-console/domain/routes/impact";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt, flash } from "@/components/flash.component";
import { ListRow } from "@/components/list-row.component";
import { confirm } from "@/components/sheet/prompts.component";
import {
	type HaltingPlace,
	HaltingPlaceSheet,
	haltingWords,
} from "@/layouts/live/halting-place-sheet.component";
import { callApi } from "@/services/api-client.service";
import { useCan } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";

/** A smaller difference in length is within the error of a trail. */
const NOTABLE_SHARE = 0.02;

/** What a route's finished trips have shown: its road, where they halt for its stops, and their usual breaks. */
export const LearnedRoadCard = ({
	route,
	learned,
}: {
	route: RouteDetail;
	learned: LearnedRoadView;
}): ReactElement | null => {
	const { id, updatedAt } = route;
	const canEdit = useCan(routeEndpoints.update);
	const update = useMutation(routeEndpoints.update);
	const [shown, setShown] = useState<HaltingPlace>();
	const shownStop = route.stops.find((stop) => stop.id === shown?.stopId);

	const change = (changes: RouteChanges, doneMessage: string): Promise<boolean> =>
		attempt(async () => {
			const body = { ...changes, updatedAt };
			const impact = await callApi(routeEndpoints.preview, { id, body });
			const question = { title: "Change the scheduled trips?", confirmLabel: "Save changes" };
			if (impact.trips > 0 && !(await confirm({ ...question, message: describeImpact(impact).join("\n\n") })))
				return;
			await update({ id, body });
			setShown(undefined);
			flash(doneMessage);
		});
	const move = ({ stopId, name, lat, lng }: HaltingPlace): Promise<boolean> => {
		const stops = route.stops.map((stop) =>
			stop.id === stopId ? { ...stop, lat, lng, approximate: false } : stop,
		);
		return change({ stops }, `${name} moved`);
	};

	const km = learned.distanceKm === null ? null : Math.round(learned.distanceKm);
	const isLearning = km === null && route.roadLine === null;
	if (km === null && !isLearning && learned.stops.length + learned.halts.length === 0) return null;
	const differs = km !== null && Math.abs(km - route.distanceKm) > Math.max(1, NOTABLE_SHARE * km);
	return (
		<Card title="From real trips">
			{isLearning && (
				<ListRow
					icon="school-outline"
					label={formatRoadLearning(learned.tripCount)}
					detail="Tracked trips that agree show the road, its length and where buses halt, and turn on the Off route alert."
				/>
			)}
			{km !== null && (
				<ListRow
					icon="git-branch-outline"
					label={`The usual road is ${formatCount(km)} km`}
					detail={differs ? `The route says ${formatCount(route.distanceKm)} km` : undefined}
					accessory={
						differs && canEdit ? (
							<Button
								label={`Use ${formatCount(km)} km`}
								appearance="ghost"
								size="small"
								edits
								onPress={() => change({ distanceKm: km }, "Distance saved")}
							/>
						) : null
					}
				/>
			)}
			{learned.stops.map((place) => (
				<ListRow
					key={place.stopId}
					icon="location-outline"
					label={place.name}
					detail={haltingWords(place)}
					onPress={() => setShown(place)}
				/>
			))}
			{learned.halts.map(({ place, minutes, lat, lng }) => (
				<ListRow
					key={`${lat} ${lng}`}
					icon="pause-outline"
					label={`Usual halt of ${formatDuration(minutes)}`}
					detail={place}
				/>
			))}
			{shown && shownStop && (
				<HaltingPlaceSheet
					stop={shownStop}
					place={shown}
					onMovePress={canEdit ? () => move(shown) : undefined}
					onClose={() => setShown(undefined)}
				/>
			)}
		</Card>
	);
};
