import { writeEndpoints } from "@bus-console/domain/contract/writes";

import { settleKey } from "../../platform/http/idempotency";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { forgetOldEditors } from "./editors";

const settle = route(writeEndpoints.settle, ({ db, actor, body, now }) =>
	settleKey(db, actor, body.key, now),
);

export const writesModule: Module = { routes: [settle], jobs: [forgetOldEditors] };
