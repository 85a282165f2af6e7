import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { eq } from "drizzle-orm";

import { lockOperator } from "../../platform/access/tenancy";
import { only } from "../../platform/database/database";
import { created, edited, refuseStaleEdit } from "../../platform/database/records";
import { route } from "../../platform/http/route";
import type { Module } from "../../platform/module";
import { towns } from "../cities/towns";
import { requireNoCompany } from "../members/membership";
import { members } from "../members/tables";
import { operatorView, readOperator } from "./queries";
import { operators } from "./tables";

const create = route(operatorEndpoints.create, async ({ db, actor, body, now }) => {
	await requireNoCompany(db, actor.userId);
	const details = {
		name: body.name,
		baseCity: towns().resolve(body.baseCity).name,
		taxId: body.taxId || null,
	};
	const operator = only(
		await db
			.insert(operators)
			.values({ ...details, ...created(now) })
			.returning(),
	);
	await db.insert(members).values({
		operatorId: operator.id,
		userId: actor.userId,
		email: actor.email,
		role: "admin",
		status: "active",
		...created(now),
	});
	return operatorView(operator);
});

const read = route(operatorEndpoints.read, async ({ db, actor }) =>
	operatorView(await readOperator(db, actor)),
);

const update = route(operatorEndpoints.update, async ({ db, actor, body, now }) => {
	await lockOperator(db, actor);
	refuseStaleEdit(await readOperator(db, actor), body.updatedAt);
	const changes = {
		name: body.name,
		baseCity: body.baseCity && towns().resolve(body.baseCity).name,
		taxId: body.taxId === "" ? null : body.taxId,
	};
	return operatorView(
		only(
			await db
				.update(operators)
				.set({ ...changes, ...edited(operators, now) })
				.where(eq(operators.id, actor.operatorId))
				.returning(),
		),
	);
});

export const operatorsModule: Module = { routes: [create, read, update] };
