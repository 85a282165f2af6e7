import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { useSyncExternalStore } from "react";
import { Platform } from "react-native";

import english from "@/assets/languages/en.json";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof english };
	}
}

/** Each is named in itself. On the web, only the one in use is downloaded. */
export const LANGUAGES = {
	en: { name: "English", load: async () => ({ default: english }) },
	hi: { name: "हिन्दी", load: () => import("@/assets/languages/hi.json") },
	kn: { name: "ಕನ್ನಡ", load: () => import("@/assets/languages/kn.json") },
	ta: { name: "தமிழ்", load: () => import("@/assets/languages/ta.json") },
	te: { name: "తెలుగు", load: () => import("@/assets/languages/te.json") },
	mr: { name: "मराठी", load: () => import("@/assets/languages/mr.json") },
} satisfies Record<string, { name: string; load(): Promise<{ default: typeof english }> }>;
export type Language = keyof typeof LANGUAGES;

const KEY = "language";

const i18next = createInstance({
	lng: "en",
	fallbackLng: "en",
	resources: { en: { translation: english } },
	// React draws text as text.
	interpolation: { escapeValue: false },
});
void i18next.init();
if (Platform.OS === "web") i18next.on("languageChanged", (shown) => (document.documentElement.lang = shown));

export const t = i18next.t.bind(i18next) as typeof i18next.t;

export const shownLanguage = (): Language => i18next.language as Language;

const watchLanguage = (listener: () => void): (() => void) => {
	i18next.on("languageChanged", listener);
	return () => void i18next.off("languageChanged", listener);
};

/** For a scene that is open while the language changes. It draws again, and so does all that it holds. */
export const useLanguage = (): Language => useSyncExternalStore(watchLanguage, shownLanguage);

let preferred: Language = "en";
let isEnglishHeld = false;

const show = (): void => void i18next.changeLanguage(isEnglishHeld ? "en" : preferred);

const prefer = async (language: Language): Promise<void> => {
	i18next.addResourceBundle(language, "translation", (await LANGUAGES[language].load()).default);
	preferred = language;
	show();
};

/** The office's screens are in English only, so the parts that they share with the driver's must be too. */
export const holdEnglish = (isHeld: boolean): void => {
	isEnglishHeld = isHeld;
	show();
};

export const chooseLanguage = async (language: Language): Promise<void> => {
	await prefer(language);
	await AsyncStorage.setItem(KEY, language);
};

const isLanguage = (code: string | null): code is Language => Object.keys(LANGUAGES).includes(code ?? "");

let restoring: Promise<void> | undefined;

/** The language that was chosen here, or else the device's. If its file cannot be fetched, the app opens in English. */
export const restoreLanguage = (): Promise<void> =>
	(restoring ??= AsyncStorage.getItem(KEY)
		.then((chosen) => [chosen, ...getLocales().map(({ languageCode }) => languageCode)])
		.then((wishes) => prefer(wishes.find(isLanguage) ?? "en"))
		.catch(() => {}));
