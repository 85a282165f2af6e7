import type { TripDetail } from "@bus-console/domain/contract/trips";
import { formatPhone } from "@bus-console/domain/passengers/phone";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { dial } from "@/components/dial";

/** It shows the number too, for an office computer that cannot dial. */
export const CallDriverButton = ({ trip: { driverPhone } }: { trip: TripDetail }): ReactElement | null =>
	driverPhone ? (
		<Button
			label={`Call driver, ${formatPhone(driverPhone)}`}
			icon="call-outline"
			appearance="outline"
			size="small"
			onPress={() => dial(driverPhone)}
		/>
	) : null;
