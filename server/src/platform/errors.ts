import { type ErrorBody, type FieldErrors, fieldErrorsOf } from "@bus-console/domain/contract/errors";
import type { z } from "zod";

export class ApiError extends Error {
	constructor(
		readonly statusCode: number,
		readonly body: ErrorBody,
		/** For the log, never for the caller. */
		cause?: unknown,
	) {
		super(body.message, { cause });
	}
}

export const unauthorized = (): ApiError =>
	new ApiError(401, { code: "unauthorized", message: "Sign in again." });

export const forbidden = (message = "Not allowed"): ApiError =>
	new ApiError(403, { code: "forbidden", message });

export const notFound = (): ApiError =>
	new ApiError(404, { code: "not_found", message: "This does not exist, or has been deleted." });

export const conflict = (code: string, message: string, details?: object): ApiError =>
	new ApiError(409, { code, message, ...details });

export const invalid = (fields: FieldErrors): ApiError =>
	new ApiError(422, {
		code: "invalid",
		message: Object.values(fields)[0] ?? "Check what you entered.",
		fields,
	});

export const tooManyRequests = (message: string): ApiError =>
	new ApiError(429, { code: "too_many_requests", message });

export const unavailable = (code: string, message: string, cause?: unknown): ApiError =>
	new ApiError(503, { code, message }, cause);

export const diskFull = (): ApiError =>
	unavailable(
		"disk_full",
		"The server's disk is full, so nothing can be saved. Ask whoever runs the server to free some space.",
	);

export const found = <Row>(rows: Row[]): Row => {
	if (rows[0] === undefined) throw notFound();
	return rows[0];
};

/** Also for checking a record as it would be after a PATCH. */
export const validated = <Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> => {
	const parsed = schema.safeParse(value);
	if (!parsed.success) throw invalid(fieldErrorsOf(parsed.error));
	return parsed.data;
};

export const unsupportedType = (): ApiError =>
	new ApiError(415, { code: "unsupported_type", message: "This call does not take that Content-Type." });
