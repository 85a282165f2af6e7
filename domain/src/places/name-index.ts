import SearchableMap from "minisearch/SearchableMap";

import { consonantsOf, soundKey, soundOfWord, wordsOf } from "./sound";

/** How far a match is from the typed name. Below `SURE_COST` it is the same name. */
const COSTS = {
	otherSpelling: 0.3,
	withoutSpotWords: 0.8,
	begins: 2,
	inLongerName: 2.4,
	misspelt: 2,
	eachLetter: 0.6,
	partOfTyped: 2.4,
	note: 2.4,
	consonants: 3.2,
};
export const SURE_COST = 2;

const MOST_WORDS = 8;
const LONGEST_RUN = 3;
const SHORTEST_PART = 4;
const MOST_BEGINNINGS = 400;

/** Words that may mean a spot some kilometres from the place that they follow. */
const OUTSKIRT_WORDS = "bypass toll plaza highway railway depot".split(" ");
/** Words that say where in a place the bus stands. "Road" is not one: Hosur Road is in Bengaluru. */
const SPOT_WORDS = new Set([
	...OUTSKIRT_WORDS,
	..."bus stand stop station terminus omni rtc ttmc brt metro junction circle chowk signal flyover bridge gate phata corner office police pickup point van the".split(
		" ",
	),
]);
/** Words that so many names share that a match of them alone means nothing. */
const COMMON_WORDS = new Set(
	"nagar road cross main colony layout city town college school hospital theatre hotel temple kovil mandir church market park petrol bunk pump feet new old east west travels dhaba garage".split(
		" ",
	),
);
const isTelling = (word: string): boolean => !SPOT_WORDS.has(word) && !COMMON_WORDS.has(word);
const NOTE = /[()[\],/]|\s[-–]\s|\b(?:or|near|nr|opp|opposite|behind|beside|next to|(?=via\s))\b/i;

interface Reading {
	words: string[];
	sounds: string[];
	whole: string;
	/** The key without spot words. Empty if there are no others. */
	core: string;
}

const readingOf = (text: string): Reading => {
	const words = wordsOf(text).slice(0, MOST_WORDS);
	const sounds = words.map(soundOfWord);
	// "Cross" alone is a numbered street, but "X Road" is a junction.
	const isSpot = (word: string, at: number): boolean =>
		SPOT_WORDS.has(word) ||
		[at, at - 1].some((from) => words[from] === "cross" && words[from + 1] === "road");
	const core = sounds.filter((_, at) => !isSpot(words[at]!, at));
	return { words, sounds, whole: soundKey(sounds), core: soundKey(core) };
};

/** The name before any note, then each note. "Via" names another place, so it is left out. */
const partsOf = (name: string): string[] =>
	name.split(NOTE).filter((part) => /\p{L}/u.test(part) && !/^\s*via\s/i.test(part));

/** The keys of neighbouring words, each with its share of the name's letters. */
const runsOf = ({ words, sounds, whole }: Reading): { key: string; share: number }[] =>
	sounds.flatMap((_, from) =>
		sounds.slice(from, from + LONGEST_RUN).flatMap((_sound, extra) => {
			const key = soundKey(sounds.slice(from, from + extra + 1));
			const isWorthIt = key !== whole && key.length >= SHORTEST_PART && isTelling(words[from]!);
			return isWorthIt ? { key, share: key.length / whole.length } : [];
		}),
	);

interface Posting<Item> {
	item: Item;
	/** What finding the item under this key costs. */
	cost: number;
	/** The name's words as they are spelt. Undefined under a key that is only a run of them. */
	spelling?: string;
}

export interface NameMatch<Item> {
	item: Item;
	cost: number;
	/** The typed name says more than the item's, as "Gooty Toll Plaza" does. */
	isPartOfTyped: boolean;
	/** Some letters differ. */
	isMisspelt: boolean;
}

export interface NameIndex<Item> {
	/** `names` are the item's own name, then its other ones. */
	add(item: Item, names: readonly string[]): void;
	/** In no order. `isUnfinished` also finds the names that begin with the text. */
	match(typed: string, isUnfinished?: boolean): NameMatch<Item>[];
}

/** One of the two names may mean a spot some way from the other. */
export const namesOutskirts = (typed: string, name: string): boolean => {
	const [said, known] = [wordsOf(typed), wordsOf(name)];
	return OUTSKIRT_WORDS.some((word) => said.includes(word) !== known.includes(word));
};

