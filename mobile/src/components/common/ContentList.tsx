import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import type { List } from '../../lib/lists';
import type { Preset } from '../../navigation/routes';
import { space } from '../../styles/theme';
import { ListNotice } from './ListNotice';
import { StaleBanner } from './StaleBanner';
import { Txt } from './Txt';

interface Props<T> extends Omit<FlatListProps<T>, 'data' | 'renderItem'> {
  /** Where the rows come from: it decides the banner and the loading, failed and empty states. */
  list: List<unknown>;
  rows: readonly T[];
  renderRow(row: T): ReactElement;
  /** A heading shows above each run of rows that share it. */
  headingOf?(row: T): string;
  /** Shown when the list has records but the filters leave none. */
  noMatch?: ReactElement;
  preset?: Preset;
}

export function ContentList<T extends { id: string }>({
  list,
  rows,
  renderRow,
  headingOf,
  noMatch,
  preset,
  ...rest
}: Props<T>) {
  const [pulled, setPulled] = useState(false);
  const pull = () => {
    setPulled(true);
    list.refresh().finally(() => setPulled(false));
  };
  return (
    <>
      <StaleBanner list={list} />
      <FlatList
        data={rows}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            {headingOf &&
              (index === 0 ||
                headingOf(rows[index - 1]) !== headingOf(item)) && (
                <Txt variant="heading" role="heading" style={styles.heading}>
                  {headingOf(item)}
                </Txt>
              )}
            {renderRow(item)}
          </View>
        )}
        ListEmptyComponent={
          (list.rows.length > 0 && noMatch) || (
            <ListNotice list={list} preset={preset} />
          )
        }
        refreshing={pulled}
        onRefresh={pull}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
        {...rest}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: space.sm },
  row: { paddingHorizontal: space.md, paddingBottom: 12 },
  heading: { paddingVertical: space.sm },
});
