import { type Duties, memberEndpoints } from "@bus-console/domain/contract/members";
import { describeLostTrips, LAST_ADMIN_MESSAGE } from "@bus-console/domain/members";

import { flash } from "@/components/flash.component";
import { confirm } from "@/components/sheet/prompts.component";
import { callApi } from "@/services/api-client.service";
import { asFailure } from "@/services/api-failure";
import { shownLanguage, t } from "@/services/language.service";
import { failureWords } from "@/services/wording.service";

interface LeavingQuestion {
	title: string;
	message: string;
	confirmLabel: string;
	/** Replaces `message` for the only member of an empty company, who otherwise may not go. */
	messageIfAlone?: string;
}

const lostTripWords = (duties: Duties): string =>
	shownLanguage() === "en" || duties.tripCount === 0
		? describeLostTrips(duties)
		: [
				t("account.lostTrips", { total: duties.tripCount }),
				...duties.trips.map(({ label }) => `• ${label}`),
			].join("\n");

/** Asks before the person leaves their company, naming the trips that they leave without a driver. */
export const confirmLeaving = async ({ messageIfAlone, ...question }: LeavingQuestion): Promise<boolean> => {
	let duties: Duties;
	try {
		duties = await callApi(memberEndpoints.ownDuties);
	} catch (error) {
		flash(failureWords(asFailure(error)), "danger");
		return false;
	}
	if (duties.isAlone && messageIfAlone)
		return confirm({ ...question, message: messageIfAlone, tone: "danger" });
	if (duties.isLastAdmin) {
		flash(LAST_ADMIN_MESSAGE, "danger");
		return false;
	}
	const message = `${question.message}\n\n${lostTripWords(duties)}`.trim();
	return confirm({ ...question, message, tone: "danger" });
};
