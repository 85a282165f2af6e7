import { CODE_LENGTH } from "@bus-console/domain/contract/auth";
import type { ReactElement } from "react";
import { OtpInput } from "react-native-otp-entry";

import { FieldFrame } from "@/components/form/field.component";
import { font } from "@/components/text.component";
import { createStyles, RADIUS, useColors, useStyles } from "@/components/theme";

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
	return (
		<FieldFrame label="Sign-in code" hideLabel error={error}>
			<OtpInput
				numberOfDigits={CODE_LENGTH}
				focusColor={useColors()("text-primary-color")}
				onTextChange={onChange}
				onFilled={onFilled}
				textInputProps={{ accessibilityLabel: "Sign-in code" }}
				theme={{ pinCodeContainerStyle: styles.digit, pinCodeTextStyle: styles.text }}
			/>
		</FieldFrame>
	);
};

const themedStyles = createStyles({
	digit: { width: "15%", height: 56, borderRadius: RADIUS, borderColor: "border-control" },
	text: { ...font("bold"), fontSize: 22, color: "text-basic-color" },
});
