import { addDays, dayOf } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { offerEndpoints, type OfferInput } from "@bus-console/domain/contract/offers";

import type { Client } from "../platform/http/client";

export const LAST_MINUTE = {
	name: "Empty seats",
	type: "last_minute",
	value: 20,
	windowHours: 12,
	startOccPct: 40,
	stopOccPct: 70,
} as const;
export const ADVANCE_BOOKING = {
	name: "Early bird",
	type: "advance_booking",
	value: 10,
	windowHours: 48,
	stopOccPct: 30,
} as const;

/** Shortcuts for an admin's calls about offers and the sales that they price. */
export const offerCalls = (admin: Client, now: number) => {
	const offerBody = (fields: Partial<OfferInput> = {}): OfferInput => ({
		name: "Ten off",
		type: "percent",
		value: 10,
		validFrom: dayOf(now),
		validTo: addDays(dayOf(now), 60),
		...fields,
	});
	type Ref = { id: string };
	return {
		offerBody,
		addOffer: (fields?: Partial<OfferInput>) =>
			admin.call(offerEndpoints.create, { body: offerBody(fields) }),
		readOffer: ({ id }: Ref) => admin.call(offerEndpoints.read, { id }),
		changeOffer: ({ id }: Ref, body: object) => admin.call(offerEndpoints.update, { id, body }),
		historyOf: async ({ id }: Ref) =>
			(await admin.call(offerEndpoints.switches, { id, query: { limit: 500 } })).items.toReversed(),
		fareOf: async ({ id }: Ref, query = {}) => (await admin.call(bookingEndpoints.quote, { id, query })).fare,
		sell: ({ id }: Ref, seats: number, fields = {}) =>
			admin.call(bookingEndpoints.sell, { id, body: { seats, ...fields } }),
		cancel: ({ id }: Ref) => admin.call(bookingEndpoints.cancel, { id }),
	};
};
