import { mayCall } from "@bus-console/domain/contract/endpoint";
import { type Notice, noticeEndpoints } from "@bus-console/domain/contract/notices";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { flash } from "@/components/flash.component";
import { createPollingNotifier } from "@/services/notifier.service";
import { dataChanged } from "@/store/session.slice";
import { store } from "@/store/store";
import { useAccount } from "@/store/use-account";

import { useOpenNotice } from "./use-open-notice";

/** Flashes new notices to the office, on whichever screen is open. */
export const useNoticeFlashes = (): void => {
	const navigation = useNavigation();
	const openNotice = useOpenNotice();
	const { member } = useAccount();
	const readerId = member && mayCall(member, noticeEndpoints.list) ? member.id : null;

	const show = useEffectEvent((arrived: Notice[]) => {
		const newest = arrived.at(-1);
		if (!newest) return;
		store.dispatch(dataChanged());
		if (arrived.length === 1) flash(newest.message, "primary", () => openNotice(newest));
		else
			flash(`${newest.message} (and ${arrived.length - 1} more)`, "primary", () =>
				navigation.navigate("Notices"),
			);
	});

	useEffect(() => {
		if (!readerId) return;
		const notifier = createPollingNotifier();
		const arrived: Notice[] = [];
		const stop = notifier.onMessage((notice) => {
			// One flash would replace another at once, so notices that come together share one.
			if (arrived.push(notice) === 1) queueMicrotask(() => show(arrived.splice(0)));
		});
		void notifier.register();
		return stop;
	}, [readerId]);
};
