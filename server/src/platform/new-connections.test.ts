import { once } from "node:events";
import { type AddressInfo, connect, createServer } from "node:net";

import { expect, test } from "vitest";

import { admitNewConnections, noteConnection } from "./new-connections";

test("a crowd of connections is accepted between a few slices of work, not one for each", async () => {
	const CROWD = 200;
	let accepted = 0;
	const server = createServer((socket) => {
		accepted++;
		void noteConnection();
		socket.destroy();
	}).listen(0, "127.0.0.1");
	await once(server, "listening");
	const { port } = server.address() as AddressInfo;
	const clients = Array.from({ length: CROWD }, () => connect(port, "127.0.0.1").on("error", () => {}));
	await once(server, "connection");

	let slices = 0;
	for (; accepted < CROWD; slices++) await admitNewConnections();
	for (const client of clients) client.destroy();
	server.close();
	expect(slices).toBeLessThan(CROWD / 10);
});
