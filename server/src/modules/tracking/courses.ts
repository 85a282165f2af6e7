import { buildCourse, type Course } from "@bus-console/domain/tracking/course";

import type { Db } from "../../platform/database/database";
import { readPlan } from "../routes/queries";
import { boundedCache } from "../../platform/bounded-cache";

/** Counted in road corners, of which a stop is worth five. About 70 MB. */
const courses = boundedCache<Course>(
	500_000,
	({ stops, roadLine }) => 5 * stops.length + (roadLine?.length ?? 0),
);

/** A plan never changes, so its course is right for as long as it is kept. */
export const readCourse = async (db: Db, planId: string): Promise<Course> =>
	courses.get(planId) ?? courses.set(planId, buildCourse(await readPlan(db, planId)));
