import type { ReactElement, ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
	KeyboardAwareScrollView,
	KeyboardProvider,
	KeyboardStickyView,
} from "react-native-keyboard-controller";

const FOOTER_ROOM = 110;

export const InputRoot = ({ children }: { children: ReactNode }): ReactElement => (
	<GestureHandlerRootView>
		<KeyboardProvider>{children}</KeyboardProvider>
	</GestureHandlerRootView>
);

export const FormScrollView = (props: ScrollViewProps): ReactElement => (
	<KeyboardAwareScrollView bottomOffset={FOOTER_ROOM} {...props} />
);

export const AboveKeyboard = ({ children }: { children: ReactNode }): ReactElement => (
	<KeyboardStickyView>{children}</KeyboardStickyView>
);
