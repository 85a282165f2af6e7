import { offerEndpoints, type OfferTrial } from "@bus-console/domain/contract/offers";

import { confirm } from "@/components/sheet/prompts.component";
import { callApi } from "@/services/api-client.service";

/** Asks first if the terms look like a slip. The preview is read afresh, since Save can be quicker than the one on screen. */
export const confirmRunning = async (body: OfferTrial, confirmLabel: string): Promise<boolean> => {
	const { cautions } = await callApi(offerEndpoints.preview, { body });
	return (
		cautions.length === 0 ||
		confirm({
			title: "Is this offer right?",
			message: cautions.join(" "),
			confirmLabel,
			cancelLabel: "Go back",
			tone: "danger",
		})
	);
};
