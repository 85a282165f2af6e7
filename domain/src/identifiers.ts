/** Registration numbers and tax IDs are compared without case, spaces or punctuation. */
export const compactCode = (typed: string): string => typed.toUpperCase().replace(/[\s.\-–/]/g, "");

/** Plates vary by state, series and age, so this asks only for letters and digits of a sane length. */
export const isRegNo = (code: string): boolean => /^(?=.*[A-Z])(?=.*\d)[A-Z\d]{4,12}$/.test(code);

export const hasGstinShape = (code: string): boolean =>
	/^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[\dA-Z]$/.test(code);

export const hasGstinCheckCharacter = (code: string): boolean => {
	const sum = [...code.slice(0, 14)].reduce((total, character, index) => {
		const product = parseInt(character, 36) * (index % 2 === 0 ? 1 : 2);
		return total + Math.floor(product / 36) + (product % 36);
	}, 0);
	return ((36 - (sum % 36)) % 36).toString(36).toUpperCase() === code[14];
};
