import { expect, test } from "vitest";

import { freePort } from "../testing/own-postgres";
import { spawnCommand } from "../testing/server-process";

const DATABASE_URL = `postgres://console:secret@127.0.0.1:${await freePort()}/console`;

test("--help after a command is not taken for a file name", async () => {
	expect(await spawnCommand(["backup", "--help"], { DATABASE_URL }).exited).toMatchObject({
		code: 0,
		output: expect.stringMatching(/^Usage/),
	});
});

test("a database that cannot be reached is named, in one line and without its password", async () => {
	expect(await spawnCommand([], { DATABASE_URL }).exited).toMatchObject({
		code: 1,
		output: expect.stringMatching(/^DATABASE_URL: cannot connect \(connect ECONNREFUSED [\d.:]+\)\n$/),
	});
});
