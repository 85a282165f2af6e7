import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";

import { dayOf } from "@bus-console/domain/calendar";

import { holdsData } from "../backup/holds-data";
import type { Job } from "./jobs";
import type { Services } from "./services";

const KEPT = 7;
const DAILY = /^bus-console-\d{4}-\d\d-\d\d\.backup$/;
const ABANDONED = /^bus-console-\d{4}-\d\d-\d\d\.backup\.partial-/;

type WriteBackup = (file: string) => Promise<void>;

const backUpIfDue = async (
	{ database, clock }: Services,
	folder: string,
	write: WriteBackup,
): Promise<void> => {
	if (!(await holdsData(database.db))) return;
	await mkdir(folder, { recursive: true, mode: 0o700 });
	const remove = (names: string[]): Promise<unknown> =>
		Promise.all(names.map((name) => rm(join(folder, name), { recursive: true, force: true })));
	const today = `bus-console-${dayOf(clock())}.backup`;
	const names = await readdir(folder);
	if (names.includes(today)) return;

	const removeAbandoned = async (): Promise<unknown> =>
		remove((await readdir(folder)).filter((name) => ABANDONED.test(name)));
	await removeAbandoned();
	await write(join(folder, today)).finally(removeAbandoned);
	const others = names.filter((name) => DAILY.test(name)).sort();
	// One dated ahead was made under a wrong clock. It goes first, or it would outlive a purge by months.
	const oldestFirst = [...others.filter((name) => name > today), ...others.filter((name) => name < today)];
	await remove(oldestFirst.slice(0, 1 - KEPT));
};

/** One backup for each day. It looks every hour, and a failure waits for the next look, since a try is costly. */
export const dailyBackup = (folder: string, write: WriteBackup): Job => ({
	name: "daily-backup",
	cron: "33 * * * *",
	run: (services) =>
		backUpIfDue(services, folder, write).then(
			() => services.storage.noteBackup(true),
			(err: unknown) => {
				services.storage.noteBackup(false);
				services.log.error({ err, folder }, "backup failed");
			},
		),
});
