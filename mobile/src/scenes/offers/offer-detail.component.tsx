import {
	type OfferDetail,
	offerEndpoints,
	type OfferPause,
	type OfferSwitch,
	type OfferTrip,
} from "@bus-console/domain/contract/offers";
import { tripLabel } from "@bus-console/domain/contract/trips";
import { COMMON_SEATS } from "@bus-console/domain/offers/describe";
import { switchesItself } from "@bus-console/domain/offers/terms";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import type { Action } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { attempt } from "@/components/flash.component";
import { FilterChips, optionsOf } from "@/components/form/choice-field.component";
import { PagedList } from "@/components/paged-list.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { confirm, showActions } from "@/components/sheet/prompts.component";

import { OfferOverview } from "@/layouts/offers/offer-overview.component";
import { HistoryCard, OfferTripRow } from "@/layouts/offers/offer-trip.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useCan } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";
import { usePagedQuery } from "@/store/use-paged-query";
import { useQuery } from "@/store/use-query";

import { confirmRunning } from "./confirm-running";
import { useStandingActions } from "./use-standing-actions";

const TABS = optionsOf({ trips: "Coming trips", history: "History" });
const KEPT_LIVE = { pollMs: 10_000 };

const useMainAction = (offer: OfferDetail): Action | undefined => {
	const { id, status, archived } = offer;
	const update = useMutation(offerEndpoints.update);
	const change = (
		label: string,
		icon: Action["icon"],
		body: Parameters<typeof update>[0]["body"],
		done: string,
	): Action => ({
		label,
		icon,
		edits: true,
		onPress: () => attempt(() => update({ id, body }), done),
	});
	if (!useCan(offerEndpoints.update)) return undefined;
	if (archived) return change("Restore", "arrow-undo-outline", { archived: false }, "Offer restored");
	if (status === "expired") return undefined;
	const run = change("Run this offer", "play-outline", { status: "active" }, "Offer is running");
	if (status === "draft")
		return {
			...run,
			onPress: () =>
				attempt(
					async () => (await confirmRunning({ ...offer, offerId: id }, "Run it anyway")) && run.onPress(),
				),
		};
	if (status === "paused") return change("Resume", "play-outline", { status: "active" }, "Offer resumed");
	return change("Pause", "pause-outline", { status: "paused" }, "Offer paused");
};

const OfferBoard = ({ offer }: { offer: OfferDetail }): ReactElement => {
	const { id } = offer;
	const navigation = useNavigation();
	const [tab, setTab] = useState<"trips" | "history">(offer.status === "expired" ? "history" : "trips");
	const trips = usePagedQuery(offerEndpoints.trips, { id }, tab === "trips" ? KEPT_LIVE : {});
	const history = usePagedQuery(offerEndpoints.history, tab === "history" ? { id } : null, KEPT_LIVE);
	const archive = useMutation(offerEndpoints.archive);
	const canEdit = useCan(offerEndpoints.update);
	const mainAction = useMainAction(offer);
	const tripActions = useStandingActions();

	const openTrip = ({ tripId }: { tripId: string }): void =>
		navigation.navigate("TripDetail", { id: tripId });
	const onTripPress = (trip: OfferTrip): void =>
		tripActions(
			tripLabel(trip),
			{ offerId: id, tripId: trip.tripId, standing: trip },
			{ label: "Open the trip", icon: "bus-outline", onPress: () => openTrip(trip) },
		);
	const onArchivePress = async (): Promise<void> => {
		const isSure = await confirm({
			title: `Archive ${offer.name}?`,
			message: "It stops at once. Tickets already sold keep their price, and you can restore it later.",
			confirmLabel: "Archive",
			tone: "danger",
		});
		if (isSure) await attempt(() => archive({ id }), "Offer archived");
	};
	const onMorePress = (): void =>
		showActions(offer.name, [
			{
				label: "Duplicate",
				icon: "copy-outline",
				edits: true,
				onPress: () => navigation.navigate("OfferEditor", { copyOf: id }),
			},
			!offer.archived && {
				label: "Archive",
				icon: "archive-outline",
				tone: "danger",
				edits: true,
				onPress: onArchivePress,
			},
		]);

	return (
		<Screen
			title={offer.name}
			body="fill"
			actions={[
				canEdit && {
					label: "Edit offer",
					icon: "create-outline",
					edits: true,
					onPress: () => navigation.navigate("OfferEditor", { id }),
				},
				canEdit && { label: "More actions", icon: "ellipsis-horizontal", onPress: onMorePress },
			]}
		>
			<PagedList<OfferTrip | OfferSwitch | OfferPause>
				query={tab === "trips" ? trips : history}
				header={
					<>
						<OfferOverview
							offer={offer}
							seats={trips.data?.[0]?.seats ?? COMMON_SEATS}
							mainAction={mainAction}
							onBookingsPress={() => navigation.navigate("Bookings", { offerId: id })}
							onComparePress={() => navigation.navigate("OfferResults", { id })}
						/>
						<FilterChips label="Show" options={TABS} value={tab} onChange={setTab} />
					</>
				}
				renderItem={(item) =>
					"at" in item ? (
						<HistoryCard entry={item} onTripPress={openTrip} />
					) : (
						<Card onPress={() => onTripPress(item)}>
							<OfferTripRow trip={item} />
						</Card>
					)
				}
				empty={
					tab === "trips"
						? {
								icon: "bus-outline",
								title: "No coming trips",
								message:
									offer.status === "expired"
										? "Its season is over. Edit its days of travel, or duplicate it, to run it again."
										: "Trips on its routes and days of travel appear here once they are scheduled.",
							}
						: {
								icon: "swap-horizontal-outline",
								title: "It has not switched yet",
								message: switchesItself(offer)
									? "Each switch is listed here with its time, occupancy and cause, and so are pauses and resumes."
									: "This type never switches itself. Pauses and resumes are listed here.",
							}
				}
			/>
		</Screen>
	);
};

export const OfferDetailScene = ({ route }: SceneProps<"OfferDetail">): ReactElement => (
	<LoadedScreen title="Offer" query={useQuery(offerEndpoints.read, { id: route.params.id }, KEPT_LIVE)}>
		{(offer) => <OfferBoard key={offer.id} offer={offer} />}
	</LoadedScreen>
);
