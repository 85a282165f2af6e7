import { existsSync } from "node:fs";

import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

import { notFound } from "../errors";
import { WEB_DIR } from "../paths";

/** Serves the console's build, its page for every path that the app routes itself, and the passenger's page. */
export const serveConsole = async (app: FastifyInstance): Promise<void> => {
	const isBuilt = existsSync(WEB_DIR);
	if (isBuilt) {
		await app.register(fastifyStatic, {
			root: WEB_DIR,
			preCompressed: true,
			cacheControl: false,
			setHeaders: (response, path) => {
				const isNamedByContent = /[.-][\da-f]{32}\b/.test(path);
				response.header(
					"cache-control",
					isNamedByContent ? "public, max-age=31536000, immutable" : "no-cache",
				);
			},
		});
		app.get("/t/:token", { schema: { hide: true } }, (_request, reply) =>
			reply.header("x-robots-tag", "noindex").sendFile("passenger/index.html"),
		);
	}
	app.setNotFoundHandler((request, reply) => {
		const isPage = request.method === "GET" && !/^\/(api|_expo|assets)(\/|$)/.test(request.url);
		if (isBuilt && isPage) return reply.sendFile("index.html");
		throw notFound();
	});
};
