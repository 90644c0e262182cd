import {
  EXHIBITION_KINDS,
  type Exhibition,
  type ExhibitionKind,
} from '@park-guide/core';
import { View } from 'react-native';
import { exhibitionKinds } from '../../config/kinds';
import type { VenueFilter } from '../../lib/exhibitions';
import { layout } from '../../styles/layout';
import { Pill, PillRow, SearchField } from '../common';

interface Props {
  venues: readonly Exhibition[];
  filter: VenueFilter;
  onChange(filter: VenueFilter): void;
}

export function VenueFilters({ venues, filter, onChange }: Props) {
  const { search, openNow, stepFree, kinds } = filter;
  const change = (part: Partial<VenueFilter>) =>
    onChange({ ...filter, ...part });
  const toggle = (kind: ExhibitionKind) =>
    change({
      kinds: kinds.includes(kind)
        ? kinds.filter(other => other !== kind)
        : [...kinds, kind],
    });
  // A ticked kind stays even when its last venue goes, so that it can be unticked.
  const offered = EXHIBITION_KINDS.filter(
    kind => kinds.includes(kind) || venues.some(venue => venue.kind === kind),
  );

  return (
    <View style={layout.tightStack}>
      <View style={layout.gutter}>
        <SearchField
          label="Search exhibitions"
          value={search}
          onChangeText={text => change({ search: text })}
        />
      </View>
      <PillRow label="Show only">
        <Pill
          label="Open now"
          icon="schedule"
          on={openNow}
          onPress={() => change({ openNow: !openNow })}
        />
        <Pill
          label="Step-free"
          icon="accessible"
          on={stepFree}
          onPress={() => change({ stepFree: !stepFree })}
        />
        {offered.map(kind => (
          <Pill
            key={kind}
            {...exhibitionKinds[kind]}
            on={kinds.includes(kind)}
            onPress={() => toggle(kind)}
          />
        ))}
      </PillRow>
    </View>
  );
}
