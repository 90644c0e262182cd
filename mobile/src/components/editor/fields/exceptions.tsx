import { formatDate, readHours, type HoursException } from '@park-guide/core';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../styles/layout';
import { space } from '../../../styles/theme';
import { Button, Card, IconButton, Txt } from '../../common';
import { useEditing } from '../form/EditingContext';
import type { Field } from '../form/field';
import { SideBySide } from '../form/SideBySide';
import { HoursDoubt } from './HoursDoubt';
import { DateField } from './showTimes';
import {
  readException,
  showExceptions,
  type TypedException,
} from './specialDays';
import { TypedField, VERBATIM } from './TypedField';

const NAME = 'exceptions';
const BLANK: TypedException = { from: '', to: '', hours: '', reason: '' };

function ExceptionCard({
  index,
  onRemove,
}: {
  index: number;
  onRemove(): void;
}) {
  const path = `${NAME}.${index}`;
  const hours: string = useWatch({ name: `${path}.hours` }) ?? '';
  const problem = hours.trim() ? readHours(hours).problem : null;
  return (
    <Card>
      <View style={[layout.row, styles.head]}>
        <Txt variant="strong" style={layout.fill}>
          {hours.trim() ? 'Special hours' : 'Closed'}
        </Txt>
        <IconButton
          icon="close"
          label={`Remove special day ${index + 1}`}
          onPress={onRemove}
        />
      </View>
      <SideBySide>
        <DateField name={`${path}.from`} label="First day" />
        <DateField
          name={`${path}.to`}
          label="Last day"
          placeholder="The same day"
        />
      </SideBySide>
      <TypedField
        name={`${path}.hours`}
        label="Special hours"
        placeholder="Closed all day"
        hint="Such as 12:00–16:00."
        {...VERBATIM}
      />
      {problem && <HoursDoubt typed={hours} problem={problem} />}
      <TypedField
        name={`${path}.reason`}
        label="Reason"
        placeholder="Optional"
        hint="Such as “renovation” or “a private event”."
        autoCapitalize="none"
      />
    </Card>
  );
}

function ExceptionsControl() {
  const { today } = useEditing().calendar;
  const { fields, append, remove } = useFieldArray({ name: NAME });
  const add = (from: string, focus: keyof TypedException) =>
    append(
      { ...BLANK, from },
      { focusName: `${NAME}.${fields.length}.${focus}` },
    );
  return (
    <>
      {fields.map(({ id }, index) => (
        <ExceptionCard key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <View style={layout.wrap}>
        <Button
          label="Closed today"
          variant="outlined"
          onPress={() => add(formatDate(today), 'reason')}
          style={styles.grow}
        />
        <Button
          label="Special days"
          variant="outlined"
          icon="add"
          onPress={() => add('', 'from')}
          style={styles.grow}
        />
      </View>
    </>
  );
}

export const exceptions: Field = {
  name: NAME,
  label: 'Special days',
  keys: [NAME],
  control: <ExceptionsControl />,
  show: (record, { today }) =>
    showExceptions(record[NAME] as HoursException[], today),
  read: (typed, { today }) => ({
    [NAME]: typed[NAME].map((entry: TypedException, index: number) =>
      readException(entry, index, today),
    ),
  }),
  say: typed =>
    typed[NAME].map(({ from, to, hours, reason }: TypedException) =>
      [to ? `${from} to ${to}` : from, hours || 'closed', reason]
        .filter(Boolean)
        .join(', '),
    ).join('; '),
};

const styles = StyleSheet.create({
  head: { marginVertical: -space.sm, marginRight: -space.sm },
  grow: { flexGrow: 1 },
});
