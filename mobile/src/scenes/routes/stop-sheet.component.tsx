import { formatDuration } from "@bus-console/domain/calendar";
import type { TownMatch } from "@bus-console/domain/contract/cities";
import type { FieldErrors } from "@bus-console/domain/contract/errors";
import { MAX_STOPS, STOP_KIND_LABELS } from "@bus-console/domain/contract/routes";
import { blankStop, type DraftStop, movedTo, timedAround } from "@bus-console/domain/routes/draft";
import { stopFieldErrors } from "@bus-console/domain/routes/draft-checks";
import { placeWarnings } from "@bus-console/domain/routes/place-warnings";
import { editStop, type StopAt } from "@bus-console/domain/routes/stop-edit";
import { leavesAt } from "@bus-console/domain/routes/stops";
import { MINUTES_A_DAY } from "@bus-console/domain/routes/typed-time";
import { countOf } from "@bus-console/domain/words";
import { randomUUID } from "expo-crypto";
import { Fragment, type ReactElement, useMemo, useState } from "react";
import { shallowEqual } from "react-redux";

import { Button } from "@/components/button.component";
import { ChoiceChips, optionsOf } from "@/components/form/choice-field.component";
import { CityBox } from "@/components/form/city-field.component";
import { SelectBox } from "@/components/form/select-field.component";
import { SwitchRow } from "@/components/form/switch-field.component";
import { TextBox } from "@/components/form/text-field.component";
import { Notice } from "@/components/notice.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Columns } from "@/components/stack.component";
import { DurationBox } from "@/layouts/routes/duration-box.component";
import { StopTimeFields } from "@/layouts/routes/stop-time-fields.component";
import { confirmDiscard } from "@/scenes/shared/use-leave-guard";

import { StopPlaceFields } from "./stop-place-fields.component";
import type { DraftChanges } from "./use-draft";

const KINDS = optionsOf(STOP_KIND_LABELS);

/** A stop of the route, or a new one. */
export interface OpenStop extends StopAt {
	/** One stop for one click: the sheet closes after it, ready for the next click. */
	isFromMap?: boolean;
}

export const newStopAt = (index: number): OpenStop => ({ stop: blankStop(randomUUID(), index), index });

interface Entry extends OpenStop {
	opened: OpenStop;
	/** Undefined until the user chooses. */
	wantsLaterMoved?: boolean;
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
	const [placeProblem, setPlaceProblem] = useState<string>();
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
	const errors = { ...stopFieldErrors(stop), ...(placeProblem && { place: placeProblem }) } as FieldErrors;
	const shownErrors = entry.showsErrors ? errors : {};
	const { offsetMin } = stop;
	const { before } = timedAround(others, index);
	const {
		stops: result,
		shiftMin,
		laterCount,
		movesLater,
		slip,
	} = editStop(stops, entry, { ...entry, departure });
	const warning = placeWarnings(result).find((other) => other.index === index);

	// Going on from an approximate stop visits those after it.
	const nextRough = opened.stop.approximate
		? result.slice(index + 1).find((other) => other.approximate && !other.standsFor)
		: undefined;
	const next = (): OpenStop | undefined => {
		if (opened.isFromMap) return undefined;
		if (isNew) return result.length < MAX_STOPS ? newStopAt(index + 1) : undefined;
		return nextRough && { stop: nextRough, index: result.indexOf(nextRough) };
	};
	const keepThenOpen = (following: OpenStop | undefined): void => {
		if (Object.keys(errors).length > 0 || slip) return setEntry({ ...entry, showsErrors: true });
		if (!isUntouched) changeStops(() => result);
		if (following) setEntry({ ...following, opened: following });
		else onClose();
	};
	const onNextPress = (): void => keepThenOpen(next());
	const onDonePress = (): void => (isUntouched && !opened.isFromMap ? onClose() : keepThenOpen(undefined));
	const revise = (revised: (now: DraftStop) => DraftStop): void =>
		// "My location" may answer after the sheet has gone on to another stop.
		setEntry((now) => (now.stop.id === stop.id ? { ...now, stop: revised(now.stop) } : now));
	const onChange = (changes: Partial<DraftStop>): void => revise((now) => ({ ...now, ...changes }));
	const onPositionChange = (position: number): void => {
		const around = timedAround(others, position);
		const fits =
			offsetMin !== null &&
			offsetMin >= (around.before?.offsetMin ?? -Infinity) &&
			offsetMin <= (around.after?.offsetMin ?? Infinity);
		setEntry({ ...entry, index: position, stop: fits ? stop : { ...stop, offsetMin: null } });
	};
	const onCityChange = (typed: string): void => {
		const city = typed.split(",")[0] ?? "";
		onChange({ city, hasOwnCity: city.trim() !== "", ...(stop.approximate && { isGuess: true }) });
	};
	const onCityChosen = (town: TownMatch): void =>
		revise((now) =>
			now.approximate
				? { ...movedTo(now, { ...town, city: town.name, approximate: true }), isGuess: true }
				: now,
		);

