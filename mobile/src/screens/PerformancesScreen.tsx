import {
  addDays,
  dateOf,
  formatDay,
  programme,
  showStatus,
} from '@park-guide/core';
import { View } from 'react-native';
import {
  ContentList,
  Fact,
  ListNotice,
  Notice,
  Screen,
} from '../components/common';
import { ShowCard } from '../components/performances/ShowCard';
import { useParkClock } from '../hooks/useParkClock';
import { useList } from '../lib/lists';
import { useParkState } from '../lib/park';
import { layout } from '../styles/layout';

function dayHeading(date: string, today: string): string {
  const near =
    { [today]: 'Today · ', [addDays(today, 1)]: 'Tomorrow · ' }[date] ?? '';
  const year = date.slice(0, 4);
  return near + formatDay(date) + (today.startsWith(year) ? '' : ` ${year}`);
}

export function PerformancesScreen() {
  const shows = useList('performances');
  const { park, state } = useParkState();
  const { nowMs, local, zoneNote } = useParkClock();

  return (
    <Screen title="Performances" exit="back">
      {zoneNote && (
        <View style={layout.gutter}>
          <Fact icon="schedule">{zoneNote}</Fact>
        </View>
      )}
      {park && local ? (
        <ContentList
          list={shows}
          rows={programme(shows.rows, nowMs, park.offsets)}
          headingOf={({ date }) => dayHeading(date, dateOf(local))}
          noMatch={
            <Notice
              icon="event"
              title="No upcoming performances"
              message="New dates appear here as they are announced."
            />
          }
          renderRow={show => (
            <ShowCard
              show={show}
              status={showStatus(show, nowMs)}
              offsets={park.offsets}
            />
          )}
        />
      ) : (
        <ListNotice list={{ ...shows, state }} />
      )}
    </Screen>
  );
}
