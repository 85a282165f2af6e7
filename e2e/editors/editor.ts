import type { Page } from "@playwright/test";

import type { Client } from "../../server/src/platform/http/client";
import type { Company } from "../../server/src/testing/company";
import type { ServerProcess } from "../../server/src/testing/server-process";

/** One use of a form, on records of its own. */
export interface Visit {
	path: string;
	/** The company's admin, unless given. */
	as?: Client;
	fill(): Promise<unknown>;
	/** Presses Save, and answers the questions that follow it. It is also called to save again after a failure. */
	save(): Promise<unknown>;
	/** What the screen says once it is saved. */
	saved: string | RegExp;
	/** How many records on the server hold what was filled in. */
	count(): Promise<number>;
}

/** Export a list of these from any file in this folder, and `every-editor.spec.ts` runs them behind each fault. */
export interface Editor {
	name: string;
	/** The file under `mobile/src/scenes` that calls `useEditor`. */
	file: string;
	/** `company` is new for each visit. */
	visit(world: { page: Page; company: Company; server: ServerProcess }): Promise<Visit>;
}

/** For a `count` over a list: `countIn(admin, busEndpoints.list, (bus) => ...)`. */
export const countIn = async (client: Client, list, matches = (_item) => true, request = {}) =>
	((await client.call(list, request as never)) as { items: unknown[] }).items.filter(matches).length;
