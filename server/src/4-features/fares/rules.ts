import { WEEKDAY_NAMES } from "@bus-console/domain/calendar";
import {
	type FareRuleTerms,
	fareRuleTerms,
	MAX_RULES_AHEAD,
} from "@bus-console/domain/contract/fare-schemas";
import { fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { routeLabel } from "@bus-console/domain/contract/routes";
import { adjustmentOf } from "@bus-console/domain/fares/adjustment";
import type { Modifier, Tariff } from "@bus-console/domain/fares/tariff";
import { eq } from "drizzle-orm";

import { newId } from "../../platform/database/columns";
import { type Db, only } from "../../platform/database/database";
import { insertMany } from "../../platform/database/many-rows";
import { created, edited, refuseStaleEdit } from "../../platform/database/records";
import { found, invalid, validated } from "../../platform/errors";
import { type Route, route } from "../../platform/http/route";
import { type FareRuleRow, fareRules } from "../../1-records/tables/fares";
import type { Context, NamedRoute } from "./change";
import { chosenRoutes, countAhead, describeModifier, refuseIfOver } from "./modifiers";
import { previewed, previewedWide } from "./previewed";
import { readSheet } from "./sheet";
import { ruleView } from "./views";

const readRule = async (db: Db, id: string): Promise<FareRuleRow> =>
	found(await db.select().from(fareRules).where(eq(fareRules.id, id)));

const ruleOf = (
	id: string,
	{ name, kind, weekdays = [], from, to, adjustment, value }: FareRuleTerms,
): Modifier => ({
	id,
	name,
	...adjustmentOf({ adjustment, value }),
	...(kind === "weekday"
		? { weekdays, from: null, to: null }
		: { weekdays: [], from: from ?? null, to: to ?? null }),
});

const withoutRule = (tariff: Tariff, id: string): Modifier[] => tariff.rules.filter((rule) => rule.id !== id);

/** Adds the rule, or replaces the one with its id. Ids are in order of creation, so an edit keeps its age. */
const withRule = (context: Context, tariff: Tariff, rule: Modifier, way: NamedRoute): Tariff => {
	const others = withoutRule(tariff, rule.id);
	for (const other of others) {
		const taken = WEEKDAY_NAMES.find((_, day) => rule.weekdays.includes(day) && other.weekdays.includes(day));
		if (taken)
			throw invalid({ weekdays: `${taken} already has the rule “${other.name}” on ${routeLabel(way)}` });
	}
	if (countAhead(context, others) >= MAX_RULES_AHEAD)
		throw invalid({
			name: `${routeLabel(way)} already has ${MAX_RULES_AHEAD} rules ahead. Remove one first.`,
		});
	return { ...tariff, rules: [...others, rule].sort((one, other) => (one.id < other.id ? -1 : 1)) };
};

const create = previewedWide(fareRuleEndpoints.create, fareRuleEndpoints.previewCreate, async (call) => {
	const { db, actor, body, now } = call;
	const routes = await chosenRoutes(call, body.routeIds);
	const rule = ruleOf(newId(), body);
	refuseIfOver(call, rule.to);
	return {
		routes,
		revise: (tariff, way) => withRule(call, tariff, rule, way),
		field: "value",
		happenings: [{ kind: "rule", summary: `Added the rule ${describeModifier(rule)}` }],
		write: async () => {
			const shared = { ...rule, operatorId: actor.operatorId, ...created(now) };
			const rows = [...new Set(body.routeIds)].map((routeId) => ({ ...shared, id: newId(), routeId }));
			await insertMany(db, fareRules, rows);
			return { items: rows.map(ruleView) };
		},
	};
});

const read = route(fareRuleEndpoints.read, async ({ db, params }) => ruleView(await readRule(db, params.id)));

const update = previewed(fareRuleEndpoints.update, fareRuleEndpoints.previewUpdate, async (call) => {
	const { db, params, body, now } = call;
	const before = await readRule(db, params.id);
	refuseStaleEdit(before, body.updatedAt);
	const rule = ruleOf(before.id, validated(fareRuleTerms, { ...ruleView(before), ...body }));
	refuseIfOver(call, rule.to);
	const [was, is] = [describeModifier(before), describeModifier(rule)];
	return {
		routes: [await readSheet(db, before.routeId)],
		revise: (tariff, way) => withRule(call, tariff, rule, way),
		field: "value",
		happenings: was === is ? [] : [{ kind: "rule", summary: `Changed the rule ${was} to ${is}` }],
		write: async () => {
			const change = { ...rule, ...edited(fareRules, now) };
			return ruleView(
				only(await db.update(fareRules).set(change).where(eq(fareRules.id, rule.id)).returning()),
			);
		},
	};
});

const remove = previewed(
	fareRuleEndpoints.remove,
	fareRuleEndpoints.previewRemove,
	async ({ db, params }) => {
		const rule = await readRule(db, params.id);
		return {
			routes: [await readSheet(db, rule.routeId)],
			revise: (tariff) => ({ ...tariff, rules: withoutRule(tariff, rule.id) }),
			happenings: [{ kind: "rule", summary: `Removed the rule ${describeModifier(rule)}` }],
			write: async () => void (await db.delete(fareRules).where(eq(fareRules.id, rule.id))),
		};
	},
);

export const ruleRoutes: Route[] = [...create, read, ...update, ...remove];
