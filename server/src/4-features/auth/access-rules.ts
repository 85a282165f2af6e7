import { eq, getTableName } from "drizzle-orm";

import type { AccessRules } from "../../platform/access/guard";
import type { Services } from "../../platform/runtime/services";
import { trips } from "../../1-records/tables/trips";
import { identifierOf } from "./identify";

export const accessRulesOf = (services: Services): AccessRules => ({
	identify: identifierOf(services),
	limitOn: (table, actor) =>
		actor.kind === "member" && actor.role === "driver" && table === getTableName(trips)
			? eq(trips.driverMemberId, actor.memberId)
			: undefined,
});
