import { type Bus, busEndpoints, busInput } from "@bus-console/domain/contract/buses";
import type { ReactElement } from "react";

import { attempt } from "@/components/flash.component";
import { SaveBar } from "@/components/form/save-bar.component";
import { Notice } from "@/components/notice.component";
import { LoadedScreen, Screen } from "@/components/screen.component";
import { confirm } from "@/components/sheet/prompts.component";
import { BusFacts } from "@/layouts/buses/bus-facts.component";
import { BusForm } from "@/layouts/buses/bus-form.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { askingAbout, useEditor } from "@/scenes/shared/use-editor";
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
};

const BusEditor = ({ bus }: { bus?: Bus }): ReactElement => {
	const [create, update, remove] = [
		useMutation(busEndpoints.create),
		useMutation(busEndpoints.update),
		useMutation(busEndpoints.remove),
	];
	const editor = useEditor({
		schema: busInput.omit({ active: true }),
		defaultValues: bus ?? NEW_BUS,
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

	const leaveAfter = async (work: () => Promise<unknown>, doneMessage: string): Promise<void> => {
		if (await attempt(work, doneMessage)) editor.leave();
	};
	const onDeletePress = async ({ id, name }: Bus): Promise<void> => {
		const question = {
			title: `Delete ${name}?`,
			message: "A bus that has run trips is archived, so your reports keep it.",
			confirmLabel: "Delete",
			tone: "danger",
		} as const;
		if (await confirm(question)) await leaveAfter(() => remove({ id }), "Bus deleted");
	};

	return (
		<Screen
			title={bus ? "Edit bus" : "New bus"}
			actions={[
				bus?.active && {
					label: "Delete bus",
					icon: "trash-outline",
					tone: "danger",
					edits: true,
					onPress: () => onDeletePress(bus),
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
						onPress: () => leaveAfter(() => update({ id: bus.id, body: { active: true } }), "Bus restored"),
					}}
				/>
			)}
			<BusForm control={editor.control} ownAmenities={bus?.amenities ?? []} />
		</Screen>
	);
};

export const BusEditorScene = ({ route }: SceneProps<"BusEditor">): ReactElement => {
	const id = route.params?.id;
	const canEdit = useCan(busEndpoints.update);
	const query = useQuery(busEndpoints.read, id ? { id } : null, { fresh: canEdit });
	if (!id) return <BusEditor />;
	return (
		<LoadedScreen title="Bus" query={query}>
			{(bus) =>
				canEdit ? (
					<BusEditor key={bus.id} bus={bus} />
				) : (
					<Screen title={bus.name}>
						<BusFacts bus={bus} />
					</Screen>
				)
			}
		</LoadedScreen>
	);
};
