import type { FastifyInstance } from "fastify";

import { type Clock, systemClock } from "./platform/clock";
import type { Config } from "./platform/config";
import type { Database } from "./platform/database/database";
import { createApp, mountApi } from "./platform/http/app";
import type { Route } from "./platform/http/route";
import { createMailer, type SendMail } from "./platform/mail";
import { type Job, scheduleJobs } from "./platform/runtime/jobs";
import type { Services } from "./platform/runtime/services";
import { watchStorage } from "./platform/runtime/storage";
import { modules } from "./4-features/all";
import { accessRulesOf } from "./4-features/auth/access-rules";

export const routes = modules.flatMap((module) => module.routes);
export const jobs = modules.flatMap((module) => module.jobs ?? []);

export interface Server {
	app: FastifyInstance;
	services: Services;
}

export interface ServerParts {
	config: Config;
	database: Database;
	clock?: Clock;
	sendMail?: SendMail;
	isStandIn?: boolean;
	/** Adds hooks before the routes are mounted, and returns more routes. */
	extend?: (server: Server) => Route[];
}

export const buildServer = async (parts: ServerParts): Promise<Server> => {
	const { config, database, clock = systemClock, sendMail = createMailer(config), isStandIn = false } = parts;
	const app = createApp(config);
	const storage = watchStorage(database.folder, app.log);
	const server = { app, services: { config, database, storage, clock, sendMail, isStandIn, log: app.log } };
	await mountApi(app, server.services, accessRulesOf(server.services), [
		...routes,
		...(parts.extend?.(server) ?? []),
	]);
	return server;
};

/** Listens and runs the jobs. A signal lets requests and jobs finish before the database closes. */
export const serveUntilStopped = async (
	{ app, services }: Server,
	beforeStop?: () => Promise<void>,
	moreJobs: Job[] = [],
): Promise<void> => {
	const address = await app.listen({
		port: services.config.PORT,
		host: services.config.HOST,
		listenTextResolver: () => "listening",
	});
	const scheduler = scheduleJobs(services, [...jobs, ...moreJobs]);
	await scheduler.started;
	console.log(`Bus Console is ready at ${address}`);
	await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
	await beforeStop?.();
	await Promise.all([app.close(), scheduler.stop()]);
};
