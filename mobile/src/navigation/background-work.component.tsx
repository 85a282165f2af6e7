import { useTickSending } from "@/scenes/bookings/use-ticks";
import { useTripSharing } from "@/scenes/driver/use-trip-sharing";
import { useNoticeFlashes } from "@/scenes/notices/use-notice-flashes";
import { useEarlierWrites } from "@/scenes/shared/use-earlier-writes";

/** What runs for as long as a member is signed in, whichever screen is open. */
export const BackgroundWork = (): null => {
	useNoticeFlashes();
	useTripSharing();
	useTickSending();
	useEarlierWrites();
	return null;
};
