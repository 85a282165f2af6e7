import { INVITATION_DAYS, type Member, memberInput, ROLE_LABELS } from "@bus-console/domain/contract/members";
import type { FastifyInstance, FastifyRequest } from "fastify";

import type { MemberActor } from "../../platform/access/actors";
import { oncePer } from "../../platform/database/database";
import type { Mail } from "../../platform/mail";
import type { Services } from "../../platform/runtime/services";

const MAILS_PER_DAY = 5;

const invitationMail = (
	{ email, role }: Member,
	companyName: string,
	consoleUrl: string | undefined,
): Mail => ({
	to: email,
	subject: `${companyName} has invited you to Bus Console`,
	text: [
		`${companyName} has invited you to Bus Console. Your role: ${ROLE_LABELS[role]}.`,
		`Open ${consoleUrl ?? "the app"} and sign in with this email address within ${INVITATION_DAYS} days.`,
		"If you are already in a company there, your home screen asks whether to switch.",
		"If you do not know this company, ignore this message.\n",
	].join("\n\n"),
	terminalLine: `Invitation for ${email}: they can accept it now`,
});

/** Anyone can make a company, so without this anyone could flood an address by renewing its invitation. */
const limiterOf = oncePer((app: FastifyInstance) =>
	app.createRateLimit({
		max: MAILS_PER_DAY,
		timeWindow: "1 day",
		keyGenerator: ({ actor, body }) =>
			`${(actor as MemberActor).operatorId} ${memberInput.parse(body).email}`,
	}),
);

/** `request` is the one that invited. An invitation works without its mail, so this only says why none went. */
export const mailInvitation = async (
	{ sendMail, config, log }: Services,
	request: FastifyRequest,
	member: Member,
	companyName: string,
): Promise<string | undefined> => {
	const limit = await limiterOf(request.server)(request);
	if (!limit.isAllowed && limit.isExceeded)
		return `This address has had ${MAILS_PER_DAY} invitations from you in a day.`;
	try {
		await sendMail(invitationMail(member, companyName, config.PUBLIC_URL));
		return undefined;
	} catch (err) {
		log.error({ err }, "invitation mail failed");
		return "The mail server refused it or did not answer.";
	}
};
