import type { ErrorBody } from "@bus-console/domain/contract/errors";

import { databaseErrorOf } from "../database/database";
import { ApiError, invalid, unavailable, unsupportedType } from "../errors";

const CLIENT_FAULTS: Record<number, ErrorBody> = {
	413: { code: "too_large", message: "This is too large to send." },
	415: unsupportedType().body,
};

const CONNECTION_LOST = /^(08|57P0|53300|ECONN|EPIPE|ETIMEDOUT)/;

export const toApiError = (error: unknown): ApiError => {
	if (error instanceof ApiError) return error;
	const { statusCode = 500, message } = error as { statusCode?: number; message: string };
	if (statusCode >= 400 && statusCode < 500) {
		return new ApiError(statusCode, CLIENT_FAULTS[statusCode] ?? { code: "bad_request", message });
	}
	const cause = databaseErrorOf(error);
	// Class 22 is PostgreSQL refusing a value, such as a forged cursor's.
	if (cause.code?.startsWith("22"))
		return invalid({ "": "One of the values is out of range or cannot be stored" });
	if (
		CONNECTION_LOST.test(cause.code ?? "") ||
		/^Connection terminated|connection error|timeout exceeded when trying to connect/.test(
			cause.message ?? "",
		)
	) {
		return unavailable(
			"database_unavailable",
			"The server cannot reach its database. Try again in a moment.",
		);
	}
	return new ApiError(500, {
		code: "server_error",
		message: "Something went wrong on the server. Try again.",
	});
};
