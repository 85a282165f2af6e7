import { DAY, dayOf, formatClock, minutesToWait, weekdayOf } from "@bus-console/domain/calendar";
import { routeLabel } from "@bus-console/domain/contract/routes";
import type { Trip } from "@bus-console/domain/contract/trips";
import { isOnTime } from "@bus-console/domain/live/wording";
import type { ParseKeys } from "i18next";

import { type ApiFailure, isUnanswered } from "./api-failure";
import { shownLanguage, t } from "./language.service";

/** The server and the contract explain only in English. Other languages get a more general sentence. */
export const explained = (english: string, general: ParseKeys | undefined): string =>
	general && shownLanguage() !== "en" ? t(general) : english;

const REFUSALS: Record<number, ParseKeys> = {
	403: "failure.notAllowed",
	404: "failure.gone",
	429: "failure.tooMany",
};

const kindOf = (failure: ApiFailure): ParseKeys | undefined => {
	if (failure.code === "bad_server_address") return "server.badAddress";
	if (failure.code === "still_checking") return "connection.checking";
	if (failure.status >= 500) return "failure.server";
	return isUnanswered(failure) ? "failure.unreachable" : REFUSALS[failure.status];
};

export const failureWords = (failure: ApiFailure): string => explained(failure.message, kindOf(failure));

/** "Wed 10 Mar, 21:30" */
export const instantWords = (at: string): string => {
	const day = dayOf(Date.parse(at));
	const weekday = t("time.weekdays").split(" ")[weekdayOf(day)];
	const month = t("time.months").split(" ")[Number(day.slice(5, 7)) - 1];
	return `${weekday} ${Number(day.slice(8))} ${month}, ${formatClock(at)}`;
};

export const tripWords = (trip: Pick<Trip, "origin" | "destination" | "departAt">): string =>
	`${routeLabel(trip)}, ${instantWords(trip.departAt)}`;

const durationWords = (wholeMinutes: number): string => {
	const [hours, minutes] = [Math.floor(wholeMinutes / 60), wholeMinutes % 60];
	return [hours > 0 && t("time.hours", { hours }), minutes > 0 && t("time.minutes", { minutes })]
		.filter(Boolean)
		.join(" ");
};

export const waitWords = (wait: number): string =>
	wait >= 2 * DAY ? t("time.days", { days: Math.round(wait / DAY) }) : durationWords(minutesToWait(wait));

export const delayWords = (delayMin: number): string =>
	isOnTime(delayMin)
		? t("stop.onTime")
		: t(delayMin > 0 ? "stop.late" : "stop.early", {
				duration: durationWords(Math.round(Math.abs(delayMin))),
			});

export const seatWords = (count: number): string => t("common.seats", { count });
