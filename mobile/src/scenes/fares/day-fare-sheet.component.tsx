import { formatClock, formatDay } from "@bus-console/domain/calendar";
import type { FareDay, RouteFares } from "@bus-console/domain/contract/fare-schemas";
import { fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { MAX_FARE, wholeNumber } from "@bus-console/domain/contract/fields";
import { makesFestivalDay, ruleForDayFare, tariffOfView } from "@bus-console/domain/fares/day-fare";
import { usualRuleName } from "@bus-console/domain/fares/names";
import { formatPaise, toPaise } from "@bus-console/domain/money";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { NumberField } from "@/components/form/number-field.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { Notice } from "@/components/notice.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { useEditor } from "@/scenes/shared/use-editor";
import { useMutation } from "@/store/use-mutation";

import { useFareReview } from "./use-fare-review";

const formSchema = z.object({ fare: wholeNumber(1, MAX_FARE) });

interface DayFareSheetProps {
	fares: RouteFares;
	day: FareDay;
	/** The trip that is to cost what is typed. Without one, it is a bus with no class fare. */
	trip: FareDay["trips"][number] | undefined;
	onClose(): void;
}

/** Takes the fare that passengers are to pay on one day, and saves the one-day rule that gives it. */
export const DayFareSheet = ({
	fares,
	day: { day, classes, ruleId },
	trip,
	onClose,
}: DayFareSheetProps): ReactElement => {
	const [create, update] = [useMutation(fareRuleEndpoints.create), useMutation(fareRuleEndpoints.update)];
	const review = useFareReview();
	const sale = { day, bus: trip?.bus ?? null, step: trip?.demandStep ?? undefined };
	const ruleFor = (rupees: number): ReturnType<typeof ruleForDayFare> =>
		ruleForDayFare(tariffOfView(fares), sale, toPaise(rupees));
	// A day that has a rule to itself is changed by editing that rule, not by piling another on it.
	const ownRule = fares.rules.find(({ id, from, to }) => id === ruleId && from === day && to === day);
	const current = Math.round(trip?.fareOnSale ?? classes[0]?.steps.at(-1)?.fare ?? fares.fare);

	const editor = useEditor({
		schema: formSchema,
		defaultValues: { fare: current },
		savedMessage: (rule) => (rule ? "Fare saved" : "The fare stays as it is"),
		onSaved: onClose,
		save: async ({ fare }): Promise<unknown> => {
			// A rule that changed nothing would still take the day out of its weekday's rule.
			if (fare === current) return undefined;
			const { adjustment, hundredths } = ruleFor(fare).rule;
			const amount = { adjustment, value: hundredths / 100 };
			const question = { title: `Change the fare on ${formatDay(day, "d MMM")}?`, confirmLabel: "Save fare" };
			if (ownRule) {
				const request = { id: ownRule.id, body: amount };
				await review.beforeSaving(fareRuleEndpoints.previewUpdate, request, question);
				return update(request);
			}
			const when = { kind: "dated", from: day, to: day } as const;
			const body = { ...when, ...amount, name: usualRuleName(when), routeIds: [fares.routeId] };
			await review.beforeSaving(fareRuleEndpoints.previewCreate, { body }, question);
			return create({ body });
		},
	});
	const typed = formSchema.shape.fare.safeParse(useWatch({ control: editor.control, name: "fare" })).data;
	const reached = typed && ruleFor(typed).fare;
	const becomesFestival =
		typed && typed !== current && makesFestivalDay(tariffOfView(fares), day, ruleFor(typed).rule);
	const whose = trip
		? `For the ${formatClock(trip.departAt)} trip, ${trip.busName}${trip.demandStep ? ", with its demand step" : ""}.`
		: classes.length > 1 && "For a bus without a class fare.";

	return (
		<Sheet
			title={formatDay(day, "EEEE d MMMM")}
			onClose={editor.closeWith(onClose)}
			footer={<SaveBar editor={editor} label="Review and save" />}
		>
			<NumberField
				control={editor.control}
				name="fare"
				label="Fare for the whole way"
				prefix="₹"
				inputMode="numeric"
				autoFocus
				selectTextOnFocus
				onSubmitEditing={editor.submit}
				hint={[whose, "The day's other fares move with it."].filter(Boolean).join(" ")}
			/>
			{typed && reached && reached !== toPaise(typed) ? (
				<Notice
					tone="warning"
					message={`The nearest fare that this day can have is ${formatPaise(reached)}.`}
				/>
			) : null}
			{becomesFestival ? (
				<Notice
					tone="basic"
					message="A day made dearer counts as a festival day. Offers that skip those will leave it out, and its pace is judged against them."
				/>
			) : null}
			{review.sheet}
		</Sheet>
	);
};
