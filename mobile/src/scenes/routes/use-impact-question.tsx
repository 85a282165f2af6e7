import type { RouteImpact } from "@bus-console/domain/contract/routes";
import { describeMove } from "@bus-console/domain/routes/impact";
import { countOf } from "@bus-console/domain/words";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/button.component";
import { SwitchRow } from "@/components/form/switch-field.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Stack } from "@/components/stack.component";
import { ImpactFacts } from "@/layouts/routes/impact-facts.component";

type Answer = { moveTrips: boolean } | undefined;

/** What a change touches if the trips stay, and, where the departure changes, if they move with it. */
interface Impacts {
	staying: RouteImpact;
	moving: RouteImpact | undefined;
}

export interface ImpactQuestion {
	/** Undefined if the user backs out. */
	ask(impacts: Impacts): Promise<Answer>;
	/** Render this anywhere in the screen. */
	sheet: ReactElement | undefined;
}

/** The step between Save and saving a route that has trips or fares. */
export const useImpactQuestion = (): ImpactQuestion => {
	const navigation = useNavigation();
	const [asked, setAsked] = useState<Impacts & { resolve(answer: Answer): void }>();
	const [wantsMove, setWantsMove] = useState(true);
	const ask: ImpactQuestion["ask"] = (impacts) => {
		Keyboard.dismiss();
		return new Promise((resolve) => setAsked({ ...impacts, resolve }));
	};
	if (!asked) return { ask, sheet: undefined };

	const answer = (given: Answer): void => {
		setAsked(undefined);
		asked.resolve(given);
	};
	const onBookingPress = (id: string): void => {
		answer(undefined);
		navigation.navigate("BookingDetail", { id });
	};
	const { move } = asked.staying;
	const impact = (wantsMove && asked.moving) || asked.staying;
	const staying = move?.staying
		? `${countOf(move.staying, "other trip keeps its", "other trips keep their")} departure.`
		: undefined;
	return {
		ask,
		sheet: (
			<Sheet
				title={impact.trips > 0 || move ? "Change the scheduled trips?" : "Change these fares?"}
				onClose={() => answer(undefined)}
				footer={
					<Stack gap={4}>
						<Button
							label="Save changes"
							edits
							onPress={() => answer({ moveTrips: impact === asked.moving })}
						/>
						<Button label="Keep editing" appearance="ghost" onPress={() => answer(undefined)} />
					</Stack>
				}
			>
				{move && (
					<SwitchRow
						label={describeMove(move)}
						hint={
							wantsMove
								? staying
								: "They keep their departure, so their stops will not be at this timetable's times."
						}
						value={wantsMove}
						onChange={setWantsMove}
					/>
				)}
				<ImpactFacts impact={impact} onBookingPress={onBookingPress} />
			</Sheet>
		),
	};
};
