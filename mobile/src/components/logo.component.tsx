import { Image } from "expo-image";
import type { ReactElement } from "react";

export const Logo = ({ size }: { size: number }): ReactElement => (
	<Image
		source={require("../assets/logo.png")}
		accessibilityLabel="Bus Console logo"
		style={{ width: size, height: size, borderRadius: size / 4.5 }}
	/>
);
