import { isSame } from "@bus-console/domain/edits/merge";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { type FieldPath, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

import { flash } from "@/components/flash.component";
import type { Saving } from "@/components/form/save-bar.component";
import { haveUploadsWorked } from "@/components/form/uploads";
import { closePrompts, confirm, tell } from "@/components/sheet/prompts.component";
import { type ApiFailure, asFailure, isTemporary } from "@/services/api-failure";
import { failureWords } from "@/services/wording.service";
import { watchWrites } from "@/store/writes";

import { firstProblem } from "./form-problems";
import { useIsMounted } from "./use-is-mounted";
import { confirmDiscard, confirmLeavingUnanswered, useLeaveGuard } from "./use-leave-guard";
import { type Contents, type EditedRecord, useMerging } from "./use-merging";

/** Throw this from `save` when the user backs out of a question. The form stays as it is. */
export const NOT_SAVED = Symbol("not saved");

/** How many other people's saves one press of Save takes in before it gives up. */
const MOST_MERGES = 5;

interface EditorOptions<Input extends FieldValues, Output, Saved> extends EditedRecord<Input> {
	schema: z.ZodType<Output, Input>;
	/** A PATCH sends `changes`, the fields that were changed, with `version` spread in. */
	save(values: Output, version: { updatedAt?: string }, changes: Partial<Output>): Promise<Saved>;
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

/**
 * A form that checks with the contract's schema, saves, marks the server's field errors, joins its edits with other
 * people's, and never loses what was typed.
 */
export const useEditor = <Input extends FieldValues, Output extends FieldValues, Saved>(
	options: EditorOptions<Input, Output, Saved>,
): Editor<Input, Output> => {
	const { schema, defaultValues, asksBeforeLeaving = true } = options;
	const latest = useRef(options);
	latest.current = options;
	const navigation = useNavigation();
	const isMounted = useIsMounted();
	const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
	const { isDirty, errors } = form.formState;
	const [isSaving, setIsSaving] = useState(false);
	const [failure, setFailure] = useState<Saving["problem"]>();
	const [done, setDone] = useState<{ saved: Saved } | "left">();
	const merging = useMerging(form, options, isSaving);

	const [isAwaitingAnswer, setIsAwaitingAnswer] = useState(false);
	const shouldAsk = (isDirty || isAwaitingAnswer) && !done;
	const confirmLeaving = isAwaitingAnswer ? confirmLeavingUnanswered : confirmDiscard;
	useLeaveGuard(asksBeforeLeaving && shouldAsk, confirmLeaving);

	// Runs a render after the save, once the guard has let go.
	useEffect(() => {
		if (!done) return;
		form.reset(form.getValues());
		setDone(undefined);
		if (latest.current.onSaved && done !== "left") latest.current.onSaved(done.saved);
		else navigation.goBack();
	}, [done, form, navigation]);

	/** `sent` is what the form held when its write went out, if it made one. The answer can come much later. */
	const finish = async (saved: Saved, sent: Contents | undefined): Promise<void> => {
		const { savedMessage, updatedAt } = latest.current;
		const message = typeof savedMessage === "function" ? savedMessage(saved) : savedMessage;
		const contents = merging.contents();
		const hasLaterChanges = asksBeforeLeaving && isMounted.current && sent && !isSame(sent, contents);
		merging.noteSaved(sent ?? contents, (saved as { updatedAt?: string } | undefined)?.updatedAt);
		if (sent && isMounted.current) closePrompts();
		if (hasLaterChanges && updatedAt !== undefined) {
			form.reset(sent.values as Input);
			form.reset(contents.values as Input, { keepDefaultValues: true });
			const later = "What you changed while waiting is not saved yet.";
			return setFailure({ message: `${message ?? "Saved"}. ${later}`, canRetry: false, tone: "warning" });
		}
		if (hasLaterChanges)
			await tell(
				message ?? "Saved",
				"This went through as you first sent it, without what you changed while waiting.",
			);
		else if (message) flash(message);
		setDone({ saved });
	};

	const trySaving = async (values: Output): Promise<void> => {
		const changes = Object.fromEntries(Object.entries(values).filter(([field]) => merging.hasChanged(field)));
		let sent: Contents | undefined;
		const stopWatching = watchWrites(() => {
			sent = merging.contents();
			setIsAwaitingAnswer(true);
		});
		const saved = await latest.current
			.save(values, { updatedAt: merging.version() }, changes as Partial<Output>)
			.finally(() => {
				stopWatching();
				setIsAwaitingAnswer(false);
			});
		await finish(saved, sent);
	};

	const showRefusal = (refusal: ApiFailure): void => {
		if (!isMounted.current) return flash(refusal.message, "danger");
		// The person's role has changed, and the form may be about to give way to what they can still see.
		if (refusal.status === 403) return flash(`Not saved. ${failureWords(refusal)}`, "danger");
		const fields = Object.entries(refusal.fields ?? {}).filter(
			([path]) => path.split(".")[0]! in form.getValues(),
		);
		for (const [path, message] of fields) form.setError(path as FieldPath<Input>, { message });
		if (fields.length === 0) setFailure({ message: failureWords(refusal), canRetry: isTemporary(refusal) });
	};

	const saveWithOthersEdits = async (mergesLeft: number): Promise<void> => {
		try {
			await form.handleSubmit(trySaving)();
		} catch (error) {
			const refusal = asFailure(error);
			if (refusal.code !== "stale_edit" || mergesLeft === 0 || !isMounted.current) throw error;
			if (await merging.resolve(refusal)) await saveWithOthersEdits(mergesLeft - 1);
		}
	};

	const isSubmitting = useRef(false);
	const submit = async (): Promise<void> => {
		if (isSubmitting.current) return;
		setIsSaving((isSubmitting.current = true));
		setFailure(undefined);
		try {
			if (!(await haveUploadsWorked()))
				return setFailure({
					message: "Not saved. A picture is not uploaded: retry it or remove it.",
					canRetry: false,
				});
			await merging.catchUp();
			await saveWithOthersEdits(MOST_MERGES);
		} catch (error) {
			if (error !== NOT_SAVED) showRefusal(asFailure(error));
		} finally {
			setIsSaving((isSubmitting.current = false));
		}
	};

	// The field may be scrolled out of view, so its message is repeated by the button.
	const fieldProblem = firstProblem(errors, form.control);
	return {
		form,
		control: form.control,
		isSaving,
		problem:
			failure ??
			(fieldProblem && Object.keys(defaultValues).length > 2
				? { message: `Not saved. ${fieldProblem}`, canRetry: false }
				: undefined),
		submit,
		closeWith: (close) => async () => (!shouldAsk || (await confirmLeaving())) && close(),
		// A deleted record's form may already have given way to "Not found".
		leave: () => (isMounted.current ? setDone("left") : navigation.goBack()),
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
