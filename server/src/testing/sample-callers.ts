import { created } from "../platform/database/records";
import { CHANNEL_KEY_PREFIX, hashSecret, newSecret } from "../platform/secrets";
import { channelKeys } from "../1-records/tables/channel-keys";
import type { TestServer } from "./test-server";

export const channelClientFor = async (server: TestServer, operatorId: string) => {
	const key = newSecret(CHANNEL_KEY_PREFIX);
	await server.db
		.insert(channelKeys)
		.values({ operatorId, name: "Test", keyHash: hashSecret(key), ...created(server.clock.now) } as never);
	return server.clientWith(key);
};
