import { formatClock } from "@bus-console/domain/calendar";
import type { TripDetail } from "@bus-console/domain/contract/trips";
import { tripsUnderWay } from "@bus-console/domain/sharing/shift";
import { isUsable, sharingStatus } from "@bus-console/domain/sharing/status";
import { isOpen } from "@bus-console/domain/trips/lifecycle";
import type { ReactElement } from "react";

import { Button } from "@/components/button.component";
import { dial } from "@/components/dial";
import { attempt } from "@/components/flash.component";
import { Notice } from "@/components/notice.component";
import { Screen } from "@/components/screen.component";
import { EmptyState, Loading, ReadFailure } from "@/components/states.component";
import { DutyCard } from "@/layouts/driver/duty-card.component";
import { BatteryAdvice, LocationExplainer } from "@/layouts/driver/location-explainer.component";
import { ReportNotice } from "@/layouts/driver/report-notice.component";
import { SharingCard } from "@/layouts/driver/sharing-card.component";
import { WithdrawalNotice } from "@/layouts/driver/withdrawal-notice.component";
import { PassengersButton } from "@/scenes/bookings/passengers-button.component";
import { CompanyNotices } from "@/scenes/shared/company-notices.component";
import { t, useLanguage } from "@/services/language.service";
import { locationSource } from "@/services/sharing/location-source.service";
import {
	askForLocation,
	dismissReport,
	dismissWithdrawal,
	refreshShift,
} from "@/services/sharing/sharing.service";
import { useAccount } from "@/store/use-account";

import { ReportButton } from "./report-button.component";
import { RunningTrip } from "./running-trip.component";
import { endTrip, startTrip } from "./start-and-end";
import { useDriverMenu } from "./use-driver-menu";
import { useShift } from "./use-shift";

export const DriverScene = (): ReactElement => {
	useLanguage();
	const { member, company } = useAccount();
	const memberId = member?.id ?? "";
	const openMenu = useDriverMenu();
	const state = useShift();
	const { access, listFailure, now } = state;
	const shift = state.shift?.memberId === memberId ? state.shift : undefined;
	const trips = shift?.trips ?? undefined;
	const [running] = shift ? tripsUnderWay(shift) : [];
	const others = (trips ?? [])
		.filter((trip) => trip !== running)
		.sort((a, b) => Number(isOpen(b.state)) - Number(isOpen(a.state)));
	const reportable = running ?? others.find((trip) => isOpen(trip.state));
	const officePhone = company?.phone;
	const callOffice = officePhone
		? { label: t("report.callOffice"), icon: "call-outline" as const, onPress: () => dial(officePhone) }
		: undefined;
	const isBlocked = access === "denied" || access === "approximate";
	const retry = (): Promise<void> => refreshShift(memberId, { isRestart: true });

	const buttonFor = (trip: TripDetail, isMain: boolean): ReactElement | undefined => {
		const look = { size: "giant", appearance: isMain ? "filled" : "outline" } as const;
		if (trip.state === "in_progress")
			return (
				<Button {...look} label={t("trip.end")} icon="stop" tone="danger" onPress={() => endTrip(trip)} />
			);
		if (trip.state !== "scheduled") return undefined;
		const onPress = (): Promise<boolean> => startTrip(trip, trips ?? [], state);
		return (
			<Button
				{...look}
				label={t("trip.start")}
				icon="play"
				tone="success"
				disabled={isBlocked}
				onPress={onPress}
			/>
		);
	};

	return (
		<Screen
			title={t("trip.title")}
			offlineMessage={t("trip.offline")}
			actions={[callOffice, { label: t("common.menu"), icon: "ellipsis-vertical", onPress: openMenu }]}
			footer={
				(reportable ?? shift?.report) && (
					<>
						{shift?.report && <ReportNotice report={shift.report} onDismiss={dismissReport} />}
						{reportable && <ReportButton tripId={reportable.id} callOffice={callOffice} />}
						{running && buttonFor(running, true)}
					</>
				)
			}
		>
			<CompanyNotices />
			{shift?.withdrawal && <WithdrawalNotice withdrawal={shift.withdrawal} onDismiss={dismissWithdrawal} />}
			{running?.state === "scheduled" && (
				<Notice
					tone="warning"
					icon="play-circle-outline"
					message={t("trip.due", { time: formatClock(running.departAt) })}
				/>
			)}
			{shift && trips && (
				<SharingCard
					status={sharingStatus(shift, state, now)}
					waiting={state.waiting}
					isRunning={running !== undefined}
					isBrowser={locationSource.isBrowser}
					isStorageFull={state.isStorageFull}
					onRetryPress={retry}
				/>
			)}
			{access &&
				access !== "granted" &&
				access !== "switched_off" &&
				(isBlocked || running || isUsable(access)) && (
					<LocationExplainer
						access={access}
						isBrowser={locationSource.isBrowser}
						onAskPress={() => attempt(askForLocation)}
						onSettingsPress={locationSource.openSettings}
					/>
				)}
			{isUsable(access) && state.isBatteryLimited && (
				<BatteryAdvice onSettingsPress={locationSource.openSettings} />
			)}
			<ReadFailure query={{ data: trips, failure: listFailure, isFetching: false, refetch: retry }} />
			{!trips && !listFailure && <Loading />}
			{shift && running && !isBlocked && (
				<RunningTrip shift={shift} trip={running} isDelivering={state.sendProblem === null} now={now} />
			)}
			{running && isBlocked && (
				<DutyCard trip={running}>
					<PassengersButton trip={running} now={now} />
				</DutyCard>
			)}
			{others.map((trip, index) => (
				<DutyCard key={trip.id} trip={trip}>
					{buttonFor(trip, !running && index === 0)}
					<PassengersButton trip={trip} now={now} />
				</DutyCard>
			))}
			{trips?.length === 0 && (
				<EmptyState icon="bus-outline" title={t("trip.none")} message={t("trip.noneMessage")} />
			)}
		</Screen>
	);
};
