import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

/** What the next requests get: OSRM's documented reply or error, some other page, or a dropped connection. */
type Behaviour = "route" | "drop" | { status: number; body: string };

/** A stand-in for OSRM's route service. Each leg is 200 km and 160 minutes, and bends once. */
export const startOsrmMock = async () => {
	const mock = { behaviour: "route" as Behaviour, requests: [] as string[] };
	const server = createServer((request, response) => {
		mock.requests.push(request.url!);
		if (mock.behaviour === "drop") return void request.socket.destroy();
		if (mock.behaviour !== "route")
			return void response.writeHead(mock.behaviour.status).end(mock.behaviour.body);
		const points = /driving\/([^?]+)/
			.exec(request.url!)![1]!
			.split(";")
			.map((pair) => pair.split(",").map(Number));
		const coordinates = points.flatMap(([lng, lat], index) => {
			const next = points[index + 1];
			return next
				? [
						[lng, lat],
						[lng, (lat! + next[1]!) / 2],
						[lng, next[1]],
					]
				: [[lng, lat]];
		});
		const legs = points.slice(1).map(() => ({ distance: 200_000, duration: 9600, steps: [], summary: "" }));
		const routes = [{ legs, geometry: { type: "LineString", coordinates } }];
		response.end(JSON.stringify({ code: "Ok", routes, waypoints: [] }));
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	return Object.assign(mock, {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		stop: () => void server.close().closeAllConnections(),
	});
};
