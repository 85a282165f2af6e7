import { type Bus, busClassLabel } from "@bus-console/domain/contract/buses";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card.component";
import { Fact } from "@/components/list-row.component";
import { Text } from "@/components/text.component";
import { RADIUS } from "@/components/theme";
import { photoUrl } from "@/services/api-client.service";

/** A bus for those who may not edit it. */
export const BusFacts = ({ bus, heard }: { bus: Bus; heard?: string }): ReactElement => (
	<>
		<Card>
			<Fact label="Registration number" value={bus.regNo} />
			<Fact label="Class" value={busClassLabel(bus)} />
			<Fact label="Seats" value={String(bus.seats)} />
			{heard && <Fact label="GPS box" value={heard} />}
			{bus.inWorkshop && <Fact label="Now" value="In the workshop" />}
			<Fact label="Amenities" value={bus.amenities.join(", ") || "None listed"} />
			{bus.description ? <Text>{bus.description}</Text> : null}
		</Card>
		{bus.photoIds.map((photoId, index) => (
			<Image
				key={photoId}
				source={photoUrl(photoId)}
				accessibilityLabel={`Photo ${index + 1}`}
				style={styles.photo}
			/>
		))}
	</>
);

const styles = StyleSheet.create({ photo: { width: "100%", aspectRatio: 3 / 2, borderRadius: RADIUS } });
