import { addDays, type Day, dayOf } from "@bus-console/domain/calendar";
import {
	type OfferDetail,
	offerEndpoints,
	type OfferInput,
	offerInput,
	type OfferTrial,
	offerTrialInput,
} from "@bus-console/domain/contract/offers";
import { describeArchivedRoutes } from "@bus-console/domain/offers/describe";
import { thresholdOrderProblem } from "@bus-console/domain/offers/problems";
import { termsOf, termsView, valueKindOf } from "@bus-console/domain/offers/terms";
import { type ReactElement, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";

import { Card } from "@/components/card.component";
import { ChoiceField, optionsOf } from "@/components/form/choice-field.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { useSettled } from "@/components/form/search-box.component";
import { Notice } from "@/components/notice.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { Text } from "@/components/text.component";
import { FormWithPreview } from "@/layouts/offers/form-with-preview.component";
import { OfferForm } from "@/layouts/offers/offer-form.component";
import { StartingPoints } from "@/layouts/offers/starting-points.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { NOT_SAVED, useEditor } from "@/scenes/shared/use-editor";
import { useRouteOptions } from "@/scenes/shared/use-options";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

import { confirmRunning } from "./confirm-running";
import { PreviewCard } from "./preview-card.component";
import { ReplayCard } from "./replay-card.component";
import { SuggestedThresholds } from "./suggested-thresholds.component";
import { NO_SWITCH, useOfferFilling } from "./use-offer-filling";

const AFTER_SAVING = optionsOf({ active: "Run it", draft: "Keep as a draft" });

const blankOffer = (today: Day): Partial<OfferInput> => ({
	name: "",
	type: "percent",
	value: undefined,
	valueKind: "percent",
	maxDiscount: null,
	routeIds: [],
	segment: "all",
	validFrom: today,
	validTo: addDays(today, 30),
	weekdays: [],
	blackoutDates: [],
	skipFestivalDays: false,
	...NO_SWITCH,
	status: "active",
});

const valuesOf = (offer: OfferInput): OfferInput => ({ name: offer.name, ...termsView(termsOf(offer)) });

const valuesOfCopy = (offer: OfferDetail): OfferInput => ({
	...valuesOf(offer),
	name: `${offer.name.slice(0, 73)} (copy)`,
	status: offer.status === "draft" ? "draft" : "active",
});

interface OfferEditorProps extends Pick<SceneProps<"OfferEditor">, "navigation"> {
	offer?: OfferDetail;
	copyOf?: OfferDetail;
	/** For a new offer that was opened from one route and day. */
	scope?: Partial<OfferInput>;
}

const OfferEditor = ({ navigation, offer, copyOf, scope = {} }: OfferEditorProps): ReactElement => {
	const [today] = useState(() => dayOf(Date.now()));
	const [create, update] = [useMutation(offerEndpoints.create), useMutation(offerEndpoints.update)];
	const archivedRoutes = (offer ?? copyOf)?.archivedRoutes ?? [];
	const routeOptions = useRouteOptions()?.concat(
		archivedRoutes.map(({ id, label }) => ({ value: id, label: `${label} (archived)` })),
	);
	const isUnpublished = !offer || (offer.status === "draft" && !offer.archived);
	const editor = useEditor<OfferInput, OfferInput, OfferDetail>({
		schema: offerInput,
		defaultValues: offer
			? { ...valuesOf(offer), status: isUnpublished ? "draft" : undefined }
			: { ...blankOffer(today), ...scope, ...(copyOf && valuesOfCopy(copyOf)) },
		updatedAt: offer?.updatedAt,
		tiedFields: [["type", "valueKind", "value"]],
		savedMessage: ({ status }) => (status === "draft" ? "Draft saved" : "Offer saved"),
		save: async (body, version, changes) => {
			const isRenaming = offer && Object.keys(changes).every((field) => field === "name");
			const mayBeSlip = body.status !== "draft" && !isRenaming;
			if (mayBeSlip && !(await confirmRunning({ ...body, offerId: offer?.id }, "Save anyway")))
				throw NOT_SAVED;
			return offer ? update({ id: offer.id, body: { ...changes, ...version } }) : create({ body });
		},
		onSaved: ({ id }) =>
			offer ? navigation.popTo("OfferDetail", { id }) : navigation.replace("OfferDetail", { id }),
	});
	const { form, control } = editor;
	const values = useWatch({ control }) as OfferInput;
	const { fill, onKindChange, onStartingPointChoose } = useOfferFilling(form, scope);

	// These mistakes lie between two fields, so mending either one must clear the message.
	const isMisordered = Boolean(thresholdOrderProblem(values.startOccPct, values.stopOccPct));
	const valueKind = valueKindOf(values);
	useEffect(() => {
		if (form.formState.isSubmitted) void form.trigger();
	}, [form, isMisordered, valueKind, values.validFrom]);

	const checked = offerTrialInput.safeParse({ ...values, offerId: offer?.id });
	const trial = checked.data;
	const settled = useSettled(trial ? JSON.stringify(trial) : "");
	const preview = useQuery(
		offerEndpoints.preview,
		settled ? { body: JSON.parse(settled) as OfferTrial } : null,
		{ isFleeting: true, keepPrevious: true },
	);
	const previewCard = trial ? (
		<PreviewCard
			{...{ trial, preview, routeOptions }}
			isDraft={values.status === "draft"}
			running={isUnpublished ? undefined : offer}
		/>
	) : (
		<Card title="Preview">
			<Text tone="hint">{`${checked.error?.issues[0]?.message}. The preview then runs on your coming trips.`}</Text>
		</Card>
	);
	const archivedWarning = describeArchivedRoutes(values.routeIds ?? [], archivedRoutes);
	const warnings = archivedWarning ? [archivedWarning] : ((trial && preview.data?.warnings) ?? []);

	return (
		<Screen
			title={offer ? "Edit offer" : "New offer"}
			footer={
				<>
					{warnings.length > 0 && !editor.problem && <Notice tone="warning" message={warnings.join(" ")} />}
					<SaveBar editor={editor} label="Save offer" />
				</>
			}
			body="fill"
		>
			<FormWithPreview preview={previewCard}>
				{!offer && !copyOf && <StartingPoints today={today} onChoose={onStartingPointChoose} />}
				<OfferForm
					control={control}
					today={today}
					routeOptions={routeOptions}
					preview={trial && preview.data}
					suggestion={<SuggestedThresholds values={values} onUse={fill} />}
					replays={<ReplayCard trial={trial} onUse={fill} />}
					onKindChange={onKindChange}
				/>
				{isUnpublished && (
					<Card>
						<ChoiceField control={control} name="status" label="After saving" options={AFTER_SAVING} />
					</Card>
				)}
			</FormWithPreview>
		</Screen>
	);
};

export const OfferEditorScene = ({ navigation, route }: SceneProps<"OfferEditor">): ReactElement => {
	const { id, copyOf, routeId, day } = route.params ?? {};
	const source = id ?? copyOf;
	const query = useQuery(offerEndpoints.read, source ? { id: source } : null, { fresh: true });
	// The day was chosen, so it is not skipped even if it is a festival.
	const scope =
		routeId && day
			? { routeIds: [routeId], validFrom: day, validTo: day, skipFestivalDays: false }
			: undefined;
	if (!source) return <OfferEditor navigation={navigation} scope={scope} />;
	return (
		<LoadedScreen title="Offer" query={query}>
			{(offer) => (
				<OfferEditor key={offer.id} navigation={navigation} {...(id ? { offer } : { copyOf: offer })} />
			)}
		</LoadedScreen>
	);
};
