import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import type { Paged } from "@/services/loadable";

import { contentColumn } from "./screen.component";
import { Stack } from "./stack.component";
import { canShow, EmptyState, type EmptyStateProps, Loading, ReadFailure } from "./states.component";

interface PagedListProps<Item> {
	query: Paged<Item>;
	renderItem(item: Item, index: number): ReactElement;
	empty: EmptyStateProps;
	/** Search and filters. They scroll with the list. */
	header?: ReactNode;
}

/** The frame of every list: paging, pull to refresh, and the loading, empty and error states. Use in a "fill" Screen. */
export const PagedList = <Item extends { id: string }>({
	query,
	renderItem,
	empty,
	header,
}: PagedListProps<Item>): ReactElement => {
	const { data, failure, isFetching, hasMore, loadMore, refetch } = query;
	const [isPulled, setIsPulled] = useState(false);
	useEffect(() => {
		if (!isFetching) setIsPulled(false);
	}, [isFetching]);
	const items = canShow(data, failure) ? data : undefined;

	return (
		<FlatList
			data={items}
			keyExtractor={(item) => item.id}
			renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
			ListHeaderComponent={
				<Stack gap={8} style={Boolean(header || failure) && styles.item}>
					{header}
					<ReadFailure query={query} />
				</Stack>
			}
			ListEmptyComponent={items ? <EmptyState {...empty} /> : null}
			ListFooterComponent={!failure && (!items || hasMore) ? <Loading /> : null}
			onEndReached={hasMore ? loadMore : undefined}
			refreshing={isPulled}
			onRefresh={() => {
				setIsPulled(true);
				refetch();
			}}
			windowSize={9}
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={contentColumn}
		/>
	);
};

const styles = StyleSheet.create({ item: { marginBottom: 12 } });
