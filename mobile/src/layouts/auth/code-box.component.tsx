import { CODE_LENGTH } from "@bus-console/domain/contract/auth";
import { type ReactElement, useRef } from "react";
import { OtpInput, type OtpInputRef } from "react-native-otp-entry";

import { FieldFrame } from "@/components/form/field.component";
import { font } from "@/components/text.component";
import { createStyles, RADIUS, useColors, useStyles } from "@/components/theme";
import { t } from "@/services/language.service";

export const CodeBox = ({
	error,
	onChange,
	onFilled,
}: {
	error?: string;
	onChange(code: string): void;
	onFilled(): void;
}): ReactElement => {
	const styles = useStyles(themedStyles);
	const input = useRef<OtpInputRef>(null);
	return (
		<FieldFrame label={t("signIn.code")} hideLabel error={error}>
			<OtpInput
				ref={input}
				numberOfDigits={CODE_LENGTH}
				focusColor={useColors()("text-primary-color")}
				onTextChange={onChange}
				onFilled={onFilled}
				textInputProps={{
					accessibilityLabel: t("signIn.code"),
					// A pasted code may hold spaces, which would count against the length.
					maxLength: undefined,
					onChangeText: (typed) => input.current?.setValue(typed.replace(/\D/g, "")),
				}}
				theme={{ pinCodeContainerStyle: styles.digit, pinCodeTextStyle: styles.text }}
			/>
		</FieldFrame>
	);
};

const themedStyles = createStyles({
	digit: { width: "15%", height: 56, borderRadius: RADIUS, borderColor: "border-control" },
	text: { ...font("bold"), fontSize: 22, color: "text-basic-color" },
});
