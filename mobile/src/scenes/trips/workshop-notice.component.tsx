import { busEndpoints } from "@bus-console/domain/contract/buses";
import type { Trip } from "@bus-console/domain/contract/trips";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Notice } from "@/components/notice.component";
import { useQuery } from "@/store/use-query";

export const WorkshopNotice = ({ trip }: { trip: Trip }): ReactElement | null => {
	const navigation = useNavigation();
	const bus = useQuery(busEndpoints.read, isOpen(trip.state) ? { id: trip.busId } : null, {
		isFleeting: true,
	}).data;
	return bus?.inWorkshop ? (
		<Notice
			tone="warning"
			message={`${bus.regNo} is in the workshop.`}
			action={{
				label: "Swap bus",
				edits: true,
				onPress: () => navigation.navigate("TripEditor", { id: trip.id }),
			}}
		/>
	) : null;
};
