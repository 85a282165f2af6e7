import type { ErrorBody } from "@bus-console/domain/contract/errors";

/** Why a call failed. A plain object, so the store can keep it. `status` is 0 when no answer came. */
export type ApiFailure = ErrorBody & { status: number };

export const UNREACHABLE: ApiFailure = {
	status: 0,
	code: "unreachable",
	message: "The server cannot be reached. Check your connection.",
};
export const TIMED_OUT: ApiFailure = {
	status: 0,
	code: "timed_out",
	message: "The server took too long to answer.",
};

export const asFailure = (error: unknown): ApiFailure =>
	typeof error === "object" && error !== null && "status" in error && "code" in error
		? (error as ApiFailure)
		: {
				status: 0,
				code: "app_error",
				message: error instanceof Error ? error.message : "Something went wrong.",
			};

/** Whether the same call might work if it is made again. */
export const isTemporary = ({ status }: ApiFailure): boolean =>
	status === 0 || status === 429 || status >= 500;

/** The server, or the database behind it, gave no answer. A write may still have taken effect. */
export const isUnanswered = ({ code }: ApiFailure): boolean =>
	code === UNREACHABLE.code || code === TIMED_OUT.code || code === "database_unavailable";
