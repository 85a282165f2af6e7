import { MINUTE } from "@bus-console/domain/calendar";
import { KEY_USE_MINUTES, marketplaceOf } from "@bus-console/domain/contract/channel-keys";
import { eq, inArray, sql } from "drizzle-orm";

import type { ChannelActor } from "../../platform/access/actors";
import { batched } from "../../platform/batch";
import { ApiError } from "../../platform/errors";
import type { Services } from "../../platform/runtime/services";
import { hashSecret } from "../../platform/secrets";
import { channelKeys } from "../../1-records/tables/channel-keys";

const refusedKey = (reason: string): ApiError =>
	new ApiError(401, { code: "unauthorized", message: `${reason} Ask the operator for a new one.` });

/** Finds the marketplace that holds a key, and notes the use. */
export const keyIdentifierOf = ({
	database: { db },
	clock,
	log,
}: Services): ((key: string) => Promise<ChannelActor>) => {
	const { id, keyHash, operatorId, name, reachesUnownedRows, lastUsedAt, revokedAt } = channelKeys;
	const keysByHash = db
		.select({ id, keyHash, operatorId, name, reachesUnownedRows, lastUsedAt, revokedAt })
		.from(channelKeys)
		.where(sql`${keyHash} = any(${sql.placeholder("hashes")})`)
		.prepare("channel_keys_by_hash");
	const findKey = batched(async (hashes: string[]) => {
		const keys = await keysByHash.execute({ hashes: [...new Set(hashes)] });
		return hashes.map((hash) => keys.find((key) => key.keyHash === hash));
	});

	/** The call itself must neither wait for another call's note nor fail with it. */
	const noteUse = async (keyId: string): Promise<void> => {
		const unlocked = db
			.select({ id })
			.from(channelKeys)
			.where(eq(id, keyId))
			.for("no key update", { skipLocked: true });
		await db
			.update(channelKeys)
			.set({ lastUsedAt: clock() })
			.where(inArray(id, unlocked))
			.catch((err: unknown) => log.error({ err }, "a key's use could not be noted"));
	};

	return async (secret) => {
		const key = await findKey(hashSecret(secret));
		if (!key) throw refusedKey("This key is not known.");
		if (key.revokedAt !== null) throw refusedKey("This key has been revoked.");
		if (Math.abs(clock() - (key.lastUsedAt ?? 0)) >= KEY_USE_MINUTES * MINUTE) await noteUse(key.id);
		return {
			kind: "channel",
			operatorId: key.operatorId,
			marketplace: marketplaceOf(key.name),
			marketplaceName: key.name,
			reachesUnownedRows: key.reachesUnownedRows,
		};
	};
};
