import { type Bus, busEndpoints, busInput } from "@bus-console/domain/contract/buses";
import { removalEndpoints } from "@bus-console/domain/contract/removals";
import { trackerEndpoints } from "@bus-console/domain/contract/trackers";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { attempt } from "@/components/flash.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { Notice } from "@/components/notice.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { EmptyState } from "@/components/states.component";
import { BusFacts } from "@/layouts/buses/bus-facts.component";
import { BusForm } from "@/layouts/buses/bus-form.component";
import { heardWords } from "@/layouts/buses/heard-words";
import { openModule } from "@/scenes/shared/modules";
import type { SceneProps } from "@/scenes/shared/screens";
import { askingAbout, useEditor } from "@/scenes/shared/use-editor";
import { useRemoval } from "@/scenes/shared/use-removal";
import { useCan } from "@/store/use-account";
import { useMutation } from "@/store/use-mutation";
import { useQuery } from "@/store/use-query";

const NEW_BUS = {
	regNo: "",
	name: "",
	type: "sleeper" as const,
	ac: true,
	seats: undefined,
	amenities: [],
	description: "",
	photoIds: [],
	trackerId: "",
	inWorkshop: false,
};

const BusEditor = ({ bus, heard }: { bus?: Bus; heard?: string }): ReactElement => {
	const navigation = useNavigation();
	const [create, update] = [useMutation(busEndpoints.create), useMutation(busEndpoints.update)];
	const editor = useEditor({
		schema: busInput.omit({ active: true }),
		defaultValues: bus ? { ...bus, trackerId: bus.trackerId ?? "" } : NEW_BUS,
		updatedAt: bus?.updatedAt,
		savedMessage: "Bus saved",
		save: (body, version, changes) =>
			bus
				? askingAbout(
						"fewer_seats_than_sold",
						{ title: "Fewer seats than are sold", confirmLabel: "Save anyway" },
						(confirmFewerSeats) =>
							update({ id: bus.id, body: { ...changes, ...version, confirmFewerSeats } }),
					)
				: create({ body }),
	});

	const isSavedBox = useWatch({ control: editor.control, name: "trackerId" }) === bus?.trackerId;

	// The form stays open, with whatever has been typed in it.
	const onRestorePress = ({ id }: Bus): Promise<boolean> =>
		attempt(() => update({ id, body: { active: true } }), "Bus restored");

	const remove = useRemoval({
		noun: "Bus",
		preview: removalEndpoints.bus,
		remove: busEndpoints.remove,
		ifDeleted: "It has no trips, so it goes for good.",
		ifKept:
			"It has trips behind it, so it is archived and your reports keep it. You can restore it from Archived.",
		onRemoved: editor.leave,
	});

	return (
		<Screen
			title={bus ? "Edit bus" : "New bus"}
			actions={[
				bus?.active && {
					label: "Delete bus",
					icon: "trash-outline",
					tone: "danger",
					edits: true,
					onPress: () => remove(bus.id, bus.name),
				},
			]}
			footer={<SaveBar editor={editor} label="Save bus" />}
		>
			{bus && !bus.active && (
				<Notice
					message="This bus is archived."
					action={{
						label: "Restore",
						edits: true,
						onPress: () => onRestorePress(bus),
					}}
				/>
			)}
			{bus?.active && bus.inWorkshop && (
				<Notice
					tone="warning"
					message="This bus is in the workshop. It keeps its trips until you give them another bus."
					action={{
						label: "Its trips",
						onPress: () => navigation.dispatch(openModule("Trips", { busId: bus.id })),
					}}
				/>
			)}
			<BusForm
				control={editor.control}
				ownAmenities={bus?.amenities ?? []}
				heard={isSavedBox ? heard : undefined}
			/>
		</Screen>
	);
};

export const BusEditorScene = ({ route }: SceneProps<"BusEditor">): ReactElement => {
	const id = route.params?.id;
	const canEdit = useCan(busEndpoints.update);
	const query = useQuery(busEndpoints.read, id ? { id } : null, { fresh: canEdit });
	const box = useQuery(trackerEndpoints.ofBus, query.data?.trackerId ? { id: query.data.id } : null).data;
	const heard = box && heardWords(box.heardAt);
	if (!id && canEdit) return <BusEditor />;
	if (!id)
		return (
			<Screen title="New bus">
				<EmptyState icon="lock-closed-outline" title="Not allowed" message="Only an admin can add a bus." />
			</Screen>
		);
	return (
		<LoadedScreen title="Bus" query={query}>
			{(bus) =>
				canEdit ? (
					<BusEditor key={bus.id} bus={bus} heard={heard} />
				) : (
					<Screen title={bus.name}>
						<BusFacts bus={bus} heard={heard} />
					</Screen>
				)
			}
		</LoadedScreen>
	);
};
