import Sanscript from "@indic-transliteration/sanscript";

const SCRIPTS = Object.entries({
	devanagari: /\p{Script=Devanagari}/u,
	bengali: /\p{Script=Bengali}/u,
	gurmukhi: /\p{Script=Gurmukhi}/u,
	gujarati: /\p{Script=Gujarati}/u,
	oriya: /\p{Script=Oriya}/u,
	tamil: /\p{Script=Tamil}/u,
	telugu: /\p{Script=Telugu}/u,
	kannada: /\p{Script=Kannada}/u,
	malayalam: /\p{Script=Malayalam}/u,
});

/** Letters that the transliteration leaves as they are. */
const LEFT_OVER: Record<string, string> = { ൺ: "n", ൻ: "n", ർ: "r", ൽ: "l", ൾ: "l", ୱ: "v" };

/** Northern scripts write a short a that is not spoken: कानपुर is kānapura, said Kanpur. */
const DROP_SHORT_A = ["devanagari", "bengali", "gurmukhi", "gujarati"];
const SILENT_A = /(?<=[aāiīuūēō][^aāiīuūēō]h?)a(?=[^aāiīuūēō]h?[āiīuūēō])/g;

const inLatin = (text: string): string => {
	const script = SCRIPTS.find(([, letters]) => letters.test(text))?.[0];
	if (!script) return text;
	return text.replace(/[\u0900-\u0d7f\u200c\u200d]+/g, (word) =>
		Sanscript.t(word.replace(/[\u200c\u200d]/g, ""), script, "iso")
			.replace(/./gu, (letter) => LEFT_OVER[letter] ?? letter)
			.replace(SILENT_A, (letter) => (DROP_SHORT_A.includes(script) ? "" : letter))
			.replace(/ṁ(?=[^pbm])/g, "n")
			.replace(/c/g, "ch"),
	);
};

const USUAL_WORDS = new Map(
	Object.entries({
		road: "rd roads salai",
		junction: "jn jnc jct",
		station: "stn",
		railway: "rly",
		nagar: "nagara ngr",
		cross: "x",
		kovil: "koil koyil",
		theatre: "theater talkies",
		college: "collage clg university",
		hospital: "hosp",
		bypass: "byepass",
		terminus: "terminal",
		"bus stand": "busstand bs",
		"bus stop": "busstop",
		"toll gate": "tollgate",
	}).flatMap(([usual, others]) => others.split(" ").map((other) => [other, usual.split(" ")] as const)),
);

/** A name's words in plain Latin letters, with short forms written out. */
export const wordsOf = (name: string): string[] =>
	inLatin(name)
		.normalize("NFKD")
		.toLowerCase()
		.replace(/[\u0300-\u036f'’]/g, "")
		.replace(/\bbye?[ -]pass\b/g, "bypass")
		.split(/[^\p{L}\p{M}\p{N}]+/u)
		.flatMap((word) => USUAL_WORDS.get(word) ?? (word || []));

const LIKE_LETTERS: Record<string, string> = {
	g: "k",
	q: "k",
	d: "t",
	b: "p",
	f: "p",
	w: "v",
	z: "j",
	y: "i",
	x: "ks",
};

/** Equal for the usual spellings of one word: Madiwala and Madivala, Chengalpattu and Chenkalpatu. */
export const soundOfWord = (word: string): string =>
	word
		.replace(/zh/g, "l")
		.replace(/c(?=[eiy])/g, "s")
		.replace(/c+h(?=[rl])|c(?!c?h)/g, "k")
		.replace(/([bcdgjkpst])h+/g, "$1")
		.replace(/ee/g, "i")
		.replace(/oo|o(?=re$)/g, "u")
		.replace(/[gqdbfwzyx]/g, (letter) => LIKE_LETTERS[letter] ?? letter);

/** The sounds of some words as one key. Spaces, doubled letters and a last vowel come and go: Hebbala, Hebbal. */
export const soundKey = (sounds: readonly string[]): string =>
	sounds
		.join("")
		.replace(/([a-z])\1+/g, "$1")
		.replace(/(?<=.{4})([aue]$|a(?=i$))/, "");

/** A key's consonants, for spellings that differ only in vowels, as a transliteration's often do. */
export const consonantsOf = (key: string): string =>
	key
		.replace(/(?<=.)[aeiouh]/g, "")
		.replace(/^[aeiou]/, "a")
		.replace(/[cj]/g, "s");
