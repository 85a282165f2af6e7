import { DAY, formatInstant, type Instant, MINUTE } from "@bus-console/domain/calendar";
import { OFFICE } from "@bus-console/domain/contract/endpoint";
import { and, eq, inArray, lt, lte } from "drizzle-orm";

import { members } from "../../1-records/tables/members";
import { noticeEmails, noticeReaders, type NoticeRow, notices } from "../../1-records/tables/notices";
import { operators } from "../../1-records/tables/operators";
import type { Db } from "../../platform/database/database";
import { prune } from "../../platform/database/prune";
import type { Mail } from "../../platform/mail";
import type { Job } from "../../platform/runtime/jobs";
import type { Services } from "../../platform/runtime/services";
import { officeEmail } from "../../1-records/queries/members";

/** After this an alert is history, which Notices keeps. */
const TRIED_FOR = DAY;
const LONGEST_PAUSE = 15 * MINUTE;

const takesEmails = and(
	eq(noticeReaders.wantsEmails, true),
	eq(members.status, "active"),
	inArray(members.role, [...OFFICE]),
);

const emailOf = (alerts: NoticeRow[], company: string, consoleUrl: string | undefined) => ({
	subject: alerts.length === 1 ? alerts[0]!.message : `${alerts.length} urgent alerts for ${company}`,
	text: [
		...alerts.map(({ createdAt, message, tripId }) =>
			[`${formatInstant(createdAt)}: ${message}`, consoleUrl && tripId && `${consoleUrl}/live/${tripId}`]
				.filter(Boolean)
				.join("\n"),
		),
		`You chose these emails for ${company} in Bus Console. To stop them, open Settings, Notifications.\n`,
	].join("\n\n"),
});

/** Turns the new alerts into one email for each member who wants them. Both change together, so none is lost or doubled. */
const writeEmails = async (db: Db, consoleUrl: string | undefined, now: Instant): Promise<void> => {
	const alerts = await db
		.update(notices)
		.set({ awaitsEmails: false })
		.where(eq(notices.awaitsEmails, true))
		.returning();
	if (alerts.length === 0) return;
	alerts.sort((a, b) => (a.id < b.id ? -1 : 1));
	const readers = await db
		.select({ reader: noticeReaders, company: operators.name })
		.from(noticeReaders)
		.innerJoin(members, eq(members.id, noticeReaders.memberId))
		.innerJoin(operators, eq(operators.id, noticeReaders.operatorId))
		.where(and(takesEmails, inArray(operators.id, [...new Set(alerts.map(({ operatorId }) => operatorId))])));
	for (const { reader, company } of readers) {
		const { memberId, operatorId, choices } = reader;
		const theirs = alerts.filter((alert) => alert.operatorId === operatorId && choices[alert.kind] !== false);
		if (theirs.length === 0) continue;
		const email = emailOf(theirs, company, consoleUrl);
		await db.insert(noticeEmails).values({ memberId, operatorId, ...email, createdAt: now, tryAt: now });
	}
};

const dueEmails = (
	db: Db,
	now: Instant,
): Promise<(Omit<Mail, "terminalLine"> & { id: string; createdAt: Instant })[]> =>
	db
		.select({
			id: noticeEmails.id,
			createdAt: noticeEmails.createdAt,
			to: officeEmail,
			subject: noticeEmails.subject,
			text: noticeEmails.text,
		})
		.from(noticeEmails)
		.innerJoin(members, eq(members.id, noticeEmails.memberId))
		.innerJoin(noticeReaders, eq(noticeReaders.memberId, noticeEmails.memberId))
		.where(and(takesEmails, lte(noticeEmails.tryAt, now)))
		.orderBy(noticeEmails.tryAt, noticeEmails.id);

const sendEmails = async ({ database: { db }, sendMail, log }: Services, now: Instant): Promise<void> => {
	for (const { createdAt, ...mail } of await dueEmails(db, now)) {
		const isThisOne = eq(noticeEmails.id, mail.id);
		try {
			await sendMail({ ...mail, terminalLine: `Alert for ${mail.to}: ${mail.subject}` });
		} catch (err) {
			log.error({ err }, "alert mail failed");
			const pause = Math.min(LONGEST_PAUSE, Math.ceil((now - createdAt + 1) / 4));
			await db
				.update(noticeEmails)
				.set({ tryAt: now + pause })
				.where(isThisOne);
			// A mail server that answers may only dislike this address. One that does not would keep each waiting.
			if ((err as { responseCode?: number }).responseCode) continue;
			return;
		}
		await db.delete(noticeEmails).where(isThisOne);
	}
};

export const emailAlerts: Job = {
	name: "email-alerts",
	cron: "* * * * *",
	run: async (services) => {
		const { database, config, clock } = services;
		const now = clock();
		await prune(database.db, noticeEmails, lt(noticeEmails.createdAt, now - TRIED_FOR));
		await database.transaction((db) => writeEmails(db, config.PUBLIC_URL, now));
		await sendEmails(services, now);
	},
};
