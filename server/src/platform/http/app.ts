import { readFileSync } from "node:fs";
import { createSecureContext } from "node:tls";

import type { Endpoint } from "@bus-console/domain/contract/endpoint";
import { MAX_PHOTO_BYTES } from "@bus-console/domain/contract/photos";
import { writeEndpoints } from "@bus-console/domain/contract/writes";
import compress from "@fastify/compress";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import fastify, { type FastifyInstance, type FastifyServerOptions, LogController } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import helmet from "helmet";

import type { AccessRules } from "../access/guard";
import type { Config } from "../config";
import { databaseErrorOf } from "../database/database";
import { ApiError, diskFull, tooManyRequests } from "../errors";
import { noteConnection } from "../new-connections";
import type { Services } from "../runtime/services";
import { StartError } from "../start-error";
import { rateLimitKeys } from "./client-address";
import { mountRoute } from "./mount";
import type { Route } from "./route";
import { apiHeaders, pageHeaders } from "./security-headers";
import { MAX_BODY_BYTES, toApiError } from "./to-api-error";
import { serveConsole } from "./web";

const OPENAPI_PATH = "/api/openapi.json";

/** A failed query's own message lists its parameters, so only the driver's cause is logged. */
const withoutSecrets = (error: Error): { type: string; message: string; stack: string } => {
	const { code, message = "" } = databaseErrorOf(error);
	const frames = (error.stack ?? "").split("\n").filter((line) => line.startsWith("    at "));
	return { type: code ?? error.name, message, stack: frames.join("\n") };
};

const readCertificate = (certFile: string, keyFile: string): { cert: Buffer; key: Buffer } => {
	try {
		const pair = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
		createSecureContext(pair);
		return pair;
	} catch (error) {
		throw new StartError(
			`TLS_CERT and TLS_KEY: must be the paths of a PEM certificate and its key (${(error as Error).message})`,
		);
	}
};

export const createApp = (config: Config): FastifyInstance => {
	const { TLS_CERT, TLS_KEY, TRUST_PROXY } = config;
	const app = fastify({
		...(TLS_CERT && TLS_KEY && { https: readCertificate(TLS_CERT, TLS_KEY) }),
		logger: {
			level: config.LOG_LEVEL,
			serializers: {
				err: withoutSecrets,
				// A query or a path can hold a passenger's name or a link's secret.
				req: ({ method, routeOptions, ip }) => ({ method, url: routeOptions?.url, remoteAddress: ip }),
			},
		},
		logController: new LogController({ disableRequestLogging: config.LOG_LEVEL !== "debug" }),
		trustProxy:
			typeof TRUST_PROXY === "number" ? (_address: string, hop: number) => hop < TRUST_PROXY : TRUST_PROXY,
		bodyLimit: MAX_BODY_BYTES,
		requestTimeout: 60_000,
	} as FastifyServerOptions);
	app.server.on("connection", () => void noteConnection());
	// Closing drops only the connections that are idle at that moment. A busy one would then be kept for 72 s more.
	return app.addHook("preClose", async () => void (app.server.keepAliveTimeout = 1));
};

const parseBodies = async (app: FastifyInstance): Promise<void> => {
	const parseJson = app.getDefaultJsonParser("error", "error");
	// Many clients name JSON even when a call such as "cancel" has nothing to send.
	app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, text, done) =>
		text === "" ? done(null, undefined) : parseJson(request, text, done),
	);
	app.addContentTypeParser("text/csv", { parseAs: "string" }, app.defaultTextParser);
	await app.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, parts: 10 } });
};

/** On a full disk people can still sign in, read, and learn what became of a write. Those calls use the reserve. */
const needsRoom = (endpoint: Endpoint): boolean =>
	endpoint.method !== "GET" && !endpoint.path.startsWith("/auth/") && endpoint !== writeEndpoints.settle;

export const mountApi = async (
	app: FastifyInstance,
	services: Services,
	rules: AccessRules,
	routes: Route[],
): Promise<void> => {
	app.decorateRequest("actor");
	// Each call is checked against its contract in mountRoute; Fastify only carries the schemas to OpenAPI.
	app.setValidatorCompiler(() => () => true);
	app.setSerializerCompiler(() => JSON.stringify);
	app.setErrorHandler((error, request, reply) => {
		const { statusCode, body } = toApiError(error);
		const isDiskFull = body.code === "disk_full";
		if (isDiskFull && !(error instanceof ApiError)) services.storage.noteFailedWrite();
		// A line for each refused write would take what is left of the disk.
		if (statusCode >= 500 && !(isDiskFull && error instanceof ApiError))
			request.log.error({ err: error, route: request.routeOptions.url }, "request failed");
		return reply.code(statusCode).send(body);
	});
	app.addHook("preHandler", ({ routeOptions: { config } }, _reply, done) => {
		const isRefused = config.endpoint && needsRoom(config.endpoint) && services.storage.isFull();
		done(isRefused ? (diskFull() as never) : undefined);
	});
	app.addHook("onRoute", ({ url, config }) => {
		if (url.startsWith("/api") && url !== OPENAPI_PATH && !config?.endpoint) {
			throw new Error(`${url} declares no access rule; add it to the contract`);
		}
	});

	await parseBodies(app);
	// Fastify's own plugin for Helmet would work the policy out again for every request.
	const [forApi, forPage] = [helmet(apiHeaders(services.config)), helmet(pageHeaders(services.config))];
	app.addHook("onRequest", (request, reply, done) =>
		(request.routeOptions.config.endpoint ? forApi : forPage)(request.raw, reply.raw, () => done()),
	);
	// For lists on a mobile network. Small replies, and the console's ready-made files, pass through.
	await app.register(compress, { encodings: ["gzip"], threshold: 8192, globalDecompression: false });
	await app.register(rateLimit, {
		max: services.config.REQUESTS_PER_MINUTE,
		timeWindow: "1 minute",
		keyGenerator: rateLimitKeys(),
		errorResponseBuilder: (_request, { after }) =>
			tooManyRequests(`Too many requests. Try again in ${after}.`),
	});
	await app.register(swagger, {
		transform: jsonSchemaTransform,
		openapi: {
			openapi: "3.1.0",
			info: { title: "Bus Console API", version: "1" },
			components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
		},
	});

	for (const route of routes) mountRoute(app, services, rules, route);
	app.get(OPENAPI_PATH, { schema: { hide: true } }, async () => app.swagger());
	await serveConsole(app);
};
