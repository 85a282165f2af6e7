import { attempt } from "@/components/flash.component";
import { showActions } from "@/components/sheet/prompts.component";
import { UNREACHABLE } from "@/services/api-failure";
import { chooseLanguage, type Language, LANGUAGES, shownLanguage, t } from "@/services/language.service";

export const askLanguage = (onChosen?: () => unknown): void =>
	showActions(
		t("common.language"),
		(Object.keys(LANGUAGES) as Language[]).map((language) => ({
			label: LANGUAGES[language].name,
			icon: language === shownLanguage() ? "radio-button-on" : "radio-button-off",
			// A browser fetches the language's file now.
			onPress: () =>
				attempt(() => chooseLanguage(language).then(onChosen, () => Promise.reject(UNREACHABLE))),
		})),
	);
