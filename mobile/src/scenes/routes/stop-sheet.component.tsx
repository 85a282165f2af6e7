import { formatDuration } from "@bus-console/domain/calendar";
import { MAX_STOPS, STOP_KIND_LABELS } from "@bus-console/domain/contract/routes";
import { blankStop, type DraftStop, isPlaced, putStop, timesAround } from "@bus-console/domain/routes/draft";
import { stopFieldErrors } from "@bus-console/domain/routes/draft-checks";
import { placeWarnings } from "@bus-console/domain/routes/place-warnings";
import { countOf } from "@bus-console/domain/words";
import { randomUUID } from "expo-crypto";
import { Fragment, type ReactElement, useMemo, useState } from "react";
import { shallowEqual } from "react-redux";

import { Button } from "@/components/button.component";
import { ChoiceChips, optionsOf } from "@/components/form/choice-field.component";
import { SelectBox } from "@/components/form/select-field.component";
import { SwitchRow } from "@/components/form/switch-field.component";
import { TextBox } from "@/components/form/text-field.component";
import { Notice } from "@/components/notice.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Columns } from "@/components/stack.component";

import { StopTimeFields } from "@/layouts/routes/stop-time-fields.component";
import { confirmDiscard } from "@/scenes/shared/use-leave-guard";

import { StopPlaceFields } from "./stop-place-fields.component";
import type { DraftChanges } from "./use-draft";

const KINDS = optionsOf(STOP_KIND_LABELS);

/** A stop of the route or a new one, and its index among the others. */
export interface OpenStop {
	stop: DraftStop;
	index: number;
	/** One stop for one click: the sheet closes after it, ready for the next click. */
	isFromMap?: boolean;
}

export const newStopAt = (index: number): OpenStop => ({ stop: blankStop(randomUUID(), index), index });

interface Entry extends OpenStop {
	opened: OpenStop;
	/** Undefined until the user chooses. */
	movesLater?: boolean;
	showsErrors?: boolean;
}

interface StopSheetProps {
	first: OpenStop;
	stops: readonly DraftStop[];
	departure: string;
	changeStops: DraftChanges["changeStops"];
	onClose(): void;
}

/** Adds or edits stops one after another. Typing here changes nothing behind the sheet, so it is as quick with 200 stops as with 2. */
export const StopSheet = ({
	first,
	stops,
	departure,
	changeStops,
	onClose,
}: StopSheetProps): ReactElement => {
	const [entry, setEntry] = useState<Entry>({ ...first, opened: first });
	const { stop, index, opened } = entry;
	const others = useMemo(() => stops.filter(({ id }) => id !== stop.id), [stops, stop.id]);
	const positions = useMemo(
		() => [
			{ value: 0, label: "First" },
			...others.map(({ name }, at) => ({ value: at + 1, label: `After ${name}` })),
		],
		[others],
	);
	const isNew = others.length === stops.length;
	const isUntouched = index === opened.index && shallowEqual(stop, opened.stop);
	const errors = stopFieldErrors(stop);
	const shownErrors = entry.showsErrors ? errors : {};
	const around = timesAround(others, index);

	const { offsetMin } = stop;
	const laterCount = others.slice(index).filter((later) => later.offsetMin !== null).length;
	const canShift = index === opened.index && laterCount > 0 && !errors.offsetMin;
	const shiftMin = canShift && offsetMin !== null ? offsetMin - (opened.stop.offsetMin ?? offsetMin) : 0;
	// Overtaking the next stop only makes sense if the later stops move too.
	const movesLater = entry.movesLater ?? (offsetMin ?? 0) > around.after;
	const result = putStop(
		stops,
		{ ...stop, name: stop.name.trim(), standsFor: undefined },
		index,
		movesLater ? shiftMin : 0,
	);
	const warning = placeWarnings(result).find((other) => other.index === index);

	const nextUnplaced = [...result.slice(index + 1), ...result.slice(0, index)].find(
		(other) => !isPlaced(other),
	);
	const next = (): OpenStop | undefined => {
		if (opened.isFromMap) return undefined;
		if (isNew) return result.length < MAX_STOPS ? newStopAt(index + 1) : undefined;
		return nextUnplaced && { stop: nextUnplaced, index: result.indexOf(nextUnplaced) };
	};
	const keepThenOpen = (following: OpenStop | undefined): void => {
		if (Object.keys(errors).length > 0) return setEntry({ ...entry, showsErrors: true });
		if (!isUntouched) changeStops(() => result);
		if (following) setEntry({ ...following, opened: following });
		else onClose();
	};
	const onNextPress = (): void => keepThenOpen(next());
	const onDonePress = (): void => (isUntouched && !opened.isFromMap ? onClose() : keepThenOpen(undefined));
	const onChange = (changes: Partial<DraftStop>): void =>
		// "My location" may answer after the sheet has gone on to another stop.
		setEntry((now) => (now.stop.id === stop.id ? { ...now, stop: { ...now.stop, ...changes } } : now));
	const onPositionChange = (position: number): void => {
		const { before, after } = timesAround(others, position);
		const fits = offsetMin !== null && offsetMin >= before && offsetMin <= after;
		setEntry({ ...entry, index: position, stop: fits ? stop : { ...stop, offsetMin: null } });
	};

	const hasNext = !opened.isFromMap && (isNew || nextUnplaced !== undefined);
	return (
		<Sheet
			title={`${isNew ? "New stop" : "Stop"} ${index + 1} of ${result.length}`}
			onClose={async () => (isUntouched || (await confirmDiscard())) && onClose()}
			footer={
				<Columns minWidth={120}>
					<Button label="Done" appearance={hasNext ? "outline" : "filled"} onPress={onDonePress} />
					{hasNext && <Button label={isNew ? "Add next" : "Place next"} onPress={onNextPress} />}
				</Columns>
			}
		>
			<Fragment key={stop.id}>
				<StopPlaceFields {...{ stop, others, index, onChange }} errors={shownErrors} onSubmit={onNextPress} />
				{warning && (
					<Notice
						tone="warning"
						message={warning.message}
						action={
							warning.kind === "swapped"
								? { label: "Swap", onPress: () => onChange({ lat: stop.lng, lng: stop.lat }) }
								: undefined
						}
					/>
				)}
				<ChoiceChips
					label="Kind"
					hideLabel
					options={KINDS}
					value={stop.kind}
					onChange={(kind) => onChange({ kind })}
				/>
				<StopTimeFields
					offsetMin={offsetMin}
					departure={departure}
					earliest={around.before}
					error={shownErrors.offsetMin}
					onChange={(typed) => onChange({ offsetMin: typed, isProposed: false })}
					onSubmit={onNextPress}
				/>
				{shiftMin !== 0 && (
					<SwitchRow
						label={`Move the ${countOf(laterCount, "later stop")} too`}
						hint={`${formatDuration(Math.abs(shiftMin))} ${shiftMin > 0 ? "later" : "earlier"}`}
						value={movesLater}
						onChange={(isOn) => setEntry({ ...entry, movesLater: isOn })}
					/>
				)}
				<TextBox
					label="Landmark (optional)"
					placeholder="Opposite the railway station"
					value={stop.landmark}
					error={shownErrors.landmark}
					onChange={(landmark) => onChange({ landmark })}
					onSubmitEditing={onNextPress}
				/>
				{others.length > 0 && (
					<SelectBox label="Position" options={positions} value={index} onChange={onPositionChange} />
				)}
			</Fragment>
		</Sheet>
	);
};
