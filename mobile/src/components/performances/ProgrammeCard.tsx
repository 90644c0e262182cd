import { countOf, showStatus } from '@park-guide/core';
import { useParkClock } from '../../hooks/useParkClock';
import { useList } from '../../lib/lists';
import { useGo } from '../../navigation/useGo';
import { LinkCard } from '../common';

export function ProgrammeCard() {
  const go = useGo();
  const { rows } = useList('performances');
  const { nowMs } = useParkClock();
  const live = rows.find(show => showStatus(show, nowMs) === 'live');
  const coming = rows.filter(
    show => showStatus(show, nowMs) === 'upcoming',
  ).length;
  const ahead = coming
    ? `${countOf(coming, 'performance')} coming up`
    : 'Performances by date';
  return (
    <LinkCard
      icon="event"
      title="What's on"
      detail={live ? `Now: ${live.title}` : ahead}
      onPress={() => go('Performances')}
    />
  );
}
