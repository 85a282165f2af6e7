import type { Route } from "./http/route";
import type { Job } from "./jobs";

/** What one feature adds to the server. */
export interface Module {
	routes: Route[];
	jobs?: Job[];
}
