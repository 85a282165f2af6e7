import { type Paise, scale } from "../money";
import type { Load } from "../occupancy";

/** What some trips carried and earned. */
export interface Takings extends Load {
	revenue: Paise;
}

const shareOf = (revenue: Paise, seats: number): Paise | null =>
	seats === 0 ? null : scale(revenue, 1, seats);

/** What a passenger paid. */
export const averageFare = ({ revenue, seatsSold }: Takings): Paise | null => shareOf(revenue, seatsSold);

/** What a seat earned, sold or not. */
export const revenuePerSeat = ({ revenue, seats }: Takings): Paise | null => shareOf(revenue, seats);
