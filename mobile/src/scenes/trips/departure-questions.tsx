import { formatInstant, type Instant } from "@bus-console/domain/calendar";
import { timesMeantBy } from "@bus-console/domain/trips/schedule";

import { ask, confirm } from "@/components/sheet/prompts.component";
import { Text } from "@/components/text.component";

const eitherOf = (times: Instant[]): string => times.map((time) => formatInstant(time)).join(" or ");

/** For an edit to a time that has passed: the one that the user meant, if they take any. */
export const askWhichTimeWasMeant = (departAt: Instant, now: Instant): Promise<Instant | undefined> => {
	const times = timesMeantBy(departAt, now);
	return ask({
		title: `${formatInstant(departAt)} has passed`,
		content: <Text>{`A trip cannot be moved into the past. Did you mean ${eitherOf(times)}?`}</Text>,
		answers: times.map((value, index) => ({
			label: `Move to ${formatInstant(value)}`,
			value,
			appearance: index === 0 ? "filled" : "outline",
		})),
		cancelLabel: "Keep editing",
	});
};

export const confirmAlreadyLeft = (departAt: Instant, now: Instant): Promise<boolean> =>
	confirm({
		title: `${formatInstant(departAt)} has passed`,
		message: `Save it only to record a bus that has already left. Did you mean ${eitherOf(timesMeantBy(departAt, now))}?`,
		confirmLabel: "It has already left",
		cancelLabel: "Change the date or time",
	});
