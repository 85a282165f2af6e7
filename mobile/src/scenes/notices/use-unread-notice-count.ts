import { MINUTE } from "@bus-console/domain/calendar";
import { noticeEndpoints } from "@bus-console/domain/contract/notices";

import { useCan } from "@/store/use-account";
import { useQuery } from "@/store/use-query";

/** At most MAX_UNREAD_COUNT. A new notice refreshes it at once; the poll is for reading done on another device. */
export const useUnreadNoticeCount = (): number =>
	useQuery(noticeEndpoints.unreadCount, useCan(noticeEndpoints.unreadCount) ? {} : null, { pollMs: MINUTE })
		.data?.count ?? 0;
