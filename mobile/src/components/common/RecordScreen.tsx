import type { ReactNode } from 'react';
import { nouns } from '../../config/nouns';
import type { List } from '../../lib/lists';
import { ListNotice } from './ListNotice';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { StaleBanner } from './StaleBanner';

interface Props<T> {
  list: List<T>;
  id: string;
  titleOf(record: T): string;
  children(record: T): ReactNode;
}

/** The page of one record, which may still be loading or have been withdrawn. */
export function RecordScreen<T extends { id: string }>({
  list,
  id,
  titleOf,
  children,
}: Props<T>) {
  const record = list.rows.find(row => row.id === id);
  const absence =
    list.state === 'ready' ? (
      <Notice
        icon="search-off"
        title={`This ${nouns[list.resource].one} is no longer in the guide`}
        message="Go back to see the others."
      />
    ) : (
      <ListNotice list={list} />
    );
  return (
    <Screen title={record ? titleOf(record) : 'Park Guide'} exit="back">
      <StaleBanner list={list} />
      {record ? children(record) : absence}
    </Screen>
  );
}
