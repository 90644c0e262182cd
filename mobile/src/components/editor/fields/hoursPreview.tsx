import { readHours } from '@park-guide/core';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { layout } from '../../../styles/layout';
import { Txt } from '../../common';
import { HoursTable } from '../../exhibitions/HoursTable';
import { useEditing } from '../form/EditingContext';
import { ifReadable } from '../form/field';
import { HoursDoubt } from './HoursDoubt';
import { readException, type TypedException } from './specialDays';

const DAYS = 14;

function useTypedHours() {
  const [hours, closedDays]: string[] = useWatch({
    name: ['hours', 'closedDays'],
  });
  return { texts: { hours, closedDays }, ...readHours(hours, closedDays) };
}

export function HoursCheck() {
  const { texts, problem } = useTypedHours();
  return problem && texts.hours.trim() ? (
    <HoursDoubt typed={texts[problem.field]} problem={problem} />
  ) : null;
}

/** The coming days as visitors will see them. */
export function HoursPreview() {
  const { today } = useEditing().calendar;
  const { texts, schedule } = useTypedHours();
  const typed: TypedException[] = useWatch({ name: 'exceptions' });
  const exceptions = typed.flatMap(
    (entry, index) =>
      ifReadable(() => readException(entry, index, today)) ?? [],
  );
  return (
    schedule && (
      <View style={layout.tightStack}>
        <Txt variant="label">{`The next ${DAYS} days`}</Txt>
        <HoursTable
          exhibition={{ ...texts, exceptions, lastEntryMin: null }}
          days={DAYS}
        />
      </View>
    )
  );
}