/** Finds things by name, as people spell names. */
export const newNameIndex = <Item>(): NameIndex<Item> => {
	const byKey = new SearchableMap<Posting<Item>[]>();
	const byRun = new SearchableMap<Posting<Item>[]>();
	const byConsonants = new Map<string, Posting<Item>[]>();
	const addName = (item: Item, reading: Reading, cost: number): void => {
		const { whole, core } = reading;
		const posting = { item, cost, spelling: reading.words.join("") };
		if (whole) byKey.fetch(whole, () => []).push(posting);
		if (!core) return;
		if (core !== whole) byKey.fetch(core, () => []).push({ ...posting, cost: cost + COSTS.withoutSpotWords });
		const consonants = consonantsOf(core);
		if (!byConsonants.has(consonants)) byConsonants.set(consonants, []);
		byConsonants.get(consonants)?.push(posting);
	};
	const add = (item: Item, names: readonly string[]): void =>
		names.forEach((name, index) => {
			const reading = readingOf(name);
			addName(item, reading, index === 0 ? 0 : COSTS.otherSpelling);
			if (index > 0) return;
			for (const { key, share } of runsOf(reading))
				byRun.fetch(key, () => []).push({ item, cost: COSTS.inLongerName + 1 - share });
			const parts = partsOf(name);
			if (parts.length > 1) addName(item, readingOf(parts[0]!), COSTS.withoutSpotWords);
		});

	const match = (typed: string, isUnfinished = false): NameMatch<Item>[] => {
		const best = new Map<Item, NameMatch<Item>>();
		let isMisspelt = false;
		const offer = (
			postings: Posting<Item>[] | undefined,
			added: number,
			isPart: boolean,
			spelt?: string,
		): void => {
			for (const { item, cost: own, spelling } of postings ?? []) {
				const cost = own + added + (spelt === undefined || spelt === spelling ? 0 : COSTS.otherSpelling);
				if (cost < (best.get(item)?.cost ?? Infinity))
					best.set(item, { item, cost, isPartOfTyped: isPart, isMisspelt });
			}
		};
		const findSame = ({ words, whole, core }: Reading, added: number, isPart: boolean): void => {
			offer(byKey.get(whole), added, isPart, words.join(""));
			if (core && core !== whole) offer(byKey.get(core), added + COSTS.withoutSpotWords, true, "");
		};
		const findAlike = (reading: Reading, hasNote: boolean): void => {
			const key = reading.core || reading.whole;
			const isPart = hasNote || key !== reading.whole;
			offer(byRun.get(reading.whole), 0, hasNote);
			offer(byRun.get(key), 0.2, isPart);
			for (const run of runsOf(reading)) {
				offer(byKey.get(run.key), COSTS.partOfTyped + 1.5 * (1 - run.share), true);
				offer(byRun.get(run.key), 2 * (1 - run.share), true);
			}
		};
		const findMisspelt = (reading: Reading, hasNote: boolean): void => {
			const key = reading.core || reading.whole;
			const isPart = hasNote || key !== reading.whole;
			const telling = reading.words.filter(isTelling).join("").length;
			if (telling < 5) return;
			offer(byConsonants.get(consonantsOf(key)), COSTS.consonants, isPart);
			const letters = telling >= 8 && ![...best.values()].some(({ cost }) => cost < SURE_COST) ? 2 : 1;
			for (const [postings, distance] of byKey.fuzzyGet(key, letters).values())
				if (distance > 0) offer(postings, COSTS.misspelt + distance * COSTS.eachLetter, isPart);
		};
		const findBeginnings = ({ whole, words }: Reading): void => {
			if (whole.length < 2) return;
			const letters = words.join("");
			for (const [map, added] of [
				[byKey, COSTS.begins],
				[byRun, 0.4],
			] as const) {
				let count = 0;
				for (const postings of map.atPrefix(whole).values()) {
					for (const posting of postings)
						offer([posting], posting.spelling?.startsWith(letters) === false ? added + 0.6 : added, false);
					if (++count === MOST_BEGINNINGS) break;
				}
			}
		};

		const full = readingOf(typed);
		const [main = full, ...notes] = partsOf(typed).slice(0, 3).map(readingOf);
		const hasNote = main.whole !== full.whole;
		findSame(full, 0, false);
		if (hasNote) findSame(main, COSTS.otherSpelling, true);
		for (const note of notes) if (note.core) findSame(note, COSTS.note, true);
		findAlike(main, hasNote);
		if (isUnfinished) findBeginnings(full);
		isMisspelt = true;
		findMisspelt(main, hasNote);
		return [...best.values()];
	};
	return { add, match };
};
