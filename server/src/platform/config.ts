import { isIP } from "node:net";

import { isLoopbackHost } from "@bus-console/domain/server-address";
import envPaths from "env-paths";
import { z } from "zod";

import { StartError } from "./start-error";

const url = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
	z.url({ protocol, error: `must be an address such as ${example}` }).optional();

const number = (min: number, max: number): z.ZodNumber => {
	const error = `must be a number from ${min} to ${max}`;
	return z.coerce.number({ error }).min(min, error).max(max, error) as z.ZodNumber;
};

const isProxyAddress = (entry: string): boolean =>
	/^(loopback|linklocal|uniquelocal)$/.test(entry) || isIP(entry.replace(/\/[\d.]+$/, "")) !== 0;

/** A count of proxies, or their addresses. "true" means one: trusting every hop would let a client pick its address. */
const trustProxy = z
	.string()
	.transform((value): number | string | undefined => {
		if (/^(false|0)$/i.test(value)) return undefined;
		if (/^true$/i.test(value)) return 1;
		return /^\d+$/.test(value) ? Number(value) : value;
	})
	.refine(
		(value) => typeof value !== "string" || value.split(",").every((entry) => isProxyAddress(entry.trim())),
		"must be a number of proxies, or their IP addresses with commas between",
	);

const settings = z.object({
	PORT: number(0, 65_535).int().default(4000),
	HOST: z.string().default("127.0.0.1"),
	DATA_DIR: z.string().default(envPaths("bus-console", { suffix: "" }).data),
	DATABASE_URL: z
		.string()
		.regex(/^postgres(ql)?:\/\//, "must be an address such as postgres://user@host/database")
		.optional(),
	BACKUP_DIR: z.string().optional(),
	SIGN_UP: z.enum(["open", "closed"], "must be open or closed").default("open"),
	SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.example.com"),
	MAIL_FROM: z.string().default("Bus Console <no-reply@localhost>"),
	PUBLIC_URL: url(/^https?$/, "https://console.example.com").transform((value) => value?.replace(/\/+$/, "")),
	TLS_CERT: z.string().optional(),
	TLS_KEY: z.string().optional(),
	TRUST_PROXY: trustProxy.optional(),
	ROUTING_URL: url(/^https?$/, "http://127.0.0.1:5000").refine(
		(value) => !/\/\/[^/]*@/.test(value ?? ""),
		"cannot hold a user name or password",
	),
	MAP_TILE_URL: z
		.string()
		.regex(
			/^https?:\/\/[^\s/]+\/.*\{z\}/,
			"must be an address such as https://tiles.example.com/{z}/{x}/{y}.png",
		)
		.optional(),
	MAP_TILE_CREDIT: z.string().default(""),
	COST_PER_CLICK: number(0.01, 10_000).default(5),
	COMMISSION_PCT: number(0, 100).default(0),
	GST_PCT: number(0, 100).default(18),
	TRAIL_DAYS: number(1, 36_500).int().default(90),
	REQUESTS_PER_MINUTE: number(1, 1e9).int().default(30_000),
	SIGN_INS_PER_MINUTE: number(1, 1e9).int().default(60),
	LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

export type Config = z.infer<typeof settings>;

export const readConfig = (environment: Record<string, string | undefined>): Config => {
	const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
	const parsed = settings.safeParse(given);
	if (!parsed.success) {
		throw new StartError(
			parsed.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`).join("\n"),
		);
	}
	if (Boolean(parsed.data.TLS_CERT) !== Boolean(parsed.data.TLS_KEY)) {
		throw new StartError("Set both TLS_CERT and TLS_KEY, or neither.");
	}
	return parsed.data;
};

export const isEncrypted = (config: Config): boolean => Boolean(config.TLS_CERT ?? config.TRUST_PROXY);

export const requireEncryption = (config: Config): void => {
	if (isLoopbackHost(config.HOST) || isEncrypted(config)) return;
	throw new StartError(
		`HOST=${config.HOST} would serve plain HTTP to other machines. Set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a proxy that ends TLS.`,
	);
};
