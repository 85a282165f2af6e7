import { type Instant, MINUTE, SECOND } from "../calendar";
import type { Reading } from "./readings";

/** How a device's clock stands to the server's. */
export interface ClockCheck {
	/** Added to the device's time, it gives the server's. */
	offset: number;
	/** By the device's clock. */
	checkedAt: Instant;
}

export const UNCHECKED_CLOCK: ClockCheck = { offset: 0, checkedAt: 0 };

const HARMLESS_ERROR = 10 * SECOND;
const CHECK_EVERY = 2 * MINUTE;

/** Also true as soon as the clock has been set forward or back by more than that. */
export const isCheckDue = ({ checkedAt }: ClockCheck, deviceNow: Instant): boolean =>
	Math.abs(deviceNow - checkedAt) >= CHECK_EVERY;

/** The server read its clock at some time during the call, so an offset that a slow call can explain is kept. */
export const afterClockCheck = (
	{ offset }: ClockCheck,
	{ askedAt, serverAt, answeredAt }: { askedAt: Instant; serverAt: Instant; answeredAt: Instant },
): ClockCheck => {
	const measured = Math.round(serverAt - (askedAt + answeredAt) / 2);
	const doubt = HARMLESS_ERROR + Math.abs(answeredAt - askedAt) / 2;
	const explains = (candidate: number): boolean => Math.abs(measured - candidate) <= doubt;
	return { offset: [offset, 0].find(explains) ?? measured, checkedAt: answeredAt };
};

/** Most receivers date a reading by the device's clock. One that uses the satellites' is right already. */
export const onServerClock = (readings: Reading[], { offset }: ClockCheck, deviceNow: Instant): Reading[] => {
	const age = deviceNow - Math.max(...readings.map(({ at }) => at));
	const isRightAlready = Math.abs(age + offset) < Math.min(Math.abs(age), MINUTE);
	return isRightAlready ? readings : readings.map((reading) => ({ ...reading, at: reading.at + offset }));
};
