import { type LinkingOptions, NavigationContainer } from "@react-navigation/native";
import { type ComponentProps, type ReactElement, useMemo } from "react";

import type { ParamList } from "@/scenes/shared/screens";
import { useAppSelector } from "@/store/store";

import { BackgroundWork } from "./background-work.component";
import { useNavigationTheme } from "./use-navigation-theme";

type MemberNavigationProps = ComponentProps<typeof NavigationContainer<ParamList>> & {
	linking: LinkingOptions<ParamList>;
};

/** What the office's navigator and the driver's have in common. */
export const MemberNavigation = ({ linking, children, ...props }: MemberNavigationProps): ReactElement => {
	const isFirstSignIn = useAppSelector((state) => state.session.endedSignIns === 0);
	// The link that opened the app was meant for whoever was signed in first.
	const ownLinking = useMemo(
		() => ({ ...linking, ...(!isFirstSignIn && { getInitialURL: () => null }) }),
		[linking, isFirstSignIn],
	);
	return (
		<NavigationContainer
			{...props}
			theme={useNavigationTheme()}
			linking={ownLinking}
			documentTitle={{ formatter: (options) => [options?.title, "Bus Console"].filter(Boolean).join(" · ") }}
		>
			{children}
			<BackgroundWork />
		</NavigationContainer>
	);
};
