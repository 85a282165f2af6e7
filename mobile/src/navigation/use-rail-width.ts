import { type Account, authEndpoints } from "@bus-console/domain/contract/auth";

import { RAIL_WIDTH, useIsWide } from "@/components/theme";
import { requestFor } from "@/services/api-client.service";
import { api } from "@/store/api";
import { useAppSelector } from "@/store/store";

const selectAccount = api.endpoints.read.select(requestFor(authEndpoints.account));

/** The office has a side rail in a wide window. Read from the store, since sheets are drawn above the sign-in too. */
export const useRailWidth = (): number => {
	const role = useAppSelector((state) => (selectAccount(state).data as Account | undefined)?.member?.role);
	return useIsWide() && role && role !== "driver" ? RAIL_WIDTH : 0;
};
