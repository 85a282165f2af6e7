import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback that keeps what it receives. */
export const startMailbox = async () => {
	const messages: { to: string[]; source: string }[] = [];
	const refused = new Set<string>();
	const server = new SMTPServer({
		authOptional: true,
		disabledCommands: ["STARTTLS"],
		disableReverseLookup: true,
		closeTimeout: 100,
		onRcptTo: ({ address }, _session, done) => done(refused.has(address) ? new Error("Mailbox full") : null),
		onData: async (stream, session, done) => {
			messages.push({
				to: session.envelope.rcptTo.map(({ address }) => address),
				source: await text(stream),
			});
			done();
		},
	});
	server.on("error", () => {});
	await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
	const address = server.server.address() as AddressInfo;
	return {
		url: `smtp://127.0.0.1:${address.port}`,
		messages,
		refused,
		codeFor: async (email: string) =>
			/Your code is (\d{6})/.exec(messages.findLast(({ to }) => to.includes(email))!.source)![1]!,
		stop: () => new Promise<void>((resolve) => server.close(resolve)),
	};
};
