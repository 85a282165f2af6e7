import { type Day, dayOf, formatDay, monthOf } from "@bus-console/domain/calendar";
import type { RouteFares } from "@bus-console/domain/contract/fare-schemas";
import { fareEndpoints, fareRuleEndpoints } from "@bus-console/domain/contract/fares";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { Card } from "@/components/card.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { Stack } from "@/components/stack.component";
import { ReadFailure } from "@/components/states.component";
import { FareCalendar } from "@/layouts/fares/fare-calendar.component";
import { FareDayFacts } from "@/layouts/fares/fare-day.component";
import { useCan } from "@/store/use-account";
import { useQuery } from "@/store/use-query";

import { DayFareEditor } from "./day-fare-editor.component";

export const FareCalendarCard = ({ fares }: { fares: RouteFares }): ReactElement => {
	const { routeId, rules } = fares;
	const navigation = useNavigation();
	const [month, setMonth] = useState(() => monthOf(dayOf(Date.now())));
	const [chosenDay, setChosenDay] = useState<Day>();
	const [isChanging, setIsChanging] = useState(false);
	const query = useQuery(fareEndpoints.calendar, { id: routeId, query: { month } });
	const chosen = query.data?.days.find(({ day }) => day === chosenDay);
	const rule = rules.find(({ id }) => id === chosen?.ruleId);
	const canChange =
		useCan(fareRuleEndpoints.create) && chosen && query.data && chosen.day >= query.data.today;

	const close = (): void => {
		setChosenDay(undefined);
		setIsChanging(false);
	};
	const onRulePress = (ruleId: string): void => {
		close();
		navigation.navigate("FareRuleEditor", { routeId, ruleId });
	};
	const onTripPress = (id: string): void => {
		close();
		navigation.navigate("TripDetail", { id });
	};
	const footer = canChange && (
		<Stack gap={4}>
			<Button label="Change this day's fare" edits onPress={() => setIsChanging(true)} />
			{rule && (
				<Button label={`Edit “${rule.name}”`} appearance="ghost" edits onPress={() => onRulePress(rule.id)} />
			)}
		</Stack>
	);

	return (
		<Card>
			<FareCalendar
				month={month}
				days={query.data?.days}
				onMonthChange={setMonth}
				onDayPress={setChosenDay}
			/>
			<ReadFailure query={query} />
			{chosen && isChanging && <DayFareEditor routeId={routeId} day={chosen.day} onClose={close} />}
			{chosen && !isChanging && (
				<Sheet title={formatDay(chosen.day, "EEEE d MMMM yyyy")} onClose={close} footer={footer}>
					<FareDayFacts day={chosen} onTripPress={onTripPress} />
				</Sheet>
			)}
		</Card>
	);
};
