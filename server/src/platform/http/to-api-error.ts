import type { ErrorBody } from "@bus-console/domain/contract/errors";
import { MAX_PHOTO_BYTES } from "@bus-console/domain/contract/photos";
import type { FastifyError } from "fastify";

import { databaseErrorOf } from "../database/database";
import { formatBytes } from "../disk";
import { ApiError, diskFull, invalid, unavailable, unsupportedType } from "../errors";

export const MAX_BODY_BYTES = 2 * 1024 * 1024;

/** 25P03 and 25006 follow a failover: a transaction that was left waiting, and a server that is now a standby. */
const CONNECTION_LOST =
	/^(08|57P0|53300|25P03|25006|ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)/;
const CONNECTION_LOST_WORDS =
	/^Connection terminated|connection error|^timeout (expired|exceeded when trying)/;
const DISK_FULL = "53100";
/** A quota or a limit on a file's size has no code of its own. */
const CANNOT_WRITE_WORDS = /^could not (extend|write)/;

const clientFault = (statusCode: number, { code, message }: FastifyError): ErrorBody => {
	if (statusCode === 415) return unsupportedType().body;
	if (statusCode !== 413) return { code: "bad_request", message };
	const limit = code === "FST_ERR_CTP_BODY_TOO_LARGE" ? MAX_BODY_BYTES : MAX_PHOTO_BYTES;
	return { code: "too_large", message: `This is too large to send. The limit is ${formatBytes(limit)}.` };
};

export const toApiError = (error: unknown): ApiError => {
	if (error instanceof ApiError) return error;
	const { statusCode = 500 } = error as FastifyError;
	if (statusCode >= 400 && statusCode < 500) {
		return new ApiError(statusCode, clientFault(statusCode, error as FastifyError));
	}
	const cause = databaseErrorOf(error);
	// Class 22 is PostgreSQL refusing a value, such as a forged cursor's.
	if (cause.code?.startsWith("22"))
		return invalid({ "": "One of the values is out of range or cannot be stored" });
	if (cause.code === DISK_FULL || CANNOT_WRITE_WORDS.test(cause.message ?? "")) return diskFull();
	if (CONNECTION_LOST.test(cause.code ?? "") || CONNECTION_LOST_WORDS.test(cause.message ?? "")) {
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
