import { HOUR, toIsoOrNull } from "@bus-console/domain/calendar";
import { authEndpoints, CODE_MINUTES } from "@bus-console/domain/contract/auth";
import { eq, lt, notBetween } from "drizzle-orm";

import { invalid, unavailable } from "../../platform/errors";
import { clientAddressOf } from "../../platform/http/client-address";
import type { Module } from "../../platform/http/module";
import { route } from "../../platform/http/route";
import { trustedTime } from "../../platform/runtime/clock-runs";
import type { Job } from "../../platform/runtime/jobs";
import { memberView } from "../../1-records/queries/members";
import { readOperator } from "../../1-records/queries/operators";
import { sessions, signInCodes } from "../../1-records/tables/sign-ins";
import { activeMembership, openInvitations } from "../members/membership";
import { issueCode, spendCode, withdrawCode } from "./codes";
import { issueJoinCode, joinByCode } from "./join-codes";
import { isRepeatedSignIn, noteSignIn, signInKeyOf } from "./repeated-sign-in";
import { extendSession, signIn } from "./sessions";

const requestCode = route(
	authEndpoints.requestCode,
	async ({ db, body: { email }, now, services, request }) => {
		const call = { email, client: clientAddressOf(request), now };
		const code = await services.database.transaction((tx) => issueCode(tx, call));
		try {
			await services.sendMail({
				to: email,
				subject: "Your Bus Console sign-in code",
				text: `Your code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
				terminalLine: `Sign-in code for ${email}: ${code}`,
			});
		} catch (cause) {
			await withdrawCode(db, email, code);
			throw unavailable(
				"mail_unavailable",
				"The code could not be emailed. Check the address, or try again in a moment.",
				cause,
			);
		}
	},
	{ ownTransaction: true, guessable: true },
);

const verify = route(
	authEndpoints.verify,
	async ({ body, now, services, request, transact }) => {
		const call = { email: body.email, client: clientAddressOf(request), now };
		const key = signInKeyOf(request, body);
		const isAccepted = await services.database.transaction(async (tx) => {
			if (await isRepeatedSignIn(tx, key, now)) return true;
			const isRight = await spendCode(tx, call, body.code);
			if (isRight) await noteSignIn(tx, key, now);
			return isRight;
		});
		if (!isAccepted) {
			throw invalid({ code: "That code is wrong or no longer valid. Check it, or ask for a new one." });
		}
		return transact((tx) => signIn(tx, body.email, now));
	},
	{ ownTransaction: true, guessable: true },
);

const signOut = route(authEndpoints.signOut, async ({ db, actor }) => {
	await db.delete(sessions).where(eq(sessions.tokenHash, actor.tokenHash));
});

const account = route(authEndpoints.account, async ({ db, actor, now }) => {
	await extendSession(db, actor.tokenHash, now);
	const member = await activeMembership(db, actor.userId);
	const operator = member && (await readOperator(db, member));
	return {
		userId: actor.userId,
		email: actor.email ?? "",
		member: member ? memberView(member) : null,
		company: operator
			? {
					id: operator.id,
					name: operator.name,
					phone: operator.phone,
					deletionRequestedAt: toIsoOrNull(operator.deletionRequestedAt),
				}
			: null,
		justJoined: member?.justJoined ?? false,
		invitations: actor.email ? await openInvitations(db, actor.email, now) : [],
	};
});

const forgetExpiredSignIns: Job = {
	name: "forget-expired-sign-ins",
	cron: "23 * * * *",
	run: async (services) => {
		const {
			database: { db },
			clock,
		} = services;
		await db.delete(sessions).where(lt(sessions.expiresAt, await trustedTime(services)));
		await db.delete(signInCodes).where(notBetween(signInCodes.expiresAt, clock() - HOUR, clock() + HOUR));
	},
};

export const authModule: Module = {
	routes: [requestCode, verify, issueJoinCode, joinByCode, signOut, account],
	jobs: [forgetExpiredSignIns],
};
