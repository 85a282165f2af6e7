import { authEndpoints } from "@bus-console/domain/contract/auth";
import { Mutex } from "async-mutex";

import { callApi } from "./api-client.service";
import { asFailure, isTemporary } from "./api-failure";
import { secretNamed } from "./secrets.service";
import { loadServerAddress } from "./server-address.service";

interface EndedSignIn {
	token: string;
	/** A phone can be pointed at another server, which must not be given this one's token. */
	address: string;
}

const stored = secretNamed("tokens-to-revoke");
const turns = new Mutex();

const readEnded = async (): Promise<EndedSignIn[]> =>
	JSON.parse((await stored.read()) ?? "[]") as EndedSignIn[];

const changeEnded = (change: (ended: EndedSignIn[]) => EndedSignIn[]): Promise<void> =>
	turns.runExclusive(async () => {
		const ended = change(await readEnded());
		await (ended.length > 0 ? stored.write(JSON.stringify(ended)) : stored.clear());
	});

/** Keeps the token of a sign-out until the server has been told. */
export const queueRevocation = async (token: string): Promise<void> => {
	const address = await loadServerAddress();
	await changeEnded((ended) => [...ended, { token, address }]);
};

/** What cannot be sent now stays for the next time. Answers whether everything went. */
export const sendRevocations = async (): Promise<boolean> => {
	let isAllSent = true;
	for (const { token, address } of await readEnded()) {
		if (address !== (await loadServerAddress())) continue;
		const isOver = await callApi(authEndpoints.signOut, {}, { token }).then(
			() => true,
			(error: unknown) => !isTemporary(asFailure(error)),
		);
		if (isOver) await changeEnded((ended) => ended.filter((other) => other.token !== token));
		else isAllSent = false;
	}
	return isAllSent;
};
