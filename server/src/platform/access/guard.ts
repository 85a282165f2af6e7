import { type Endpoint, mayCall } from "@bus-console/domain/contract/endpoint";
import { id } from "@bus-console/domain/contract/fields";
import type { SQL } from "drizzle-orm";

import type { Db } from "../database/database";
import { forbidden, notFound, unauthorized } from "../errors";
import type { Actor } from "./actors";
import { requireReachable, tableOfPath } from "./reach";

const isAllowed = (actor: Actor, endpoint: Endpoint): boolean =>
	actor.kind === "member" ? mayCall(actor, endpoint) : actor.kind === endpoint.access;

const normaliseIds = (params: Record<string, string>): void => {
	for (const [name, value] of Object.entries(params)) {
		const parsed = id.safeParse(value);
		if (!parsed.success) throw notFound();
		params[name] = parsed.data;
	}
};

/** What the guard needs to know of the product's people and keys. */
export interface AccessRules {
	identify(authorization: string | undefined): Promise<Actor | undefined>;
	/** Narrows the rows of a table that the actor may reach within their own company. */
	limitOn(table: string, actor: Actor): SQL | undefined;
}

type Guard = (
	authorization: string | undefined,
	params: Record<string, string>,
) => Promise<Actor | undefined>;

/** The one place that decides who may make a call, and on whose records. */
export const guardFor = (
	{ endpoint, ownTenancyCheck }: { endpoint: Endpoint; ownTenancyCheck?: boolean },
	db: Db,
	{ identify, limitOn }: AccessRules,
): Guard => {
	const { access, path } = endpoint;
	const table = tableOfPath(path);
	if (!access?.length) throw new Error(`${path} declares no access rule`);
	if (table && (access === "public" || access === "user"))
		throw new Error(`${path} has an :id but no operator to check it against`);

	return async (authorization, params) => {
		if (access === "public") return void normaliseIds(params);
		const actor = await identify(authorization);
		if (!actor) throw unauthorized();
		if (!isAllowed(actor, endpoint)) throw forbidden();
		normaliseIds(params);
		if (table && params.id && actor.kind !== "user" && !ownTenancyCheck) {
			await requireReachable(db, { table, id: params.id, limit: limitOn(table, actor) }, actor);
		}
		return actor;
	};
};
