import { SECOND, toIso } from "@bus-console/domain/calendar";
import { boardingEndpoints, type Tick } from "@bus-console/domain/contract/boarding";
import { useContext, useEffect, useState } from "react";

import { OfflineContext } from "@/components/offline.context";
import { requestFor } from "@/services/api-client.service";
import { keepTick, readUnsentTicks, sendTicks, watchUnsentTicks } from "@/services/boarding-ticks.service";
import { api } from "@/store/api";
import { store } from "@/store/store";
import { useAccount } from "@/store/use-account";

const RETRY_MS = 30 * SECOND;

const readListAgain = (id: string): Promise<unknown> =>
	store.dispatch(
		api.endpoints.read.initiate(requestFor(boardingEndpoints.read, { id }), {
			forceRefetch: true,
			subscribe: false,
		}),
	);

/** Sends the ticks that were made without a connection, whichever screen is open. */
export const useTickSending = (): void => {
	const memberId = useAccount().member?.id;
	const isOffline = useContext(OfflineContext);
	useEffect(() => {
		if (!memberId || isOffline) return;
		const send = (): void => void sendTicks(memberId, readListAgain);
		send();
		const timer = setInterval(send, RETRY_MS);
		return () => clearInterval(timer);
	}, [memberId, isOffline]);
};

/** A tick is kept on the device first, and stays among `unsent` until the server has it. */
export const useTicks = (
	tripId: string,
): { unsent: Record<string, Tick>; tick(ticketNo: string, boarded: boolean): Promise<void> } => {
	const memberId = useAccount().member?.id ?? "";
	const [unsent, setUnsent] = useState<Record<string, Tick>>({});
	useEffect(() => {
		const read = (): void => void readUnsentTicks(memberId).then((all) => setUnsent(all[tripId] ?? {}));
		read();
		return watchUnsentTicks(read);
	}, [memberId, tripId]);
	return {
		unsent,
		tick: async (ticketNo, boarded) => {
			await keepTick(memberId, tripId, { ticketNo, boarded, at: toIso(Date.now()) });
			await sendTicks(memberId, readListAgain);
		},
	};
};
