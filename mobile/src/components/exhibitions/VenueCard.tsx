import {
  formatDistance,
  type Exhibition,
  type Media,
  type StatusLine,
} from '@park-guide/core';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { Card, Icon, Txt } from '../common';
import { Picture } from '../gallery/Picture';
import { kindOf } from './kindOf';
import { StatusBadge } from './StatusBadge';
import { factsOf, VenueFacts } from './VenueFacts';

interface Props {
  venue: Exhibition;
  cover: Media | undefined;
  status: StatusLine | null;
  metres: number | null;
  onPress(): void;
}

export function VenueCard({ venue, cover, status, metres, onPress }: Props) {
  const kind = kindOf(venue);
  const stepFree = venue.wheelchair === 'yes';
  const facts = factsOf(venue);
  const spoken = [
    venue.name,
    status?.text,
    kind.label,
    metres !== null && formatDistance(metres),
    stepFree && 'Step-free',
    ...facts.map(({ text }) => text),
  ];
  return (
    <Card flush label={spoken.filter(Boolean).join(', ')} onPress={onPress}>
      {cover && <Picture media={cover} size="thumb" style={styles.cover} />}
      <View style={styles.body}>
        <View style={layout.tightStack}>
          <View style={layout.row}>
            <Icon name={kind.icon} size={18} tone="quiet" />
            <Txt variant="small" tone="quiet" style={layout.fill}>
              {kind.label}
            </Txt>
            {stepFree && <Icon name="accessible" size={18} tone="quiet" />}
            <Txt variant="label" tone={metres === null ? 'quiet' : 'brandText'}>
              {formatDistance(metres)}
            </Txt>
          </View>
          <Txt variant="heading" testID="venue-name">
            {venue.name}
          </Txt>
        </View>
        {status && <StatusBadge status={status} />}
        {venue.description !== '' && (
          <Txt variant="small" numberOfLines={2}>
            {venue.description}
          </Txt>
        )}
        <VenueFacts facts={facts} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 5 / 2 },
  body: { padding: space.md, paddingTop: 12, gap: space.sm },
});
