import { type FareRule, fareRuleInput, type RouteFares } from "@bus-console/domain/contract/fare-schemas";
import { fareEndpoints, fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { usualRuleName } from "@bus-console/domain/fares/names";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { attempt, flash } from "@/components/flash.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { RuleForm } from "@/layouts/fares/rule-form.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useEditor } from "@/scenes/shared/use-editor";
import { useRouteOptions } from "@/scenes/shared/use-options";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

import { withOptionalName } from "./optional-name";
import { useFareReview } from "./use-fare-review";

const TITLE = "Fare rule";
const formSchema = withOptionalName(fareRuleInput, usualRuleName);
const BLANK = {
	name: "",
	weekdays: [],
	from: null,
	to: null,
	adjustment: "add_percent" as const,
	value: undefined,
};

const newRule = ({ rules }: RouteFares): Partial<FareRule> => {
	// Once the weekend has its rule, the next one is most likely a festival's.
	return { ...BLANK, kind: rules.some(({ kind }) => kind === "weekday") ? "dated" : "weekday" };
};

const RuleEditor = ({ fares, rule }: { fares: RouteFares; rule?: FareRule }): ReactElement => {
	const navigation = useNavigation();
	const review = useFareReview();
	const routeOptions = useRouteOptions();
	const create = useMutation(fareRuleEndpoints.create);
	const update = useMutation(fareRuleEndpoints.update);
	const remove = useMutation(fareRuleEndpoints.remove);
	const editor = useEditor({
		schema: formSchema,
		defaultValues: { ...(rule ?? newRule(fares)), routeIds: [fares.routeId] },
		updatedAt: rule?.updatedAt,
		tiedFields: [["adjustment", "value"]],
		savedMessage: "Rule saved",
		save: async (body, version) => {
			const question = { title: `Save “${body.name}”?`, confirmLabel: "Save rule" };
			if (!rule) {
				await review.beforeSaving(fareRuleEndpoints.previewCreate, { body }, question);
				return create({ body });
			}
			const request = { id: rule.id, body: { ...body, ...version } };
			await review.beforeSaving(fareRuleEndpoints.previewUpdate, request, question);
			return update(request);
		},
	});

	const onRemovePress = ({ id, name }: FareRule): Promise<unknown> =>
		attempt(async () => {
			const question = { title: `Remove “${name}”?`, confirmLabel: "Remove the rule" };
			if (!(await review.ask(fareRuleEndpoints.previewRemove, { id }, question))) return;
			editor.form.reset();
			await remove({ id });
			flash("Rule removed");
			navigation.goBack();
		});

	return (
		<Screen
			title={rule ? "Edit rule" : "New rule"}
			actions={[
				rule && {
					label: "Remove rule",
					icon: "trash-outline",
					tone: "danger",
					edits: true,
					onPress: () => onRemovePress(rule),
				},
			]}
			footer={<SaveBar editor={editor} label="Review and save" />}
		>
			<RuleForm control={editor.control} standardFare={fares.fare} routeOptions={!rule && routeOptions} />
			{review.sheet}
		</Screen>
	);
};

export const FareRuleEditorScene = ({ route }: SceneProps<"FareRuleEditor">): ReactElement => {
	const { routeId, ruleId } = route.params;
	const faresQuery = useQuery(fareEndpoints.read, { id: routeId });
	const ruleQuery = useQuery(fareRuleEndpoints.read, ruleId ? { id: ruleId } : null, { fresh: true });
	return (
		<LoadedScreen title={TITLE} query={faresQuery}>
			{(fares) =>
				ruleId ? (
					<LoadedScreen title={TITLE} query={ruleQuery}>
						{(rule) => <RuleEditor key={rule.id} fares={fares} rule={rule} />}
					</LoadedScreen>
				) : (
					<RuleEditor fares={fares} />
				)
			}
		</LoadedScreen>
	);
};
