import { boardingScreens } from "@/scenes/bookings/boarding-screens";
import { bookingScreens } from "@/scenes/bookings/screens";
import { busScreens } from "@/scenes/buses/screens";
import { campaignScreens } from "@/scenes/campaigns/screens";
import { channelScreens } from "@/scenes/channel/screens";
import { demoScreens } from "@/scenes/demo/screens";
import { fareScreens } from "@/scenes/fares/screens";
import { homeScreens } from "@/scenes/home/screens";
import { insightScreens } from "@/scenes/insights/screens";
import { invoiceScreens } from "@/scenes/invoices/screens";
import { liveScreens } from "@/scenes/live/screens";
import { memberScreens } from "@/scenes/members/screens";
import { noticeScreens } from "@/scenes/notices/screens";
import { offerScreens } from "@/scenes/offers/screens";
import { paceScreens } from "@/scenes/pace/screens";
import { reportScreens } from "@/scenes/reports/screens";
import { reviewScreens } from "@/scenes/reviews/screens";
import { routeScreens } from "@/scenes/routes/screens";
import { deletionScreens } from "@/scenes/settings/deletion-screens";
import { settingsScreens } from "@/scenes/settings/screens";
import { TAB_NAMES } from "@/scenes/shared/modules";
import type { ScreenEntry } from "@/scenes/shared/screens";
import { trackerScreens } from "@/scenes/trackers/screens";
import { tripScreens } from "@/scenes/trips/screens";

import { linkingTo, pathsOf, SECTION_OWNERS } from "./linking";

export const OFFICE_SCREENS: ScreenEntry[] = [
	homeScreens,
	tripScreens,
	liveScreens,
	offerScreens,
	paceScreens,
	routeScreens,
	fareScreens,
	busScreens,
	bookingScreens,
	boardingScreens,
	reviewScreens,
	insightScreens,
	reportScreens,
	invoiceScreens,
	campaignScreens,
	noticeScreens,
	settingsScreens,
	deletionScreens,
	memberScreens,
	channelScreens,
	trackerScreens,
	demoScreens,
].flat();

export const TAB_SCREENS = TAB_NAMES.flatMap((name) => OFFICE_SCREENS.filter((entry) => entry.name === name));
export const STACK_SCREENS = OFFICE_SCREENS.filter((entry) => !TAB_SCREENS.includes(entry));

export const OFFICE_LINKING = linkingTo("Home", {
	Home: { screens: pathsOf(TAB_SCREENS) },
	...pathsOf(STACK_SCREENS),
});

/** The module that a screen belongs to, by the first part of its link. */
export const moduleOf = (screenName: string | undefined): string | undefined => {
	const section = OFFICE_SCREENS.find(({ name }) => name === screenName)?.path.split("/")[0] ?? "";
	return OFFICE_SCREENS.findLast(({ path }) => path === (SECTION_OWNERS[section] ?? section))?.name;
};
