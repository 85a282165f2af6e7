import {
	type Booking,
	bookingEndpoints,
	type Quote,
	type counterSaleInput,
} from "@bus-console/domain/contract/bookings";
import { formatRupees } from "@bus-console/domain/money";
import { isFarFromTotal } from "@bus-console/domain/passengers/ticket";
import { countOf } from "@bus-console/domain/words";
import type { z } from "zod";

import { confirm } from "@/components/sheet/prompts.component";
import { NOT_SAVED } from "@/scenes/shared/use-editor";
import { callApi } from "@/services/api-client.service";
import { asFailure } from "@/services/api-failure";
import type { Loadable } from "@/services/loadable";
import { dataChanged } from "@/store/session.slice";
import { store } from "@/store/store";
import { useMutation } from "@/store/use-mutation";

type Sale = Omit<z.output<typeof counterSaleInput>, "expectedTotal">;

const confirmNewPrice = (
	was: number,
	{ total, offerName }: Quote,
	farePaid: number | undefined,
): Promise<boolean> =>
	confirm({
		title: "The price has changed",
		message: `It was ${formatRupees(was)} and is now ${formatRupees(total)}${offerName ? `, with ${offerName}` : ""}. Nothing has been sold yet.`,
		confirmLabel: `Sell for ${formatRupees(farePaid ?? total)}`,
		cancelLabel: "Not now",
	});

const confirmFarOff = (paid: number, total: number, seats: number): Promise<boolean> =>
	confirm({
		title: `Record ${formatRupees(paid)} for ${countOf(seats, "seat")}?`,
		message: `The total is ${formatRupees(total)}. Fare paid is for all the seats together.`,
		confirmLabel: `Record ${formatRupees(paid)}`,
		cancelLabel: "Change it",
	});

/** Sells at the price of `quote`, and asks first if that has moved. */
export const useSale = (id: string): ((sale: Sale, quote: Loadable<Quote>) => Promise<Booking>) => {
	const sell = useMutation(bookingEndpoints.sell);
	return async (sale, quote) => {
		const { farePaid, seats, segment, fromStopId, toStopId } = sale;
		const ticket = { seats, segment, fromStopId, toStopId };
		let expectedTotal: number = (quote.data ?? (await callApi(bookingEndpoints.quote, { id, query: ticket })))
			.total;
		const isFarOff = farePaid !== undefined && isFarFromTotal(farePaid, expectedTotal);
		if (isFarOff && !(await confirmFarOff(farePaid, expectedTotal, seats))) throw NOT_SAVED;
		for (;;) {
			try {
				return await sell({ id, body: { ...sale, expectedTotal } });
			} catch (error) {
				const refusal = asFailure(error);
				// The price or the seats on screen are out of date.
				if (refusal.status === 409) store.dispatch(dataChanged());
				if (refusal.code !== "price_changed") throw error;
				const moved = refusal.quote as Quote;
				if (!(await confirmNewPrice(expectedTotal, moved, farePaid))) throw NOT_SAVED;
				expectedTotal = moved.total;
			}
		}
	};
};
