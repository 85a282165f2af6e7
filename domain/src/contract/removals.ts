import { z } from "zod";

import { ADMIN, endpoint } from "./endpoint";

const removalSchema = z.object({ outcome: z.enum(["deleted", "archived", "ended"]) });
export type Removal = z.infer<typeof removalSchema>;

const removalOf = <const Path extends string>(path: Path, record: string) =>
	endpoint({
		method: "GET",
		path,
		summary: `Say what deleting ${record} would do, or refuse as the DELETE would`,
		access: ADMIN,
		reply: removalSchema,
	});

/** A record that history refers to is kept, archived or ended, when it is deleted. */
export const removalEndpoints = {
	bus: removalOf("/buses/:id/removal", "a bus"),
	route: removalOf("/routes/:id/removal", "a route"),
	campaign: removalOf("/campaigns/:id/removal", "a campaign"),
};
