import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { eq } from "drizzle-orm";

import { only } from "../../platform/database/database";
import { created, edited, refuseStaleEdit } from "../../platform/database/records";
import { lockOperator } from "../../platform/database/tenancy";
import { forbidden } from "../../platform/errors";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { operatorView, readOperator } from "../../1-records/queries/operators";
import { towns } from "../../1-records/queries/towns";
import { members } from "../../1-records/tables/members";
import { operators } from "../../1-records/tables/operators";
import { requireNoCompany } from "../members/membership";

const create = route(operatorEndpoints.create, async ({ db, actor, body, now, services }) => {
	if (services.config.SIGN_UP === "closed")
		throw forbidden("This server does not take new companies. Ask your company's admin to invite you.");
	await requireNoCompany(db, actor.userId);
	const details = {
		name: body.name,
		baseCity: towns().resolve(body.baseCity).name,
		taxId: body.taxId || null,
		phone: body.phone || null,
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
		phone: body.phone === "" ? null : body.phone,
		speedLimitKmh: body.speedLimitKmh,
		longHaltMin: body.longHaltMin,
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
