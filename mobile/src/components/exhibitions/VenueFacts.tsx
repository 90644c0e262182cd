import type { Exhibition } from '@park-guide/core';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Fact, type IconName } from '../common';

interface VenueFact {
  icon: IconName;
  text: string;
}

const access = {
  yes: { icon: 'accessible', text: 'Step-free access' },
  limited: { icon: 'stairs', text: 'Partly step-free' },
  no: { icon: 'not-accessible', text: 'Not step-free' },
  unknown: { icon: 'help-outline', text: 'Wheelchair access not known' },
} as const;

/** The editor's own words on hours, closed days and admission. */
export function factsOf({ hours, closedDays, admission }: Exhibition) {
  const needsLabel =
    closedDays && !/\b(closed|open|off)\b/i.test(closedDays.split('(')[0]);
  const facts: VenueFact[] = [
    { icon: 'schedule', text: hours },
    {
      icon: 'event-busy',
      text: needsLabel ? `Closed: ${closedDays}` : closedDays,
    },
    { icon: 'confirmation-number', text: admission },
  ];
  return facts.filter(({ text }) => text);
}

/** What the venue's own page adds to those. */
export const practicalFactsOf = ({
  wheelchair,
  phone,
}: Exhibition): VenueFact[] => [
  access[wheelchair ?? 'unknown'],
  ...(phone ? [{ icon: 'call' as const, text: phone }] : []),
];

export function VenueFacts({ facts }: { facts: VenueFact[] }) {
  return facts.length ? (
    <View style={layout.tightStack}>
      {facts.map(({ icon, text }) => (
        <Fact key={icon} icon={icon}>
          {text}
        </Fact>
      ))}
    </View>
  ) : null;
}
