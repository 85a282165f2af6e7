import { buildCourse, type Course } from "@bus-console/domain/tracking/course";
import { LRUCache } from "lru-cache";

import type { Db } from "../../platform/database/database";
import { readPlan } from "../../1-records/queries/routes";

/** Counted in road corners, of which a stop is worth five. About 70 MB. */
const courses = new LRUCache<string, Course>({
	maxSize: 500_000,
	sizeCalculation: ({ stops, roadLine }) => 5 * stops.length + (roadLine?.length ?? 0),
});

/** A plan never changes, so its course is right for as long as it is kept. */
export const readCourse = async (db: Db, planId: string): Promise<Course> => {
	const course = courses.get(planId) ?? buildCourse(await readPlan(db, planId));
	courses.set(planId, course);
	return course;
};
