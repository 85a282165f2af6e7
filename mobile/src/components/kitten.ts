// The parts of UI Kitten in use. Its index would bring every other component into the web build.
export { ApplicationProvider, StyleService, useStyleSheet, useTheme } from "@ui-kitten/components/theme";
export { Button } from "@ui-kitten/components/ui/button/button.component";
export { Input } from "@ui-kitten/components/ui/input/input.component";
export { Layout } from "@ui-kitten/components/ui/layout/layout.component";
