import type { Access } from "@bus-console/domain/contract/endpoint";
import { id } from "@bus-console/domain/contract/fields";

import { forbidden, notFound, unauthorized } from "../http/errors";
import type { Route } from "../http/route";
import type { Services } from "../services";
import type { Actor } from "./actors";
import { identifierOf } from "./identify";
import { requireReachable, tableOfPath } from "./tenancy";

const isAllowed = (actor: Actor, access: Exclude<Access, "public">): boolean => {
	if (access === "channel") return actor.kind === "channel";
	if (access === "user") return actor.kind !== "channel";
	return actor.kind === "member" && access.includes(actor.role);
};

const normaliseIds = (params: Record<string, string>): void => {
	for (const [name, value] of Object.entries(params)) {
		const parsed = id.safeParse(value);
		if (!parsed.success) throw notFound();
		params[name] = parsed.data;
	}
};

type Guard = (
	authorization: string | undefined,
	params: Record<string, string>,
) => Promise<Actor | undefined>;

/** The one place that decides who may make a call, and on whose records. */
export const guardFor = (
	{ endpoint: { access, path }, ownTenancyCheck }: Route,
	services: Services,
): Guard => {
	const table = tableOfPath(path);
	if (!access?.length) throw new Error(`${path} declares no access rule`);
	if (table && (access === "public" || access === "user"))
		throw new Error(`${path} has an :id but no operator to check it against`);
	const identify = identifierOf(services);

	return async (authorization, params) => {
		if (access === "public") return void normaliseIds(params);
		const actor = await identify(authorization);
		if (!actor) throw unauthorized();
		if (!isAllowed(actor, access)) throw forbidden();
		normaliseIds(params);
		if (table && params.id && actor.kind !== "user" && !ownTenancyCheck) {
			await requireReachable(services.database.db, table, params.id, actor);
		}
		return actor;
	};
};
