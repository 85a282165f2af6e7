import { DAY, type Instant } from "./calendar";

export const DELETION_DAYS = 30;

/** A request can be withdrawn until this moment. */
export const purgeTime = (requestedAt: Instant): Instant => requestedAt + DELETION_DAYS * DAY;

/** Trips that would leave after the purge are cancelled from this moment, while the channel can still read of it. */
export const lateTripsCancelTime = (requestedAt: Instant): Instant => purgeTime(requestedAt) - 7 * DAY;
