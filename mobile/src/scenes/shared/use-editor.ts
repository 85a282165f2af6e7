import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import {
	type DefaultValues,
	type FieldPath,
	type FieldValues,
	useForm,
	type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

import { flash } from "@/components/flash.component";
import type { Saving } from "@/components/form/save-bar.component";
import { haveUploadsWorked } from "@/components/form/uploads";
import { confirm } from "@/components/sheet/prompts.component";
import { asFailure, isTemporary } from "@/services/api-failure";
import { firstProblem } from "./form-problems";

import { confirmDiscard, useLeaveGuard } from "./use-leave-guard";

/** Throw this from `save` when the user backs out of a question. The form stays as it is. */
export const NOT_SAVED = Symbol("not saved");

interface EditorOptions<Input extends FieldValues, Output, Saved> {
	schema: z.ZodType<Output, Input>;
	defaultValues: DefaultValues<Input>;
	/** The `updatedAt` of the record as it was opened. */
	updatedAt?: string;
	/** Spread `version` into a PATCH. */
	save(values: Output, version: { updatedAt?: string }): Promise<Saved>;
	savedMessage?: string | ((saved: Saved) => string);
	/** Going back, unless given. */
	onSaved?(saved: Saved): void;
	/** False for forms with nothing worth keeping, such as sign-in. */
	asksBeforeLeaving?: boolean;
}

export interface Editor<Input extends FieldValues, Output> extends Saving {
	form: UseFormReturn<Input, unknown, Output>;
	control: UseFormReturn<Input, unknown, Output>["control"];
	/** For a form in a sheet: runs `close`, asking first if there are changes. */
	closeWith(close: () => void): () => void;
	/** Goes back without asking about changes, as when the record has been deleted. */
	leave(): void;
}

const confirmOverwrite = (): Promise<boolean> =>
	confirm({
		title: "Someone else changed this",
		message:
			"It was saved by someone else after you opened it. What you entered is still here. Saving now replaces their changes.",
		confirmLabel: "Save mine anyway",
		cancelLabel: "Keep editing",
		tone: "danger",
	});

/** A form that checks with the contract's schema, saves, marks the server's field errors, and never loses what was typed. */
export const useEditor = <Input extends FieldValues, Output extends FieldValues, Saved>(
	options: EditorOptions<Input, Output, Saved>,
): Editor<Input, Output> => {
	const { schema, defaultValues, save, savedMessage, asksBeforeLeaving = true } = options;
	const navigation = useNavigation();
	const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
	const { isDirty, isSubmitting, errors } = form.formState;
	const openedVersion = useRef(options.updatedAt);
	const [failure, setFailure] = useState<Saving["problem"]>();
	const [done, setDone] = useState<{ saved: Saved } | "left">();
	useLeaveGuard(asksBeforeLeaving && isDirty && !done);

	// Runs a render after the save, once the guard has let go.
	const onSaved = useRef(options.onSaved);
	onSaved.current = options.onSaved;
	useEffect(() => {
		if (!done) return;
		form.reset(form.getValues());
		setDone(undefined);
		if (onSaved.current && done !== "left") onSaved.current(done.saved);
		else navigation.goBack();
	}, [done, form, navigation]);

	const trySaving = async (values: Output, updatedAt: string | undefined): Promise<void> => {
		try {
			const saved = await save(values, { updatedAt });
			openedVersion.current = (saved as { updatedAt?: string } | undefined)?.updatedAt;
			if (savedMessage) flash(typeof savedMessage === "string" ? savedMessage : savedMessage(saved));
			setDone({ saved });
		} catch (error) {
			if (error === NOT_SAVED) return;
			const refusal = asFailure(error);
			if (refusal.code === "stale_edit" && (await confirmOverwrite())) return trySaving(values, undefined);
			const fields = Object.entries(refusal.fields ?? {}).filter(
				([path]) => path.split(".")[0]! in form.getValues(),
			);
			for (const [path, message] of fields) form.setError(path as FieldPath<Input>, { message });
			if (fields.length === 0) setFailure({ message: refusal.message, canRetry: isTemporary(refusal) });
		}
	};

	// The field may be scrolled out of view, so its message is repeated by the button.
	const fieldProblem = firstProblem(errors, form.control);
	return {
		form,
		control: form.control,
		isSaving: isSubmitting,
		problem:
			failure ??
			(fieldProblem && Object.keys(defaultValues).length > 2
				? { message: `Not saved. ${fieldProblem}`, canRetry: false }
				: undefined),
		submit: async () => {
			if (isSubmitting) return;
			setFailure(undefined);
			if (!(await haveUploadsWorked()))
				return setFailure({ message: "Not saved. A picture could not be uploaded.", canRetry: false });
			await form.handleSubmit((values) => trySaving(values, openedVersion.current))();
		},
		closeWith: (close) => async () => (!isDirty || (await confirmDiscard())) && close(),
		leave: () => setDone("left"),
	};
};

/** Inside `save`: makes the call, and if the server refuses with `code`, asks with its message and calls again, confirmed. */
export const askingAbout = async <Saved>(
	code: string,
	question: { title: string; confirmLabel: string },
	call: (isConfirmed: boolean) => Promise<Saved>,
): Promise<Saved> => {
	try {
		return await call(false);
	} catch (error) {
		const refusal = asFailure(error);
		if (refusal.code !== code) throw error;
		if (await confirm({ ...question, message: refusal.message, tone: "danger" })) return call(true);
		throw NOT_SAVED;
	}
};
