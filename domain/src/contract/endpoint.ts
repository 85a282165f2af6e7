import type { z } from "zod";

export const ROLES = ["admin", "staff", "driver"] as const;
export type Role = (typeof ROLES)[number];

export const ADMIN: readonly Role[] = ["admin"];
export const OFFICE: readonly Role[] = ["admin", "staff"];
export const EVERY_ROLE: readonly Role[] = ROLES;

/** Anyone; a signed-in person, with or without a company; a channel or tracker key; or members in these roles. */
export type Access = "public" | "user" | "channel" | "tracker" | readonly Role[];

/** One call of the API. The server, the app's client and the OpenAPI document are all made from these. */
export interface Endpoint {
	method: "GET" | "POST" | "PATCH" | "DELETE";
	/** Under /api. Every `:name` is a record's id, and `:id` belongs to the collection before it. */
	path: string;
	summary: string;
	access: Access;
	/** Also for a staff member whom an admin lets sell. */
	alsoForSellers?: true;
	query?: z.ZodType;
	body?: z.ZodType;
	/** For a body that is not JSON. */
	consumes?: "text/csv" | "multipart/form-data";
	/** Without one, the answer is 204. */
	reply?: z.ZodType;
	/** 200 unless given. */
	status?: 201;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
	? Name | ParamNames<Rest>
	: Path extends `${string}:${infer Name}`
		? Name
		: never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E["path"]>, string>;
export type QueryOf<E extends Endpoint> = E extends { query: z.ZodType } ? z.output<E["query"]> : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: z.ZodType } ? z.output<E["body"]> : undefined;
export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType } ? z.output<E["reply"]> : void;

/** What a client passes: the path's ids by name, then `query` and `body`. */
export type RequestOf<E extends Endpoint> = ParamsOf<E> &
	(E extends { query: z.ZodType } ? { query?: Partial<z.output<E["query"]>> } : unknown) &
	(E extends { body: z.ZodType } ? { body: z.input<E["body"]> } : unknown);

export const fillPath = (path: string, params: object): string =>
	path.replace(/:(\w+)/g, (_, name: string) =>
		encodeURIComponent((params as Record<string, string>)[name] ?? ""),
	);

export const mayCall = (
	{ role, canSell }: { role: Role; canSell: boolean },
	{ access, alsoForSellers }: Pick<Endpoint, "access" | "alsoForSellers">,
): boolean =>
	typeof access === "string"
		? access === "public" || access === "user"
		: access.includes(role) || (role === "staff" && canSell && alsoForSellers === true);
