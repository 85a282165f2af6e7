import { isLoopbackHost } from "@bus-console/domain/server-address";
import { createTransport } from "nodemailer";

import type { Config } from "./config";

export interface Mail {
	/** For a mail that may be sent twice: mailboxes drop a second one with the same Message-ID. */
	id?: string;
	to: string;
	subject: string;
	text: string;
	/** What the server prints on its own terminal when it has no SMTP_URL. */
	terminalLine: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

// Shorter than the app's 15 s, so that the user hears the real cause.
const TIMEOUT_MS = 6000;

export const createMailer = ({ SMTP_URL, MAIL_FROM }: Config): SendMail => {
	if (!SMTP_URL) return async ({ terminalLine }) => console.log(terminalLine);
	const address = new URL(SMTP_URL);
	// Nodemailer reads its options from the address. The installer's own come last and win.
	const defaults = {
		requireTLS: !isLoopbackHost(address.hostname),
		connectionTimeout: TIMEOUT_MS,
		greetingTimeout: TIMEOUT_MS,
		socketTimeout: TIMEOUT_MS,
	};
	for (const [name, value] of Object.entries(defaults)) {
		if (!address.searchParams.has(name)) address.searchParams.set(name, String(value));
	}
	const transport = createTransport(address.href);
	return async ({ id, to, subject, text }) =>
		void (await transport.sendMail({
			from: MAIL_FROM,
			to,
			subject,
			text,
			messageId: id && `<${id}@bus-console>`,
		}));
};
