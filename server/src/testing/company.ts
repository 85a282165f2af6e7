import { randomUUID } from "node:crypto";

import { HOUR, toIso } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { tripEndpoints } from "@bus-console/domain/contract/trips";

import type { Client } from "../platform/http/client";

export const newEmail = (name = "person") => `${name}-${randomUUID().slice(0, 8)}@example.com`;

export const HYDERABAD_ROUTE = {
	origin: "Bengaluru",
	destination: "Hyderabad",
	distanceKm: 570,
	durationMin: 600,
	fare: 1000,
	stops: [
		{ name: "Majestic", lat: 12.9767, lng: 77.5713, kind: "pickup", offsetMin: 0 },
		{ name: "Anantapur", lat: 14.6819, lng: 77.6006, kind: "both", offsetMin: 230 },
		{ name: "Kurnool", lat: 15.8281, lng: 78.0373, kind: "both", offsetMin: 380 },
		{ name: "MGBS", lat: 17.3782, lng: 78.4853, kind: "drop", offsetMin: 600 },
	],
};

export interface Host {
	signIn(email: string): Promise<Client>;
	now(): number;
}

let plates = 1000;

/** A company made through the API, with shortcuts for the records that most tests need. */
export const createCompany = async (host: Host, name = "Deccan Travels") => {
	const email = newEmail("admin");
	const admin = await host.signIn(email);
	const operator = await admin.call(operatorEndpoints.create, { body: { name, baseCity: "Bengaluru" } });

	const addBus = (fields = {}) =>
		admin.call(busEndpoints.create, {
			body: {
				regNo: `KA01AB${plates++}`,
				name: "Night Rider",
				type: "sleeper",
				ac: true,
				seats: 40,
				...fields,
			},
		});
	const addRoute = (fields = {}) =>
		admin.call(routeEndpoints.create, { body: { ...HYDERABAD_ROUTE, ...fields } as never });

	return {
		email,
		admin,
		operator,
		addBus,
		addRoute,
		/** On a new bus and route, six hours from now, unless `fields` says otherwise. */
		addTrip: async (fields: { busId?: string; routeId?: string; [field: string]: unknown } = {}) => {
			const body = {
				departAt: toIso(host.now() + 6 * HOUR),
				...fields,
				busId: fields.busId ?? (await addBus()).id,
				routeId: fields.routeId ?? (await addRoute()).id,
			};
			return (await admin.call(tripEndpoints.create, { body })).items[0]!;
		},
		sell: ({ id }: { id: string }, seats: number) =>
			admin.call(bookingEndpoints.sell, { id, body: { seats } }),
		/** Invited, signed in, and past the welcome. */
		addMember: async (role: "admin" | "staff" | "driver") => {
			const member = await admin.call(memberEndpoints.invite, { body: { email: newEmail(role), role } });
			const client = await host.signIn(member.email);
			await client.call(memberEndpoints.acknowledge);
			return { ...client, member };
		},
	};
};
export type Company = Awaited<ReturnType<typeof createCompany>>;
