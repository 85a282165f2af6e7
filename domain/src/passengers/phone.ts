const INDIAN = /^(?:\+?91|0091)?0?([1-9]\d{9})$/;
const FOREIGN = /^(?:\+|00)(?!91)([1-9]\d{7,14})$/;

/** Indian scripts keep their digits from U+0966, in blocks of 128. */
const withLatinDigits = (typed: string): string =>
	typed
		.normalize("NFKC")
		.replace(/(?=\p{Nd})[\u0966-\u0d6f]/gu, (digit) => String((digit.charCodeAt(0) - 0x966) % 128));

/** A typed number without the spaces, dashes, dots, brackets and unseen marks that people and contact lists add. */
export const dialled = (typed: string): string => withLatinDigits(typed).replace(/[\s\p{Pd}\p{Cf}().]/gu, "");

/** "+919876543210", from a number as people type it. One without a country code is Indian. */
export const phoneNumberOf = (typed: string): string | undefined => {
	const digits = dialled(typed);
	const [foreign, indian] = [FOREIGN.exec(digits)?.[1], INDIAN.exec(digits)?.[1]];
	if (foreign) return `+${foreign}`;
	return indian && `+91${indian}`;
};

/** "98765 43210" */
export const formatPhone = (phone: string): string => phone.replace(/^\+91(\d{5})(\d{5})$/, "$1 $2");
