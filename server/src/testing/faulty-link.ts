import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { setTimeout } from "node:timers/promises";

/** Stands before a mock on loopback. It passes connections on, refuses them, or accepts them and says nothing. */
export const startFaultyLink = async (targetUrl: string) => {
	const url = new URL(targetUrl);
	const target = Number(url.port);
	const sockets = new Set<Socket>();
	const held = new Set<Socket>();
	let isHanging = false;
	const joined = new Map<Socket, Socket>();
	const join = (near: Socket, far: Socket) => {
		joined.set(near, far);
		sockets.add(far);
		near.pipe(far).pipe(near);
		for (const socket of [near, far])
			socket
				.on("error", () => {})
				.on("close", () => joined.delete(near) && [near, far].forEach((end) => end.destroySoon()));
	};
	const server = createServer((socket) => {
		sockets.add(socket);
		socket.on("error", () => {}).on("close", () => [sockets, held].forEach((set) => set.delete(socket)));
		if (isHanging) held.add(socket.resume());
		else join(socket, connect(target, "127.0.0.1"));
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	const { port } = server.address() as AddressInfo;
	url.port = String(port);

	const dropAll = () => sockets.forEach((socket) => socket.destroy());
	const accept = async (hangs: boolean) => {
		isHanging = hangs;
		if (!server.listening) await once(server.listen(port, "127.0.0.1"), "listening");
	};
	return {
		url: url.href,
		dropAll,
		pass: () => accept(false),
		hang: () => accept(true),
		/** Open connections stay open and carry nothing more, not even their closing. */
		silenceOpen: () => {
			for (const [near, far] of joined) {
				near.unpipe().resume();
				far.unpipe().resume();
			}
			joined.clear();
		},
		refuse: async () => {
			const closed = new Promise((resolve) => server.close(resolve));
			dropAll();
			await closed;
		},
		/** Waits until this many callers hang at the same moment. */
		holds: async (count: number) => {
			while (held.size < count) await setTimeout(10);
		},
	};
};
