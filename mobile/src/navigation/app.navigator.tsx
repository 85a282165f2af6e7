import { authEndpoints } from "@bus-console/domain/contract/auth";
import type { Role } from "@bus-console/domain/contract/endpoint";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType, lazy, type ReactElement, useLayoutEffect } from "react";

import { Button } from "@/components/button.component";
import { SalesStoppedContext } from "@/components/sales-stopped.context";
import { Screen } from "@/components/screen.component";
import { Loaded, Loading } from "@/components/states.component";
import { WhileFetching } from "@/components/while-fetching.component";
import { CreateCompanyScene } from "@/scenes/auth/create-company.component";
import { SignInScene } from "@/scenes/auth/sign-in.component";
import { holdEnglish, t } from "@/services/language.service";
import { signOut } from "@/store/session";
import { useAppSelector } from "@/store/store";
import { AccountContext } from "@/store/use-account";
import { useQuery } from "@/store/use-query";

import { useNavigationTheme } from "./use-navigation-theme";

const OfficeNavigator = lazy(async () => ({ default: (await import("./office.navigator")).OfficeNavigator }));
const DriverNavigator = lazy(async () => ({ default: (await import("./driver.navigator")).DriverNavigator }));

const Stack = createNativeStackNavigator();

/** Has no links of its own, so the address that was asked for is still there after signing in. */
const Entrance = ({ scene }: { scene: ComponentType }): ReactElement => (
	<NavigationContainer theme={useNavigationTheme()} documentTitle={{ formatter: () => "Bus Console" }}>
		<Stack.Navigator screenOptions={{ headerShown: false }}>
			<Stack.Screen name="Entrance" component={scene} />
		</Stack.Navigator>
	</NavigationContainer>
);

const MemberNavigator = ({ role }: { role: Role }): ReactElement => (
	<WhileFetching
		fallback={
			<Screen title="Bus Console">
				<Loading />
			</Screen>
		}
	>
		{role === "driver" ? <DriverNavigator /> : <OfficeNavigator role={role} />}
	</WhileFetching>
);

const SignedIn = (): ReactElement => {
	const query = useQuery(authEndpoints.account, {});
	const account = query.data;
	const isEnglish = account !== undefined && account.member?.role !== "driver";
	useLayoutEffect(() => {
		holdEnglish(isEnglish);
		return () => holdEnglish(false);
	}, [isEnglish]);
	if (!account) {
		return (
			<Screen
				title="Bus Console"
				footer={query.failure && <Button appearance="ghost" label={t("account.signOut")} onPress={signOut} />}
			>
				<Loaded query={query}>{() => null}</Loaded>
			</Screen>
		);
	}
	const { member } = account;
	return (
		<AccountContext value={account}>
			<SalesStoppedContext value={Boolean(account.company?.deletionRequestedAt)}>
				{member ? (
					<MemberNavigator key={member.id + member.role} role={member.role} />
				) : (
					<Entrance scene={CreateCompanyScene} />
				)}
			</SalesStoppedContext>
		</AccountContext>
	);
};

export const AppNavigator = (): ReactElement =>
	useAppSelector((state) => state.session.status) === "signedIn" ? (
		<SignedIn />
	) : (
		<Entrance scene={SignInScene} />
	);
