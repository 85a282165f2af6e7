import { type Clash, isSame, merge, type MergeRules, type Path } from "@bus-console/domain/edits/merge";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { DefaultValues, FieldValues, UseFormReturn } from "react-hook-form";

import { fieldsOf } from "@/components/form/field-labels";
import { isAnySheetOpen } from "@/components/sheet/prompts.component";
import type { ApiFailure } from "@/services/api-failure";
import { dataChanged } from "@/store/session.slice";
import { store } from "@/store/store";

import { askWhoseToKeep } from "./clash-question";
import { type ClashWords, clashWords } from "./clash-words";
import { useRenderWait } from "./use-render-wait";

/** Values that an editor keeps outside the form library, such as a large table of fares. */
export interface ValuesBeside<Values = unknown> {
	/** As the server has them now. */
	saved: Values;
	/** `saved`, or an earlier copy of it, with this person's edits laid over. */
	withEdits(saved: Values): Values;
	/** Makes the edits whatever turns `saved` into `merged`. */
	replace(merged: Values): void;
	describe(clash: Clash): ClashWords;
}

/** The record as last read. Make these from the query's data on every render, so that another's edit reaches them. */
export interface EditedRecord<Input> {
	defaultValues: DefaultValues<Input>;
	updatedAt?: string;
	beside?: ValuesBeside;
	tiedFields?: (keyof Input & string)[][];
}

export interface Contents {
	values: FieldValues;
	beside: unknown;
}

export interface Merging {
	/** The `updatedAt` of the version that the edits are made on. */
	version(): string | undefined;
	contents(): Contents;
	hasChanged(field: string): boolean;
	/** Takes in a newer version that is already at hand, unless it clashes. */
	catchUp(): Promise<void>;
	/** Reads the version that made a save stale and takes it in. False if the user backs out of a clash. */
	resolve(refusal: ApiFailure): Promise<boolean>;
	/** Further edits are made on what was saved. */
	noteSaved(sent: Contents, updatedAt: string | undefined): void;
}

export const editorOf = (refusal: ApiFailure): string =>
	typeof refusal.editedBy === "string" ? refusal.editedBy : "Someone else";

/** Keeps the version that a form was opened on, to join this person's edits with those saved by others since. */
export const useMerging = <Input extends FieldValues, Output>(
	form: UseFormReturn<Input, unknown, Output>,
	record: EditedRecord<Input>,
	isSaving: boolean,
): Merging => {
	const latest = useRef(record);
	latest.current = record;
	const theirs = (): Contents => ({
		values: latest.current.defaultValues as FieldValues,
		beside: latest.current.beside?.saved,
	});
	const [base] = useState(() => ({ contents: theirs(), updatedAt: record.updatedAt }));
	const rendered = useRenderWait();

	const mine = (): Contents => ({
		// The form changes its arrays in place.
		values: structuredClone(form.getValues()),
		beside: latest.current.beside?.withEdits(base.contents.beside),
	});
	const isBehind = (): boolean =>
		base.updatedAt !== undefined && (latest.current.updatedAt ?? "") > base.updatedAt;
	const isRowOfFields = ([part, ...path]: Path): boolean =>
		part === "values" && fieldsOf(form.control).has([...path, 0].join("."));
	const joined = (winner: MergeRules["winner"]): { merged: Contents; clashes: Clash[] } =>
		merge(
			{ base: base.contents, mine: mine(), theirs: theirs() },
			{ winner, isRowOfFields, tiedFields: record.tiedFields },
		);

	const moveToLatest = async (merged: Contents): Promise<void> => {
		const isOnlyNewer = isSame(base.contents, theirs());
		Object.assign(base, { contents: theirs(), updatedAt: latest.current.updatedAt });
		if (isOnlyNewer) return;
		form.reset(latest.current.defaultValues);
		form.reset(merged.values as Input, { keepDefaultValues: true });
		latest.current.beside?.replace(merged.beside);
		await rendered();
	};

	const wordsOf = ({ path: [part, ...path], ...clash }: Clash): ClashWords =>
		part === "beside" && latest.current.beside
			? latest.current.beside.describe({ path, ...clash })
			: clashWords({ path, ...clash }, fieldsOf(form.control));

	// A form that nobody has touched follows the record. An open sheet may hold a copy of part of it.
	const follow = useEffectEvent((): void => {
		if (isBehind() && !isSaving && !isAnySheetOpen() && isSame(mine(), base.contents))
			void moveToLatest(theirs());
	});
	useEffect(() => follow(), [record.updatedAt]);

	return {
		version: () => base.updatedAt,
		contents: mine,
		hasChanged: (field) => !isSame(form.getValues()[field], base.contents.values[field]),
		catchUp: async () => {
			const result = isBehind() ? joined("mine") : undefined;
			if (result?.clashes.length === 0) await moveToLatest(result.merged);
		},
		resolve: async (refusal) => {
			if (!isBehind()) store.dispatch(dataChanged());
			if (!(await rendered(isBehind))) {
				const message = `Not saved. ${editorOf(refusal)} changed this, and their changes could not be read.`;
				throw { status: 0, code: "stale_edit_unread", message } satisfies ApiFailure;
			}
			const { clashes } = joined("mine");
			const seen = latest.current.updatedAt;
			const winner =
				clashes.length > 0 ? await askWhoseToKeep(clashes.map(wordsOf), editorOf(refusal)) : "mine";
			// An answer holds for the clashes that were shown. After yet another edit, the save is refused and asks again.
			if (winner && seen === latest.current.updatedAt) await moveToLatest(joined(winner).merged);
			return winner !== undefined;
		},
		noteSaved: (contents, updatedAt = base.updatedAt) => void Object.assign(base, { contents, updatedAt }),
	};
};
