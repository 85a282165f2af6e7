import { isSame } from "@bus-console/domain/edits/merge";
import { type Draft, type DraftStop, withStops } from "@bus-console/domain/routes/draft";
import type { RouteFormInput, RouteFormOutput } from "@bus-console/domain/routes/draft-checks";
import { useCallback, useMemo, useState } from "react";
import { useController, type UseFormReturn } from "react-hook-form";

const UNDO_STEPS = 50;
const TYPED_PARTS = ["origin", "destination", "usualDeparture", "distanceKm", "durationMin"] as const;
const PARTS = ["stops", ...TYPED_PARTS] as const;

/** These keep their identity, so the rows of a long timeline need not be drawn again. */
export interface DraftChanges {
	read(): Draft;
	/** `notice` is for a change that removes something: it is shown beside an Undo button. */
	change(revise: (draft: Draft) => Draft, notice?: string): void;
	changeStops(revise: (stops: DraftStop[]) => DraftStop[], notice?: string): void;
	/** For what follows from the user's last change, and is undone with it. */
	amend(revise: (draft: Draft) => Draft): void;
}

interface DraftState {
	stops: DraftStop[];
	error: string | undefined;
	changes: DraftChanges;
	notice: string | undefined;
	undo: (() => void) | undefined;
}

interface Step {
	before: Draft;
	after: Draft;
	notice?: string;
}

/** The parts of the route form that change together, with undo. */
export const useDraft = (form: UseFormReturn<RouteFormInput, unknown, RouteFormOutput>): DraftState => {
	const { control, getValues, setValue, trigger } = form;
	const { field, fieldState, formState } = useController({ control, name: "stops" });
	const { isSubmitted } = formState;
	const [steps, setSteps] = useState<Step[]>([]);

	// Undoing past another admin's edit, once it is merged in, would take it out again.
	const { defaultValues } = form.formState;
	const [base, setBase] = useState(defaultValues);
	if (!isSame(base, defaultValues)) {
		setBase(defaultValues);
		setSteps([]);
	}

	const write = useCallback(
		(draft: Draft): void => {
			for (const part of PARTS)
				if (draft[part] !== getValues(part)) setValue(part, draft[part], { shouldDirty: true });
			if (isSubmitted) void trigger();
		},
		[getValues, setValue, trigger, isSubmitted],
	);
	const changes = useMemo((): DraftChanges => {
		const read = (): Draft => {
			const { origin, destination, usualDeparture, stops, distanceKm, durationMin } = getValues();
			// The form changes its arrays in place, so the undo list needs its own.
			return {
				origin,
				destination,
				usualDeparture,
				distanceKm,
				durationMin,
				stops: stops.map((stop) => ({ ...stop })),
			};
		};
		const change: DraftChanges["change"] = (revise, notice) => {
			const [before, after] = [read(), revise(read())];
			setSteps((earlier) => [...earlier.slice(1 - UNDO_STEPS), { before, after, notice }]);
			write(after);
		};
		return {
			read,
			change,
			changeStops: (revise, notice) => change((draft) => withStops(draft, revise(draft.stops)), notice),
			amend: (revise) => write(revise(read())),
		};
	}, [getValues, write]);

	const last = steps.at(-1);
	const undo = ({ before, after }: Step): void => {
		const now = changes.read();
		// What was typed after the step is no part of it.
		const typedSince = TYPED_PARTS.filter((part) => now[part] !== after[part]);
		write({ ...before, ...Object.fromEntries(typedSince.map((part) => [part, now[part]])) });
		setSteps(steps.slice(0, -1));
	};
	return {
		stops: field.value,
		error: fieldState.error?.message,
		changes,
		notice: last?.notice,
		undo: last && (() => undo(last)),
	};
};
