// A browser moves out of the keyboard's way by itself, so the web build needs none of the native libraries.
export { Fragment as AboveKeyboard, Fragment as InputRoot } from "react";
export { ScrollView as FormScrollView } from "react-native";

export const useKeyboardHeight = (): number => 0;
