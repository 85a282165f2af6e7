import { addDays, dayOf, HOUR, toIso } from "@bus-console/domain/calendar";
import type { Endpoint } from "@bus-console/domain/contract/endpoint";
import fc from "fast-check";
import { z } from "zod";

import { tableOfPath } from "../platform/access/reach";
import type { Db } from "../platform/database/database";
import { HYDERABAD_ROUTE } from "./company";
import { idsIn } from "./table-dump";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

const TABLE_OF_FIELD: [RegExp, string][] = [
	[/route/i, "routes"],
	[/bus/i, "buses"],
	[/trip/i, "trips"],
	[/member|invitation/i, "members"],
	[/photo|image/i, "photos"],
	[/campaign/i, "campaigns"],
	[/offer/i, "offers"],
];

/** Requests made from an endpoint's own schemas, with this operator's real ids, so that many get past validation. */
export const plausibleRequests = async (db: Db, operatorId: string, endpoint: Endpoint, now: number) => {
	const idsByTable = new Map<string, string[]>();
	const pathTable = tableOfPath(endpoint.path);
	for (const table of [...TABLE_OF_FIELD.map(([, name]) => name), ...(pathTable ? [pathTable] : [])]) {
		idsByTable.set(table, await idsIn(db, table, operatorId));
	}
	const idOf = (table?: string) =>
		fc.constantFrom(...(idsByTable.get(table ?? "")?.length ? idsByTable.get(table!)! : [UNKNOWN_ID]));
	const tableOfField = (name: string) => TABLE_OF_FIELD.find(([pattern]) => pattern.test(name))?.[1];

	const valueOf = (schema: z.core.JSONSchema.JSONSchema, name: string): fc.Arbitrary<unknown> => {
		const choices = (schema.anyOf ?? schema.oneOf) as (typeof schema)[] | undefined;
		if (choices) return fc.oneof(...choices.map((choice) => valueOf(choice, name)));
		if (schema.enum ?? schema.const !== undefined) return fc.constantFrom(...(schema.enum ?? [schema.const]));
		if (name === "stops" && schema.type === "array") return fc.constant(HYDERABAD_ROUTE.stops);
		switch (schema.type) {
			case "object": {
				const fields = Object.entries(schema.properties ?? {}).filter(
					([key]) => !/cursor|^updatedAt$/i.test(key),
				);
				return fc.record(
					Object.fromEntries(fields.map(([key, inner]) => [key, valueOf(inner as never, key)])),
					{ requiredKeys: (schema.required ?? []) as never, noNullPrototype: true },
				);
			}
			case "array":
				return fc.array(valueOf((schema.items ?? schema.prefixItems?.[0] ?? {}) as never, name), {
					minLength: schema.minItems ?? 0,
					maxLength: Math.min(schema.maxItems ?? 3, (schema.minItems ?? 0) + 3),
				});
			case "integer":
			case "number": {
				const [min, max] = [
					Math.ceil(Math.max(schema.minimum ?? 1, -1e9)),
					Math.floor(Math.min(schema.maximum ?? 1000, 1e9)),
				];
				return fc.constantFrom(...[min, max, 2, 30, 700].filter((value) => value >= min && value <= max));
			}
			case "boolean":
				return fc.boolean();
			case "null":
				return fc.constant(null);
		}
		if (schema.format === "uuid" || schema.format === "guid") return idOf(tableOfField(name));
		if (schema.format === "date")
			return fc.constantFrom(
				...(/to|until/i.test(name) ? [2, 30] : [-20, 1]).map((days) => addDays(dayOf(now), days)),
			);
		if (schema.format === "date-time") return fc.constantFrom(toIso(now - HOUR), toIso(now + 900 * HOUR));
		if (/^(seats|limit)$/.test(name)) return fc.constant(2);
		if (name === "email") return fc.constant("someone@example.com");
		if (name === "month") return fc.constant(dayOf(now).slice(0, 7));
		return fc.constantFrom("KA05MN4321", "Bengaluru", "2", "true");
	};
	const partOf = (schema?: z.ZodType) =>
		schema
			? valueOf(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }), "")
			: fc.constant(undefined);
	const params = [...endpoint.path.matchAll(/:(\w+)/g)].map(([, name]) => [
		name!,
		idOf(name === "id" ? pathTable : tableOfField(name!)),
	]);

	return fc.record({
		...Object.fromEntries(params),
		query: partOf(endpoint.query),
		body: partOf(endpoint.body),
	}) as fc.Arbitrary<Record<string, unknown>>;
};
