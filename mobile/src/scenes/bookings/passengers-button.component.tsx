import { boardingEndpoints } from "@bus-console/domain/contract/boarding";
import { type Trip, tripEndpoints } from "@bus-console/domain/contract/trips";
import { mayDriverSeePassengers } from "@bus-console/domain/passengers/ticket";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { t } from "@/services/language.service";
import { useQuery } from "@/store/use-query";

/** Opens a driver's boarding list. It also reads the list, so that the phone has it before the signal goes. */
export const PassengersButton = ({ trip, now }: { trip: Trip; now: number }): ReactElement | null => {
	const navigation = useNavigation();
	const request = mayDriverSeePassengers({ ...trip, departAt: Date.parse(trip.departAt) }, now)
		? { id: trip.id }
		: null;
	useQuery(boardingEndpoints.read, request);
	useQuery(tripEndpoints.read, request, { pollMs: 0 });
	return (
		request && (
			<Button
				label={t("boarding.passengers")}
				icon="people-outline"
				appearance="outline"
				onPress={() => navigation.navigate("BoardingList", { tripId: trip.id })}
			/>
		)
	);
};
