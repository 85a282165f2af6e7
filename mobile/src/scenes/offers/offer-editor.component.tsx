import { addDays, type Day, dayOf } from "@bus-console/domain/calendar";
import {
	type Offer,
	offerEndpoints,
	type OfferInput,
	offerInput,
	type OfferTrial,
	offerTrialInput,
	type OfferType,
} from "@bus-console/domain/contract/offers";

import { thresholdOrderProblem } from "@bus-console/domain/offers/problems";

import { switchesItself, termsOf, termsView, valueKindOf } from "@bus-console/domain/offers/terms";
import { type ReactElement, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";

import { Card } from "@/components/card.component";
import { ChoiceField, optionsOf } from "@/components/form/choice-field.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { useSettled } from "@/components/form/search-box.component";

import { LoadedScreen, Screen } from "@/components/screen.component";

import { Text } from "@/components/text.component";
import { FormWithPreview } from "@/layouts/offers/form-with-preview.component";
import { OfferForm } from "@/layouts/offers/offer-form.component";

import { StartingPoints } from "@/layouts/offers/starting-points.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { useEditor } from "@/scenes/shared/use-editor";
import { useRouteOptions } from "@/scenes/shared/use-options";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

import { OfferTrialCards } from "./offer-trial-cards.component";

const AFTER_SAVING = optionsOf({ active: "Run it", draft: "Keep as a draft" });
const NO_SWITCH = { windowHours: null, startOccPct: null, stopOccPct: null };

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
	...NO_SWITCH,
	status: "active",
});

const valuesOf = (offer: OfferInput): OfferInput => ({ name: offer.name, ...termsView(termsOf(offer)) });

interface OfferEditorProps extends Pick<SceneProps<"OfferEditor">, "navigation"> {
	offer?: Offer;
	copyOf?: Offer;
}

const OfferEditor = ({ navigation, offer, copyOf }: OfferEditorProps): ReactElement => {
	const [today] = useState(() => dayOf(Date.now()));
	const [create, update] = [useMutation(offerEndpoints.create), useMutation(offerEndpoints.update)];
	const routeOptions = useRouteOptions();
	const isUnpublished = !offer || (offer.status === "draft" && !offer.archived);
	const editor = useEditor<OfferInput, OfferInput, Offer>({
		schema: offerInput,
		defaultValues: offer
			? { ...valuesOf(offer), status: isUnpublished ? "draft" : undefined }
			: {
					...blankOffer(today),
					...(copyOf && { ...valuesOf(copyOf), name: `${copyOf.name.slice(0, 73)} (copy)` }),
				},
		updatedAt: offer?.updatedAt,
		savedMessage: ({ status }) => (status === "draft" ? "Draft saved" : "Offer saved"),
		save: (body, version) =>
			offer ? update({ id: offer.id, body: { ...body, ...version } }) : create({ body }),
		onSaved: ({ id }) =>
			offer ? navigation.popTo("OfferDetail", { id }) : navigation.replace("OfferDetail", { id }),
	});
	const { form, control } = editor;
	const values = useWatch({ control }) as OfferInput;

	const fill = (changes: Partial<OfferInput>): void => {
		for (const [name, value] of Object.entries(changes))
			form.setValue(name as keyof OfferInput, value, { shouldDirty: true });
		if (form.formState.isSubmitted) void form.trigger();
	};
	// Fields that go out of view are emptied, so that a mistake in one cannot block the save.
	const onTypeChange = (type: OfferType): void =>
		fill({ type, valueKind: valueKindOf({ ...values, type }), ...(!switchesItself({ type }) && NO_SWITCH) });
	const isFlat = valueKindOf(values) === "flat";
	useEffect(() => {
		if (isFlat) form.setValue("maxDiscount", null);
	}, [form, isFlat]);
	// These mistakes lie between two fields, so mending either one must clear the message.
	const isMisordered = Boolean(thresholdOrderProblem(values.startOccPct, values.stopOccPct));
	useEffect(() => {
		if (form.formState.isSubmitted) void form.trigger();
	}, [form, isMisordered, isFlat, values.validFrom]);

	const checked = offerTrialInput.safeParse({ ...values, offerId: offer?.id });
	const trial = checked.data;
	const settled = useSettled(trial ? JSON.stringify(trial) : "");
	const preview = useQuery(
		offerEndpoints.preview,
		settled ? { body: JSON.parse(settled) as OfferTrial } : null,
		{
			isFleeting: true,
			keepPrevious: true,
		},
	);
	const trialCards = trial ? (
		<OfferTrialCards {...{ trial, preview, routeOptions }} running={isUnpublished ? undefined : offer} />
	) : (
		<Card title="Preview">
			<Text tone="hint">{`${checked.error?.issues[0]?.message}. The preview then runs on your coming trips.`}</Text>
		</Card>
	);

	return (
		<Screen
			title={offer ? "Edit offer" : "New offer"}
			footer={<SaveBar editor={editor} label="Save offer" />}
			body="fill"
		>
			<FormWithPreview preview={trialCards}>
				{!offer && !copyOf && (
					<StartingPoints
						today={today}
						onChoose={(point) => fill({ ...valuesOf(point), routeIds: values.routeIds })}
					/>
				)}
				<OfferForm
					control={control}
					today={today}
					routeOptions={routeOptions}
					preview={trial && preview.data}
					onTypeChange={onTypeChange}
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
	const { id, copyOf } = route.params ?? {};
	const source = id ?? copyOf;
	const query = useQuery(offerEndpoints.read, source ? { id: source } : null, { fresh: true });
	if (!source) return <OfferEditor navigation={navigation} />;
	return (
		<LoadedScreen title="Offer" query={query}>
			{(offer) => (
				<OfferEditor key={offer.id} navigation={navigation} {...(id ? { offer } : { copyOf: offer })} />
			)}
		</LoadedScreen>
	);
};
