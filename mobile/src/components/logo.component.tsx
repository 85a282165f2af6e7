import type { ReactElement } from "react";
import { Image } from "react-native";

export const Logo = ({ size }: { size: number }): ReactElement => (
	<Image
		source={require("../assets/logo.png")}
		accessibilityLabel="Bus Console logo"
		style={{ width: size, height: size, borderRadius: size / 4.5 }}
	/>
);
