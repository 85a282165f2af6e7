import { NOTICE_DAYS_KEPT, noticeEndpoints } from "@bus-console/domain/contract/notices";
import { type ReactElement, useState } from "react";

import { attempt } from "@/components/flash.component";
import { FilterChips } from "@/components/form/choice-field.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { NoticeCard } from "@/layouts/notices/notice-card.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useMutation } from "@/store/use-mutation";
import { usePagedQuery } from "@/store/use-paged-query";

import { useOpenNotice } from "./use-open-notice";
import { useUnreadNoticeCount } from "./use-unread-notice-count";

const FILTERS = [
	{ value: false, label: "All" },
	{ value: true, label: "Unread" },
];

export const NoticeListScene = ({ navigation }: SceneProps<"Notices">): ReactElement => {
	const [unread, setUnread] = useState(false);
	const notices = usePagedQuery(noticeEndpoints.list, { query: { unread } });
	const markReadUpTo = useMutation(noticeEndpoints.markReadUpTo);
	const openNotice = useOpenNotice();
	const hasUnread = useUnreadNoticeCount() > 0;
	const newest = notices.data?.[0];

	return (
		<Screen
			title="Notices"
			body="fill"
			actions={[
				hasUnread &&
					newest && {
						label: "Mark all read",
						icon: "checkmark-done-outline",
						edits: true,
						onPress: () => attempt(() => markReadUpTo({ id: newest.id })),
					},
				{
					label: "Choose notices",
					icon: "options-outline",
					onPress: () => navigation.navigate("NoticeSettings"),
				},
			]}
		>
			<PagedList
				query={notices}
				header={<FilterChips label="Show" options={FILTERS} value={unread} onChange={setUnread} />}
				renderItem={(notice) => <NoticeCard notice={notice} onPress={() => openNotice(notice)} />}
				empty={
					unread
						? { icon: "checkmark-done-outline", title: "Nothing unread" }
						: {
								icon: "notifications-outline",
								title: "No notices",
								message: `Late buses, lost signals, offers that switch and new reviews show here for ${NOTICE_DAYS_KEPT} days.`,
							}
				}
			/>
		</Screen>
	);
};
