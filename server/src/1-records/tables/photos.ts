import { index, pgTable, uuid } from "drizzle-orm/pg-core";

import { bytes, instant } from "../../platform/database/columns";
import { operatorId } from "./operators";

export const photos = pgTable(
	"photos",
	{
		// Wholly random, since the id alone opens the picture.
		id: uuid().primaryKey().defaultRandom(),
		operatorId: operatorId(),
		jpeg: bytes().notNull(),
		createdAt: instant().notNull(),
	},
	(table) => [index().on(table.operatorId, table.createdAt)],
);
