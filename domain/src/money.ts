/** Money inside the product. Rupees appear only on the wire and on screen. */
export type Paise = number;

export const ONE_RUPEE: Paise = 100;

/** `amount × numerator ÷ denominator` for whole numbers, rounded half up to a multiple of `unit`. */
export const scale = (amount: Paise, numerator: number, denominator: number, unit: Paise = 1): Paise => {
	// BigInt keeps large totals exact, where a float would round before we do.
	const product = BigInt(amount) * BigInt(numerator);
	const divisor = BigInt(denominator) * BigInt(unit);
	const size = product < 0n ? -product : product;
	const rounded = Number((2n * size + divisor) / (2n * divisor)) * unit;
	return product < 0n ? 0 - rounded : rounded;
};

export const toPaise = (rupees: number): Paise => Math.round(rupees * ONE_RUPEE);

export const toRupees = (amount: Paise): number => amount / ONE_RUPEE;

/** `percent` may have two decimals. */
export const percentOf = (amount: Paise, percent: number, unit: Paise = 1): Paise =>
	scale(amount, Math.round(percent * 100), 10_000, unit);

const wholeNumbers = new Intl.NumberFormat("en-IN", { maximumFractionDigits: 0 });
const twoDecimals = new Intl.NumberFormat("en-IN", { minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** 1,24,500 */
export const formatCount = (count: number): string => wholeNumbers.format(count);

/** ₹1,24,500, with paise only when there are any. */
export const formatRupees = (rupees: number): string => {
	const size = Math.abs(rupees);
	const digits = (toPaise(size) % ONE_RUPEE === 0 ? wholeNumbers : twoDecimals).format(size);
	return `${rupees < 0 ? "−" : ""}₹${digits}`;
};

export const formatPaise = (amount: Paise): string => formatRupees(toRupees(amount));
