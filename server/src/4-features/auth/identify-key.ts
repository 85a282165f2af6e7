import { MINUTE } from "@bus-console/domain/calendar";
import { KEY_USE_MINUTES, marketplaceOf } from "@bus-console/domain/contract/keys";
import { eq, getTableName, inArray, sql } from "drizzle-orm";

import type { ChannelActor, TrackerActor } from "../../platform/access/actors";
import { batched } from "../../platform/batch";
import { ApiError } from "../../platform/errors";
import type { Services } from "../../platform/runtime/services";
import { CHANNEL_KEY_PREFIX, hashSecret, TRACKER_KEY_PREFIX } from "../../platform/secrets";
import { channelKeys, type KeyTable, trackerKeys } from "../../1-records/tables/keys";

const refusedKey = (reason: string): ApiError =>
	new ApiError(401, { code: "unauthorized", message: `${reason} Ask the operator for a new one.` });

/** Finds a key's row, and notes the use. */
const keyFinderOf = <Table extends KeyTable>(
	{ database: { db }, clock, log }: Services,
	ofKind: Table,
): ((secret: string) => Promise<Table["$inferSelect"]>) => {
	const table: KeyTable = ofKind;
	const keysByHash = db
		.select()
		.from(table)
		.where(sql`${table.keyHash} = any(${sql.placeholder("hashes")})`)
		.prepare(`${getTableName(table)}_by_hash`);
	const findKey = batched(async (hashes: string[]) => {
		const keys = await keysByHash.execute({ hashes: [...new Set(hashes)] });
		return hashes.map((hash) => keys.find((key) => key.keyHash === hash));
	});

	/** The call itself must neither wait for another call's note nor fail with it. */
	const noteUse = async (keyId: string): Promise<void> => {
		const unlocked = db
			.select({ id: table.id })
			.from(table)
			.where(eq(table.id, keyId))
			.for("no key update", { skipLocked: true });
		await db
			.update(table)
			.set({ lastUsedAt: clock() })
			.where(inArray(table.id, unlocked))
			.catch((err: unknown) => log.error({ err }, "a key's use could not be noted"));
	};

	return async (secret) => {
		const key = await findKey(hashSecret(secret));
		if (!key) throw refusedKey("This key is not known.");
		if (key.revokedAt !== null) throw refusedKey("This key has been revoked.");
		if (Math.abs(clock() - (key.lastUsedAt ?? 0)) >= KEY_USE_MINUTES * MINUTE) await noteUse(key.id);
		return key;
	};
};

/** Gives undefined for a secret that is not a key. */
export const keyIdentifierOf = (
	services: Services,
): ((secret: string) => Promise<ChannelActor | TrackerActor> | undefined) => {
	const [findChannelKey, findTrackerKey] = [
		keyFinderOf(services, channelKeys),
		keyFinderOf(services, trackerKeys),
	];
	return (secret) => {
		if (secret.startsWith(TRACKER_KEY_PREFIX))
			return findTrackerKey(secret).then(({ operatorId }) => ({ kind: "tracker", operatorId }));
		if (!secret.startsWith(CHANNEL_KEY_PREFIX)) return undefined;
		return findChannelKey(secret).then(({ operatorId, name, reachesUnownedRows }) => ({
			kind: "channel",
			operatorId,
			marketplace: marketplaceOf(name),
			marketplaceName: name,
			reachesUnownedRows,
		}));
	};
};
