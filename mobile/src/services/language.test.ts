import { DAY, formatInstant, formatWait, HOUR, toIso } from "@bus-console/domain/calendar";
import { formatDelay } from "@bus-console/domain/live/wording";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { TIMED_OUT } from "./api-failure";
import {
	chooseLanguage,
	holdEnglish,
	LANGUAGES,
	restoreLanguage,
	shownLanguage,
	t,
} from "./language.service";
import { delayWords, failureWords, instantWords, waitWords } from "./wording.service";

jest.mock("expo-localization", () => ({
	getLocales: () => ["ml", "ta", "en"].map((languageCode) => ({ languageCode })),
}));

const linesOf = (words, path = ""): [string, string][] =>
	Object.entries(words).flatMap(([key, value]) =>
		typeof value === "string" ? [[path + key, value]] : linesOf(value, `${path}${key}.`),
	);
const read = async (language) => linesOf((await LANGUAGES[language].load()).default);
const blanksOf = (lines) => lines.map(([key, line]) => [key, line.match(/{{\w+}}/g)?.sort()]);

test("the app takes the first of the phone's languages that it has, until another is chosen", async () => {
	await restoreLanguage();
	expect([shownLanguage(), await AsyncStorage.getItem("language")]).toEqual(["ta", null]);
	await chooseLanguage("hi");
	expect([t("trip.start"), await AsyncStorage.getItem("language")]).toEqual(["ट्रिप शुरू करें", "hi"]);
	holdEnglish(true);
	expect(failureWords(TIMED_OUT)).toBe(TIMED_OUT.message);
	holdEnglish(false);
	expect(failureWords(TIMED_OUT)).toBe("सर्वर से संपर्क नहीं हो रहा। नेटवर्क जाँचें।");
});

test.each([
	["hi", "Devanagari"],
	["kn", "Kannada"],
	["ta", "Tamil"],
	["te", "Telugu"],
	["mr", "Devanagari"],
])("%s has every line, with the same blanks, in %s and no other Indian script", async (language, script) => {
	const lines = await read(language);
	expect(blanksOf(lines)).toEqual(blanksOf(await read("en")));
	const own = new RegExp(`\\p{sc=${script}}`, "u");
	const foreign = new RegExp(`(?![\\p{sc=${script}}\\p{sc=Latin}])[\\p{L}\\p{M}]`, "u");
	const hasWords = (line) => /\p{L}/u.test(line.replace(/{{\w+}}/g, ""));
	expect(lines.filter(([, line]) => (hasWords(line) && !own.test(line)) || foreign.test(line))).toEqual([]);
	await chooseLanguage(language as never);
	expect([t("time.weekdays"), t("time.months")].map((names) => names.split(" ").length)).toEqual([7, 12]);
});

test("in English, the driver's dates and delays read as the office's do", async () => {
	await chooseLanguage("en");
	for (let step = 1; step < 400; step++) {
		const [at, delayMin, wait] = [
			toIso(Date.UTC(2027, 0) + step * (DAY + HOUR)),
			step * 0.7 - 140,
			step ** 2 * 2000,
		];
		expect([instantWords(at), delayWords(delayMin), waitWords(wait)]).toEqual([
			formatInstant(at),
			formatDelay(delayMin),
			formatWait(wait),
		]);
	}
});

test.each(["<b>A & B</b>", "$t(trip.end)", "{{company}}", "$& $1"])(
	"the name %s stays text",
	async (company) => {
		await chooseLanguage("en");
		expect(t("account.leaveCompany", { company })).toBe(`Leave ${company}`);
	},
);
