import { created } from "../platform/database/records";
import { CHANNEL_KEY_PREFIX, hashSecret, newSecret, TRACKER_KEY_PREFIX } from "../platform/secrets";
import { channelKeys, type KeyTable, trackerKeys } from "../1-records/tables/keys";
import type { TestServer } from "./test-server";

const clientsOf = (table: KeyTable, prefix: string) => async (server: TestServer, operatorId: string) => {
	const key = newSecret(prefix);
	await server.db
		.insert(table)
		.values({ operatorId, name: "Test", keyHash: hashSecret(key), ...created(server.clock.now) } as never);
	return server.clientWith(key);
};

export const channelClientFor = clientsOf(channelKeys, CHANNEL_KEY_PREFIX);
export const trackerClientFor = clientsOf(trackerKeys, TRACKER_KEY_PREFIX);
