import { type Draft, type DraftStop, withStops } from "@bus-console/domain/routes/draft";
import type { RouteFormInput, RouteFormOutput } from "@bus-console/domain/routes/draft-checks";
import { useCallback, useMemo, useState } from "react";
import { useController, type UseFormReturn } from "react-hook-form";

const UNDO_STEPS = 50;
const PARTS = ["stops", "distanceKm", "durationMin"] as const;

/** These keep their identity, so the rows of a long timeline need not be drawn again. */
export interface DraftChanges {
	read(): Draft;
	/** `notice` is for a change that removes something: it is shown beside an Undo button. */
	change(revise: (draft: Draft) => Draft, notice?: string): void;
	changeStops(revise: (stops: DraftStop[]) => DraftStop[], notice?: string): void;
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

/** The stops, distance and duration of the route form, with undo. */
export const useDraft = (form: UseFormReturn<RouteFormInput, unknown, RouteFormOutput>): DraftState => {
	const { control, getValues, setValue, trigger } = form;
	const { field, fieldState, formState } = useController({ control, name: "stops" });
	const { isSubmitted } = formState;
	const [steps, setSteps] = useState<Step[]>([]);

	const write = useCallback(
		(draft: Draft): void => {
			for (const part of PARTS) setValue(part, draft[part], { shouldDirty: true });
			if (isSubmitted) void trigger(PARTS);
		},
		[setValue, trigger, isSubmitted],
	);
	const changes = useMemo((): DraftChanges => {
		const read = (): Draft => {
			const [stops, distanceKm, durationMin] = getValues(PARTS);
			// The form changes its arrays in place, so the undo list needs its own.
			return { stops: stops.map((stop) => ({ ...stop })), distanceKm, durationMin };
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
		};
	}, [getValues, write]);

	const last = steps.at(-1);
	const undo = ({ before, after }: Step): void => {
		const now = changes.read();
		// A figure that was typed after the step is no part of it.
		const restored = (part: "distanceKm" | "durationMin"): number | null =>
			(now[part] === after[part] ? before : now)[part];
		write({ stops: before.stops, distanceKm: restored("distanceKm"), durationMin: restored("durationMin") });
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
