import type { Instant } from "@bus-console/domain/calendar";
import type { Trip } from "@bus-console/domain/contract/trips";
import { type StartQuestion, startQuestions } from "@bus-console/domain/trips/start-questions";

import { confirm } from "@/components/sheet/prompts.component";
import { t } from "@/services/language.service";
import { instantWords, tripWords, waitWords } from "@/services/wording.service";

const messageOf = (question: StartQuestion, trip: Trip): string =>
	question.code === "early"
		? t("trip.early.message", { when: instantWords(trip.departAt), wait: waitWords(question.lead) })
		: t("trip.other_running.message", { trip: tripWords(question.other) });

/** Asks whatever must be asked before this Start. */
export const confirmStart = async (trip: Trip, others: Trip[], now: Instant): Promise<boolean> => {
	for (const question of startQuestions(trip, others, now)) {
		const [title, confirmLabel] = [t(`trip.${question.code}.title`), t(`trip.${question.code}.confirm`)];
		if (!(await confirm({ title, message: messageOf(question, trip), confirmLabel }))) return false;
	}
	return true;
};