	const hasNext = !opened.isFromMap && (isNew || nextRough !== undefined);
	const isBetweenEnds = index > 0 && index < others.length;
	return (
		<Sheet
			title={`${isNew ? "New stop" : "Stop"} ${index + 1} of ${result.length}`}
			onClose={async () => (isUntouched || (await confirmDiscard())) && onClose()}
			footer={
				<>
					{slip && (
						<Notice
							tone={entry.showsErrors ? "danger" : "warning"}
							message={`${slip.message}.`}
							action={
								slip.couldBeNextDay
									? {
											label: "Next day",
											onPress: () => onChange({ offsetMin: (offsetMin ?? 0) + MINUTES_A_DAY }),
										}
									: undefined
							}
						/>
					)}
					<Columns minWidth={120}>
						<Button label="Done" appearance={hasNext ? "outline" : "filled"} onPress={onDonePress} />
						{hasNext && <Button label={isNew ? "Add next" : "Pin next"} onPress={onNextPress} />}
					</Columns>
				</>
			}
		>
			<Fragment key={stop.id}>
				<StopPlaceFields
					{...{ stop, others, index }}
					errors={shownErrors}
					onChange={revise}
					onPlaceProblem={setPlaceProblem}
					onSubmit={onNextPress}
				/>
				{warning && (
					<Notice
						tone="warning"
						message={warning.message}
						action={
							warning.kind === "swapped"
								? { label: "Swap", onPress: () => onChange({ lat: stop.lng, lng: stop.lat, city: "" }) }
								: undefined
						}
					/>
				)}
				<ChoiceChips
					label="Kind"
					hideLabel
					options={KINDS}
					value={result[index]?.kind}
					onChange={(kind) => onChange({ kind, hasUsualKind: undefined })}
				/>
				<StopTimeFields
					offsetMin={offsetMin}
					departure={departure}
					isFirst={index === 0}
					earliest={before ? leavesAt(before) : 0}
					openedOffsetMin={opened.stop.offsetMin}
					error={shownErrors.offsetMin}
					onChange={(typed) => onChange({ offsetMin: typed, isProposed: false })}
					onSubmit={onNextPress}
				/>
				{shiftMin !== 0 && (
					<SwitchRow
						label={`Move the ${countOf(laterCount, "later stop")} too`}
						hint={`${formatDuration(Math.abs(shiftMin))} ${shiftMin > 0 ? "later" : "earlier"}`}
						value={movesLater}
						onChange={(isOn) => setEntry({ ...entry, wantsLaterMoved: isOn })}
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
				<Columns>
					<CityBox
						label="City"
						placeholder="From its place"
						value={stop.city}
						error={shownErrors.city}
						onChange={onCityChange}
						onTownChosen={onCityChosen}
					/>
					{(isBetweenEnds || stop.haltMin !== 0) && (
						<DurationBox
							label="Halt (optional)"
							placeholder="Minutes"
							value={stop.haltMin === 0 ? null : stop.haltMin}
							error={shownErrors.haltMin}
							onChange={(minutes) => onChange({ haltMin: minutes ?? 0 })}
							onSubmitEditing={onNextPress}
						/>
					)}
				</Columns>
				{others.length > 0 && (
					<SelectBox label="Position" options={positions} value={index} onChange={onPositionChange} />
				)}
			</Fragment>
		</Sheet>
	);
};
