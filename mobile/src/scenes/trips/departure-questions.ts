import { formatInstant, type Instant } from "@bus-console/domain/calendar";
import { nextTimeAfter } from "@bus-console/domain/trips/schedule";

import { confirm } from "@/components/sheet/prompts.component";

/** For an edit to a time that has passed: the next such time, if the user takes it. */
export const offerNextTime = async (departAt: Instant, now: Instant): Promise<Instant | undefined> => {
	const next = nextTimeAfter(now, departAt);
	const isTaken = await confirm({
		title: `${formatInstant(departAt)} has passed`,
		message: `A trip cannot be moved into the past. Did you mean ${formatInstant(next)}?`,
		confirmLabel: `Move to ${formatInstant(next)}`,
		cancelLabel: "Keep editing",
	});
	return isTaken ? next : undefined;
};

export const confirmAlreadyLeft = (departAt: Instant, now: Instant): Promise<boolean> =>
	confirm({
		title: `${formatInstant(departAt)} has passed`,
		message: `Save it only to record a bus that has already left. For ${formatInstant(nextTimeAfter(now, departAt))}, change the date.`,
		confirmLabel: "It has already left",
		cancelLabel: "Change the date or time",
	});
