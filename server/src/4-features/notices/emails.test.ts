import { DAY, MINUTE } from "@bus-console/domain/calendar";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { noticeEmailEndpoints } from "@bus-console/domain/contract/notice-emails";
import { noticeEndpoints } from "@bus-console/domain/contract/notices";
import { afterAll, afterEach, expect, test } from "vitest";

import { raiseNotices } from "../../1-records/queries/notices";
import { createMailer } from "../../platform/mail";
import { startFaultyLink } from "../../testing/faulty-link";
import { startMailbox } from "../../testing/mailbox";
import { startTestServer } from "../../testing/test-server";
import { trackingModule } from "../tracking/module";
import { emailAlerts } from "./emails";

const mailbox = await startMailbox();
const link = await startFaultyLink(mailbox.url);
afterAll(() => Promise.all([link.refuse(), mailbox.stop()]));
const server = await startTestServer({
	SMTP_URL: link.url,
	PUBLIC_URL: "https://console.example.com",
	LOG_LEVEL: "silent",
});
const services = { ...server.services, sendMail: createMailer(server.services.config) };
afterEach(() => void (mailbox.messages.length = 0));

const passMinutes = async (count = 1) => {
	for (let minute = 0; minute < count; minute++) {
		server.clock.now += MINUTE;
		await emailAlerts.run(services);
	}
};
const raise = (company, message: string, kind = "signal_lost", tripId = null) =>
	raiseNotices(
		server.db,
		[{ operatorId: company.operator.id, kind, key: message, message, tripId }],
		server.clock.now,
	);
const subscriber = async (company, role = "staff") => {
	const person = await company.addMember(role);
	await person.call(noticeEmailEndpoints.choose, { body: { isOn: true } });
	return person;
};
const sourcesFor = ({ member }) =>
	mailbox.messages.filter(({ to }) => to.includes(member.email)).map(({ source }) => source);
const header = (name: string) => (source: string) => new RegExp(`^${name}: (.*)`, "m").exec(source)![1];
const subjectsFor = (person) => sourcesFor(person).map(header("Subject"));

test("an overdue trip reaches a member who chose emails, once, with a link, and nobody else", async () => {
	const [company, rival] = [await server.newCompany(), await server.newCompany()];
	const staff = await subscriber(company);
	await subscriber(rival);
	expect(await company.admin.call(noticeEmailEndpoints.read)).toEqual({ isOn: false });
	expect(await staff.call(noticeEmailEndpoints.read)).toEqual({ isOn: true });

	const trip = await company.addTrip();
	server.clock.now = Date.parse(trip.departAt) + 16 * MINUTE;
	for (let round = 0; round < 3; round++) {
		for (const job of trackingModule.jobs) await job.run(services);
		await passMinutes();
	}
	expect(mailbox.messages.map(({ to }) => to)).toEqual([[staff.member.email]]);
	const body = sourcesFor(staff)[0].replaceAll("=\r\n", "");
	expect(body).toContain(trip.regNo);
	expect(body).toContain(`https://console.example.com/live/${trip.id}`);
});

test("alerts of one minute share an email, without earlier ones, delays, or kinds that are switched off", async () => {
	const company = await server.newCompany("Night Lines");
	await raise(company, "Before the choice");
	await passMinutes();
	const [all, choosy] = [await subscriber(company), await subscriber(company, "admin")];
	await choosy.call(noticeEndpoints.choose, { body: { signal_lost: false } });
	await raise(company, "Silent");
	await raise(company, "Astray", "off_route");
	await raise(company, "Slow", "late");
	await passMinutes(2);
	expect([subjectsFor(all), subjectsFor(choosy)]).toEqual([["2 urgent alerts for Night Lines"], ["Astray"]]);
	expect(sourcesFor(all)[0]).toMatch(/Silent[^]*Astray/);
});

test("through a mail outage nothing is lost or doubled, and a member who was removed meanwhile gets nothing", async () => {
	const company = await server.newCompany();
	const [stays, leaves] = [await subscriber(company), await subscriber(company)];
	await link.refuse();
	await raise(company, "First");
	await passMinutes(3);
	await raise(company, "Second");
	await passMinutes(3);
	await company.admin.call(memberEndpoints.remove, { id: leaves.member.id });
	await link.pass();
	await passMinutes(5);
	expect([subjectsFor(stays).sort(), subjectsFor(leaves)]).toEqual([["First", "Second"], []]);
});

test("an address that is refused holds up no other, and is given up after a day", async () => {
	const company = await server.newCompany();
	const [full, fine] = [await subscriber(company), await subscriber(company)];
	mailbox.refused.add(full.member.email);
	await raise(company, "First");
	await passMinutes(2);
	expect([subjectsFor(full), subjectsFor(fine)]).toEqual([[], ["First"]]);
	mailbox.refused.clear();
	server.clock.now += DAY;
	await passMinutes();
	expect(subjectsFor(full)).toEqual([]);
});

test("an email whose receipt was lost is sent again under the same Message-ID", async () => {
	const company = await server.newCompany();
	const staff = await subscriber(company);
	await raise(company, "First");
	const sendMail = (mail) =>
		services.sendMail(mail).then(() => Promise.reject(new Error("Connection closed")));
	await emailAlerts.run({ ...services, sendMail });
	await passMinutes(2);
	const [first, ...others] = sourcesFor(staff).map(header("Message-ID"));
	expect(others).toEqual([first]);
});
