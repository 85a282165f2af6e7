import { rmSync } from "node:fs";
import { join } from "node:path";

import { channelEndpoints } from "@bus-console/domain/contract/channel";
import { afterAll, expect, test } from "vitest";

import { restoreBackup } from "../../platform/backup/restore-backup";
import { writeBackup } from "../../platform/backup/write-backup";
import { companyWithChannel, mirrorOf } from "../../testing/marketplace";
import { temporaryFolder } from "../../testing/server-process";
import { startTestServer } from "../../testing/test-server";

const [source, target] = [await startTestServer(), await startTestServer()];
const folder = temporaryFolder();
afterAll(() => rmSync(folder, { recursive: true }));

test("after a restore, an old cursor is refused, and a fresh start reads and follows the restored data", async () => {
	const { key, channel, book, addTrip } = await companyWithChannel(source);
	const { id } = await addTrip();
	await writeBackup(source.services.database, join(folder, "backup"));
	await book(id, { seats: 5 });
	const { syncCursor } = await channel.call(channelEndpoints.trips);

	await restoreBackup(target.services.database, join(folder, "backup"));
	// Busy enough that its transaction ids have passed the cursor's.
	for (let count = 0; count < 10; count++) await target.newCompany();
	const moved = target.clientWith(key.key);
	expect((await moved.attempt(channelEndpoints.trips, { query: { syncCursor } })).body.code).toBe(
		"sync_reset",
	);

	const mirror = mirrorOf(moved, "trips");
	expect(await mirror.sync()).toMatchObject([{ id, seatsSold: 0 }]);
	await moved.call(channelEndpoints.book, { body: { externalRef: "A", tripId: id, seats: 2 } });
	expect(await mirror.sync()).toMatchObject([{ id, seatsSold: 2 }]);
});
