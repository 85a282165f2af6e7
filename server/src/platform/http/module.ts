import type { Job } from "../runtime/jobs";
import type { Route } from "./route";

/** What one feature adds to the server. */
export interface Module {
	routes: Route[];
	jobs?: Job[];
}
