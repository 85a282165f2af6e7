import type { Role } from "@bus-console/domain/contract/endpoint";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

/** Each screen's name and params. A feature adds its own in its `screens.ts`. */
export interface ScreenParams {
	Home: { screen: TabName } | undefined;
}

export type TabName = "Dashboard" | "Trips" | "Live" | "Offers" | "More";
export type ScreenName = keyof ScreenParams;
export type ParamList = { [Name in ScreenName]: ScreenParams[Name] };
export type SceneProps<Name extends ScreenName> = NativeStackScreenProps<ParamList, Name>;

declare global {
	// eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` from this.
	namespace ReactNavigation {
		// eslint-disable-next-line @typescript-eslint/no-empty-object-type
		interface RootParamList extends ParamList {}
	}
}

export interface ScreenEntry {
	name: ScreenName;
	/** Its link on the web and in the app's scheme. Params are strings, since they live in the link. */
	path: string;
	roles: readonly Role[];
	component: ComponentType;
}

export const screen = <Name extends ScreenName>(
	name: Name,
	path: string,
	roles: readonly Role[],
	component: ComponentType<SceneProps<Name>>,
): ScreenEntry => ({
	name,
	path,
	roles,
	component: component as ComponentType,
});
