import { type ReactElement, type ReactNode, useContext } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { type ApiFailure, isTemporary, isUnanswered } from "@/services/api-failure";
import { t } from "@/services/language.service";
import type { Loadable } from "@/services/loadable";
import { failureWords } from "@/services/wording.service";

import { type Action, Button } from "./button.component";
import { Icon, type IconName } from "./icon.component";
import { Notice } from "./notice.component";
import { OfflineContext } from "./offline.context";
import { Stack } from "./stack.component";
import { Text } from "./text.component";
import { useColors } from "./theme";

export interface EmptyStateProps {
	icon: IconName;
	title: string;
	message?: string;
	action?: Action | false;
}

export const EmptyState = ({ icon, title, message, action }: EmptyStateProps): ReactElement => (
	<Stack style={styles.centred}>
		<Icon name={icon} tone="primary" size={44} />
		<Text variant="title" style={styles.words}>
			{title}
		</Text>
		{message ? (
			<Text tone="hint" style={styles.words}>
				{message}
			</Text>
		) : null}
		{action && <Button {...action} />}
	</Stack>
);

export const Loading = (): ReactElement => (
	<ActivityIndicator
		accessibilityLabel={t("common.loading")}
		size="large"
		color={useColors()("text-primary-color")}
		style={styles.centred}
	/>
);

/** Says why a read failed. Cached data stays in view, and the offline banner speaks for itself. */
export const ReadFailure = ({
	query: { data, failure, refetch },
}: {
	query: Loadable<unknown>;
}): ReactElement | null => {
	const isOffline = useContext(OfflineContext);
	if (!failure) return null;
	const retry = { label: t("common.retry"), onPress: refetch };
	if (canShow(data, failure))
		return isOffline && isUnanswered(failure) ? null : (
			<Notice tone="danger" message={failureWords(failure)} action={retry} />
		);
	if (failure.status === 403)
		return (
			<EmptyState
				icon="lock-closed-outline"
				title={t("failure.notAllowed")}
				message={t("failure.askAdmin")}
			/>
		);
	if (failure.status === 404)
		return (
			<EmptyState icon="help-circle-outline" title={t("failure.notFound")} message={failureWords(failure)} />
		);
	return (
		<EmptyState
			icon="cloud-offline-outline"
			title={t("failure.notLoaded")}
			message={failureWords(failure)}
			action={retry}
		/>
	);
};

/** A cached copy is not shown once the server has refused it. */
export const canShow = <Data,>(data: Data | undefined, failure: ApiFailure | undefined): data is Data =>
	data !== undefined && (!failure || isTemporary(failure));

/** Draws `children` once there is data, and the loading and error states until then. */
export const Loaded = <Data,>({
	query,
	children,
}: {
	query: Loadable<Data>;
	children(data: Data): ReactNode;
}): ReactElement => (
	<>
		<ReadFailure query={query} />
		{canShow(query.data, query.failure) ? children(query.data) : !query.failure && <Loading />}
	</>
);

const styles = StyleSheet.create({
	centred: { alignItems: "center", alignSelf: "center", paddingVertical: 40, paddingHorizontal: 16 },
	words: { maxWidth: 420, textAlign: "center" },
});
