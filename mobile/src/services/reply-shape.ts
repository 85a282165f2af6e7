import type { Endpoint } from "@bus-console/domain/contract/endpoint";
import { z } from "zod";

const known = new WeakMap<Endpoint, string[]>();

/** The fields that every reply of this call has. Undefined for a call that answers 204. */
export const replyFieldsOf = (endpoint: Endpoint): string[] | undefined => {
	const { reply } = endpoint;
	if (reply && !known.has(endpoint)) {
		const shape: Record<string, z.ZodType> = reply instanceof z.ZodObject ? reply.shape : {};
		known.set(
			endpoint,
			Object.keys(shape).filter((name) => !shape[name]?.safeParse(undefined).success),
		);
	}
	return known.get(endpoint);
};

/** Tells our reply from a proxy's or a Wi-Fi sign-in page's. It looks no deeper, so a newer server may add to it. */
export const hasFields = (reply: unknown, fields: readonly string[]): boolean =>
	typeof reply === "object" && reply !== null && fields.every((name) => name in reply);
