import type { ReactElement, ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
	KeyboardAwareScrollView,
	KeyboardProvider,
	KeyboardStickyView,
	useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const FOOTER_ROOM = 110;

export const InputRoot = ({ children }: { children: ReactNode }): ReactElement => (
	<GestureHandlerRootView>
		<KeyboardProvider>{children}</KeyboardProvider>
	</GestureHandlerRootView>
);

export const FormScrollView = (props: ScrollViewProps): ReactElement => (
	<KeyboardAwareScrollView bottomOffset={FOOTER_ROOM} {...props} />
);

/** Also inside a modal, whose window the keyboard library stops Android from resizing. */
export const useKeyboardHeight = (): number =>
	useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

/** The keyboard covers the home bar, so the room that was left for that is taken back. */
export const AboveKeyboard = ({ children }: { children: ReactNode }): ReactElement => (
	<KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>{children}</KeyboardStickyView>
);
