import { type Notice, noticeEndpoints } from "@bus-console/domain/contract/notices";
import { useNavigation } from "@react-navigation/native";

import { openModule } from "@/scenes/shared/modules";
import { useMutation } from "@/store/use-mutation";

/** Opens what a notice is about, and marks it as read. */
export const useOpenNotice = (): ((notice: Notice) => void) => {
	const navigation = useNavigation();
	const markRead = useMutation(noticeEndpoints.markRead);
	return ({ id, kind, read, tripId, offerId, reviewId, campaignId }) => {
		// Offline it only stays unread, which is no reason to keep the trip from opening.
		if (!read) markRead({ id }).catch(() => undefined);
		if (reviewId) navigation.navigate("ReviewDetail", { id: reviewId });
		else if (kind === "no_driver") navigation.dispatch(openModule("Trips", { driverMemberId: "none" }));
		else if (campaignId) navigation.navigate("CampaignDetail", { id: campaignId });
		else if (offerId) navigation.navigate("OfferDetail", { id: offerId });
		else if (tripId)
			navigation.navigate(kind === "not_started" || kind === "nearly_full" ? "TripDetail" : "LiveTrip", {
				id: tripId,
			});
	};
};
