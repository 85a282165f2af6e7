import { dayOf, formatClock, toIso } from "@bus-console/domain/calendar";
import { day } from "@bus-console/domain/contract/fields";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { type Trip, tripEndpoints } from "@bus-console/domain/contract/trips";
import { isMissedTrip, isOpen } from "@bus-console/domain/trips/lifecycle";
import { repeatDays } from "@bus-console/domain/trips/schedule";
import { countOf } from "@bus-console/domain/words";
import { type NavigationAction, StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import { SaveBar } from "@/components/form/save-bar.component";
import { Notice } from "@/components/notice.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { EmptyState } from "@/components/states.component";
import { TripForm } from "@/layouts/trips/trip-form.component";
import {
	newTripValues,
	tripBody,
	tripChanges,
	tripForm,
	type TripFormValues,
	valuesOfTrip,
} from "@/layouts/trips/trip-form-values";
import { openModule } from "@/scenes/shared/modules";
import type { SceneProps } from "@/scenes/shared/screens";
import { askingAbout, type Editor, NOT_SAVED, useEditor } from "@/scenes/shared/use-editor";
import { useBuses, useRouteOptions } from "@/scenes/shared/use-options";
import { useAccount } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

import { confirmIfClassChanges, confirmIfInWorkshop } from "./bus-questions";
import { askWhichTimeWasMeant, confirmAlreadyLeft } from "./departure-questions";
import { useCrewOptions } from "./use-crew-options";
import { useReach } from "./use-reach";
import { useTripDefaults } from "./use-trip-defaults";

const Fields = ({ control, trip }: { control: Control<TripFormValues>; trip?: Trip }): ReactElement => {
	const routeId = useWatch({ control, name: "routeId" });
	const route = useQuery(routeEndpoints.read, routeId ? { id: routeId } : null).data;
	const crew = useCrewOptions(control, { tripId: trip?.id, durationMin: route?.durationMin });
	return (
		<TripForm
			control={control}
			trip={trip}
			route={route}
			options={{ routes: useRouteOptions(), ...crew }}
			today={dayOf(Date.now())}
			maySetFare={useAccount().member?.role === "admin"}
		/>
	);
};

/** One trip opens its page. A repeat opens its route's trips, from its first day. */
const showScheduled = ([first, second]: Trip[]): NavigationAction => {
	if (!first) return openModule("Trips");
	if (!second) return StackActions.replace("TripDetail", { id: first.id });
	const firstDay = dayOf(Date.parse(first.departAt));
	return openModule("Trips", {
		routeId: first.routeId,
		from: firstDay > dayOf(Date.now()) ? firstDay : undefined,
	});
};

const NewTrip = ({ given = {} }: { given: SceneProps<"TripEditor">["route"]["params"] }): ReactElement => {
	const navigation = useNavigation();
	const create = useMutation(tripEndpoints.create);
	const buses = useBuses();
	const editor = useEditor<TripFormValues, TripFormValues, { items: Trip[] }>({
		schema: tripForm,
		defaultValues: newTripValues(day.safeParse(given.date).data ?? dayOf(Date.now()), given),
		save: async (values) => {
			const body = tripBody(values);
			const [departAt, now] = [Date.parse(body.departAt), Date.now()];
			const hasLeft = departAt < now && repeatDays(values.departAt, values)[0] === dayOf(now);
			if (hasLeft && !(await confirmAlreadyLeft(departAt, now))) throw NOT_SAVED;
			if (!(await confirmIfInWorkshop(buses?.find(({ id }) => id === body.busId)))) throw NOT_SAVED;
			return create({ body });
		},
		savedMessage: ({ items }) => `${items.length === 1 ? "Trip" : countOf(items.length, "trip")} scheduled`,
		onSaved: ({ items }) => navigation.dispatch(showScheduled(items)),
	});
	useTripDefaults(editor.form);
	return (
		<Screen title="New trip" footer={<SaveBar editor={editor} label="Save trip" />}>
			<Fields control={editor.control} />
		</Screen>
	);
};

const EditTrip = ({ trip }: { trip: Trip }): ReactElement => {
	const update = useMutation(tripEndpoints.update);
	const buses = useBuses();
	const { askReach, reachSheet } = useReach();
	const isMissed = !isOpen(trip.state);
	const editor: Editor<TripFormValues, TripFormValues> = useEditor({
		schema: tripForm,
		defaultValues: valuesOfTrip(trip),
		updatedAt: trip.updatedAt,
		tiedFields: [["departAt", "departTime"]],
		savedMessage: (count: number) =>
			count === 0 ? "Nothing was changed" : `${count === 1 ? "Trip" : countOf(count, "trip")} saved`,
		save: async (values, version) => {
			const changes = tripChanges(trip, values);
			if (Object.keys(changes).length === 0) return 0;
			if (changes.departAt && Date.parse(changes.departAt) < Date.now()) {
				const next = await askWhichTimeWasMeant(Date.parse(changes.departAt), Date.now());
				if (!next) throw NOT_SAVED;
				changes.departAt = toIso(next);
				editor.form.setValue("departAt", dayOf(next), { shouldDirty: true });
				editor.form.setValue("departTime", formatClock(next), { shouldDirty: true });
			}
			const reach = isMissed
				? { applyTo: "this" as const, trips: 1, seatsSold: trip.seatsSold }
				: await askReach(trip, {
						title: "Change which trips?",
						message: "Sold tickets keep their seats and their price.",
					});
			if (!reach) throw NOT_SAVED;
			const newBus = buses?.find(({ id }) => id === changes.busId);
			if (!(await confirmIfInWorkshop(newBus))) throw NOT_SAVED;
			if (!(await confirmIfClassChanges(trip, newBus, reach.seatsSold))) throw NOT_SAVED;
			await askingAbout(
				"fewer_seats_than_sold",
				{ title: "Fewer seats than are sold", confirmLabel: "Change the bus anyway" },
				(confirmFewerSeats) =>
					update({
						id: trip.id,
						body: { ...changes, ...version, applyTo: reach.applyTo, confirmFewerSeats },
					}),
			);
			return reach.trips;
		},
	});
	return (
		<Screen title="Edit trip" footer={<SaveBar editor={editor} label="Save trip" />}>
			{isMissed && (
				<Notice message="This trip closed without a Start. A new departure puts it back on sale." />
			)}
			{trip.seatsSold > 0 && trip.state !== "in_progress" && (
				<Notice
					message={`This trip has ${countOf(trip.seatsSold, "sold seat")}. If the time changes, tell the passengers.`}
				/>
			)}
			<Fields control={editor.control} trip={trip} />
			{reachSheet}
		</Screen>
	);
};

export const TripEditorScene = ({ route: { params } }: SceneProps<"TripEditor">): ReactElement => {
	const id = params?.id;
	const query = useQuery(tripEndpoints.read, id ? { id } : null, { fresh: true });
	if (!id) return <NewTrip given={params} />;
	return (
		<LoadedScreen title="Edit trip" query={query}>
			{(trip) =>
				isOpen(trip.state) || isMissedTrip(trip, Date.now()) ? (
					<EditTrip key={trip.id} trip={trip} />
				) : (
					<Screen title="Edit trip">
						<EmptyState
							icon="lock-closed-outline"
							title={`This trip is ${trip.state}`}
							message="It can no longer be changed."
						/>
					</Screen>
				)
			}
		</LoadedScreen>
	);
};
