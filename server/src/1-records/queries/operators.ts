import { toIsoOrNull } from "@bus-console/domain/calendar";
import type { Operator } from "@bus-console/domain/contract/operator";
import { eq } from "drizzle-orm";

import type { Db } from "../../platform/database/database";
import { recordView } from "../../platform/database/records";
import { found } from "../../platform/errors";
import { type OperatorRow, operators } from "../tables/operators";

export const readOperator = async (db: Db, { operatorId }: { operatorId: string }): Promise<OperatorRow> =>
	found(await db.select().from(operators).where(eq(operators.id, operatorId)));

export const operatorView = (row: OperatorRow): Operator => ({
	...recordView(row),
	name: row.name,
	baseCity: row.baseCity,
	taxId: row.taxId,
	phone: row.phone,
	speedLimitKmh: row.speedLimitKmh,
	longHaltMin: row.longHaltMin,
	deletionRequestedAt: toIsoOrNull(row.deletionRequestedAt),
});
