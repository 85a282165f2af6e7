import type { FastifyBaseLogger } from "fastify";

import type { Clock } from "../clock";
import type { Config } from "../config";
import type { Database } from "../database/database";
import type { SendMail } from "../mail";
import type { Storage } from "./storage";

/** Everything outside the process that a route or job may use. */
export interface Services {
	config: Config;
	database: Database;
	storage: Storage;
	clock: Clock;
	sendMail: SendMail;
	log: FastifyBaseLogger;
	isStandIn: boolean;
}
