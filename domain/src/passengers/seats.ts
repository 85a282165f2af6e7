/** Labels are compared, and kept, without case or spaces. */
export const seatLabelOf = (typed: string): string =>
	typed.normalize("NFKC").replace(/\s/g, "").toUpperCase();

/** "L4, l 5 and U12" is three labels: a letter that stands alone belongs to the number beside it. */
export const splitSeatLabels = (typed: string): string[] =>
	typed
		.split(/[,;/&+]|\band\b/i)
		.flatMap((part) =>
			part
				.replace(/(^|\s)(\p{L}{1,2})\s+(?=\d)/gu, "$1$2")
				.replace(/(\d)\s+(?=\p{L}{1,2}(\s|$))/gu, "$1")
				.split(/\s+/),
		)
		.filter(Boolean)
		.map(seatLabelOf);

export const seatLabelsProblem = (labels: readonly string[], seats: number): string | undefined => {
	const twice = labels.find((label, index) => labels.indexOf(label) !== index);
	if (twice) return `${twice} is named twice`;
	return labels.length > seats
		? `This names ${labels.length} seats, and the ticket is for ${seats}`
		: undefined;
};

/** In the order of a seat chart: L2 before L10. */
export const sortSeatLabels = (labels: readonly string[]): string[] =>
	[...labels].sort((one, other) => one.localeCompare(other, "en", { numeric: true }));
