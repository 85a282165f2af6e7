import { type Bus, busClassLabel } from "@bus-console/domain/contract/buses";
import { countOf } from "@bus-console/domain/words";
import type { ReactElement } from "react";
import { Image, View } from "react-native";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { Icon } from "@/components/icon.component";
import { Row, Stack } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import { createStyles, RADIUS, useStyles } from "@/components/theme";
import { photoUrl } from "@/services/api-client.service";

/** Has React Native's Image, since expo-image would add 10 KB to the console's first load. */
export const BusCard = ({ bus, onPress }: { bus: Bus; onPress(): void }): ReactElement => {
	const styles = useStyles(themedStyles);
	const [photoId] = bus.photoIds;
	return (
		<Card onPress={onPress}>
			<Row gap={12}>
				{photoId ? (
					<Image
						source={{ uri: photoUrl(photoId) }}
						resizeMethod="resize"
						accessibilityLabel={`Photo of ${bus.name}`}
						style={styles.picture}
					/>
				) : (
					<View style={styles.picture}>
						<Icon name="bus-outline" tone="primary" size={28} />
					</View>
				)}
				<Stack grow gap={4}>
					<Text variant="strong">{bus.name}</Text>
					<Text variant="caption" tone="hint">
						{bus.regNo}
					</Text>
					<Row wrap gap={6}>
						<Tag label={busClassLabel(bus)} tone="primary" />
						<Tag label={countOf(bus.seats, "seat")} />
						{bus.inWorkshop && <Tag label="In the workshop" tone="warning" />}
					</Row>
				</Stack>
				<Icon name="chevron-forward" tone="hint" size={18} />
			</Row>
		</Card>
	);
};

const themedStyles = createStyles({
	picture: {
		width: 64,
		height: 64,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS,
		backgroundColor: "tint-primary",
	},
});
