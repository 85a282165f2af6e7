import { once } from "node:events";
import { createServer, type IncomingMessage, request, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

import type { Page } from "@playwright/test";

import { test as base, openAs } from "./fixtures";

/** One call to the API as the proxy holds it. Doing nothing with it is silence. */
export interface HeldCall {
	url: string;
	/** It carries an Idempotency-Key or a Write-Key. */
	isWrite: boolean;
	body: string;
	/** Passes it to the server, and resolves to what hands the server's reply to the browser. */
	forward(): Promise<{ status: number; deliver(): void }>;
	pass(): Promise<void>;
	/** Breaks the connection in the middle of a reply, which the browser does not repeat by itself. */
	cut(): void;
	answer(status: number, type: string, text: string): void;
}
type Handler = (call: HeldCall) => unknown;

export const answerHtml = (call: HeldCall) =>
	call.answer(200, "text/html", "<!doctype html><title>Free Wi-Fi</title><p>Sign in to continue");

const hold = async (
	origin: string,
	incoming: IncomingMessage,
	outgoing: ServerResponse,
): Promise<HeldCall> => {
	const { url = "", method, headers } = incoming;
	const body = await buffer(incoming);
	const forward = async () => {
		const [reply] = await once(request(origin + url, { method, headers }).end(body), "response");
		const content = await buffer(reply);
		return {
			status: reply.statusCode,
			deliver: () => void outgoing.writeHead(reply.statusCode, reply.headers).end(content),
		};
	};
	return {
		url,
		body: body.toString(),
		isWrite: "idempotency-key" in headers || "write-key" in headers,
		forward,
		pass: async () => (await forward()).deliver(),
		cut: () => void outgoing.writeHead(200, { "content-length": 100 }).write("{", () => outgoing.destroy()),
		answer: (status, type, text) => void outgoing.writeHead(status, { "content-type": type }).end(text),
	};
};

const pass: Handler = (call) => call.pass();

/** Stands between the browser and the server. It meddles only with `/api`. */
const startProxy = async (origin: string) => {
	let handle = pass;
	const calls: HeldCall[] = [];
	const server = createServer(async (incoming, outgoing) => {
		try {
			const call = await hold(origin, incoming, outgoing);
			if (!call.url.startsWith("/api")) return await call.pass();
			calls.push(call);
			await handle(call);
		} catch {
			outgoing.destroy();
		}
	}).listen(0, "127.0.0.1");
	await once(server, "listening");
	return {
		origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		calls,
		/** Every call from now on goes to `handler`. */
		spoil: (handler: Handler) => void (handle = handler),
		mend: () => void (handle = pass),
		/** Resolves to the next call that matches, untouched. The others pass. */
		catchNext: (matches = (call: HeldCall) => call.isWrite) =>
			new Promise<HeldCall>((resolve) => {
				handle = (call) => (matches(call) ? ((handle = pass), resolve(call)) : call.pass());
			}),
		stop: () => server.close().closeAllConnections(),
	};
};
export type Proxy = Awaited<ReturnType<typeof startProxy>>;

/** Makes the page's last write or upload time out now, in place of after 15 s. */
export const timeOut = (page: Page) => page.evaluate(() => void (globalThis.lastWrite.timeout = 1));

/** As the usual `test`, but `open` goes through the proxy. */
export const test = base.extend<{ network: Proxy }>({
	network: async ({ server }, use) => {
		const network = await startProxy(server.origin);
		await use(network);
		network.stop();
	},
	open: async ({ page, network }, use) => {
		await page.addInitScript(() => {
			const { setRequestHeader, send } = XMLHttpRequest.prototype;
			XMLHttpRequest.prototype.setRequestHeader = function (name, value) {
				if (/^(Idempotency|Write)-Key$/.test(name)) globalThis.lastWrite = this;
				setRequestHeader.call(this, name, value);
			};
			XMLHttpRequest.prototype.send = function (body) {
				if (body instanceof FormData) globalThis.lastWrite = this;
				send.call(this, body);
			};
		});
		await use((client, path, inPage = page) => openAs(inPage, network.origin, client, path));
	},
});
