import { z } from "zod";

import { compactCode, isRegNo } from "../identifiers";
import { ADMIN, endpoint, OFFICE } from "./endpoint";
import { editFields, id, longText, optionalText, queryFlag, recordFields, text, wholeNumber } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const BUS_TYPES = ["seater", "sleeper", "semi_sleeper"] as const;
export type BusType = (typeof BUS_TYPES)[number];
export const BUS_TYPE_LABELS: Record<BusType, string> = {
	seater: "Seater",
	sleeper: "Sleeper",
	semi_sleeper: "Semi-sleeper",
};

export interface BusClass {
	type: BusType;
	ac: boolean;
}
export const busClassLabel = ({ type, ac }: BusClass): string =>
	`${ac ? "AC" : "Non-AC"} ${BUS_TYPE_LABELS[type].toLowerCase()}`;

export const COMMON_AMENITIES = [
	"Blankets",
	"Reading light",
	"Charging point",
	"Live tracking",
	"Water bottle",
	"Wi-Fi",
	"Pillow",
	"CCTV",
	"Toilet",
	"First aid box",
];
export const MAX_BUS_PHOTOS = 10;
export const MAX_SEATS = 60;
export const MAX_DESCRIPTION = 1000;

const distinct = (values: string[]): string[] => [...new Set(values)];

/** People type an IMEI in groups. It may be empty. */
export const trackerId = optionalText(64).overwrite((typed) => typed.replaceAll(" ", ""));

export const busInput = z.object({
	regNo: text(30).overwrite(compactCode).refine(isRegNo, "Enter a registration number, such as KA01AB1234"),
	name: text(80),
	type: z.enum(BUS_TYPES),
	ac: z.boolean(),
	seats: wholeNumber(1, MAX_SEATS),
	amenities: z.array(text(40)).max(30).overwrite(distinct).optional(),
	description: longText(MAX_DESCRIPTION).optional(),
	photoIds: z.array(id).max(MAX_BUS_PHOTOS).overwrite(distinct).optional(),
	trackerId: trackerId
		.nullish()
		.describe("The GPS box's IMEI or other id, in any letter case. Null or empty for none"),
	active: z.boolean().optional(),
	inWorkshop: z.boolean().optional().describe("A warning to the office. The bus can still be given trips"),
});

export const busSchema = busInput.required().extend({ ...recordFields, operatorId: id });
export type Bus = z.infer<typeof busSchema>;

export const busEndpoints = {
	list: endpoint({
		method: "GET",
		path: "/buses",
		summary: "List buses in service, or archived ones",
		access: OFFICE,
		query: pageQuery.extend({ q: optionalText(80).optional(), active: queryFlag.default(true) }),
		reply: pageOf(busSchema),
	}),
	create: endpoint({
		method: "POST",
		path: "/buses",
		summary: "Add a bus",
		access: ADMIN,
		body: busInput,
		reply: busSchema,
		status: 201,
	}),
	read: endpoint({
		method: "GET",
		path: "/buses/:id",
		summary: "Read a bus",
		access: OFFICE,
		reply: busSchema,
	}),
	update: endpoint({
		method: "PATCH",
		path: "/buses/:id",
		summary: "Change a bus and its scheduled trips",
		access: ADMIN,
		body: busInput.partial().extend({ ...editFields, confirmFewerSeats: z.boolean().optional() }),
		reply: busSchema,
	}),
	remove: endpoint({
		method: "DELETE",
		path: "/buses/:id",
		summary: "Delete a bus, or archive it if it has trips behind it",
		access: ADMIN,
	}),
};
