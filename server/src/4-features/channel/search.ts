import { channelEndpoints } from "@bus-console/domain/contract/channel";

import { route } from "../../platform/http/route";
import { findRides } from "../bookings/find-rides";

export const search = route(channelEndpoints.search, async ({ db, actor, query, now }) => ({
	items: (await findRides(db, actor, query, now)).map(
		({ fromStopName, toStopName, busName, busClass, ...ride }) => ride,
	),
}));
