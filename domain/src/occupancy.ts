export interface Load {
	seats: number;
	seatsSold: number;
}

/** For display only, to one decimal. Rules compare whole numbers instead. */
export const occupancyPct = ({ seats, seatsSold }: Load): number =>
	seats === 0 ? 0 : Math.round((seatsSold * 1000) / seats) / 10;

export const seatsLeft = ({ seats, seatsSold }: Load): number => Math.max(0, seats - seatsSold);
