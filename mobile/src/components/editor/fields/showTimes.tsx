import {
  clockOf,
  dateOf,
  formatDate,
  formatDay,
  readDate,
  readParkTime,
  toParkTime,
} from '@park-guide/core';
import { useWatch } from 'react-hook-form';
import { usePark } from '../../../lib/park';
import { Fact } from '../../common';
import { useEditing } from '../form/EditingContext';
import { ifReadable, required, type Calendar, type Field } from '../form/field';
import { TypedField, VERBATIM, type TypedFieldProps } from './TypedField';

/** A date field that says which day it has understood. */
export function DateField(props: TypedFieldProps) {
  const { today } = useEditing().calendar;
  const typed = useWatch({ name: props.name }) ?? '';
  const date = ifReadable(() => readDate(typed, today));
  return (
    <TypedField
      hint={date && `${formatDay(date)} ${date.slice(0, 4)}`}
      placeholder="Day and month"
      {...VERBATIM}
      {...props}
    />
  );
}

const local = (instant: unknown, { offsets }: Calendar) =>
  instant ? toParkTime(Date.parse(String(instant)), offsets) : '';

function dateAndTime(edge: 'start' | 'end', word: string): [Field, Field] {
  const key = `${edge}sAt`;
  const date = { name: `${edge}Date`, label: `${word} date` };
  const time = { name: `${edge}Time`, label: `${word} time` };
  const optional = edge === 'end';
  return [
    {
      ...date,
      keys: [key],
      control: (
        <DateField
          {...date}
          {...(optional && { placeholder: 'The same day' })}
        />
      ),
      show(record, calendar) {
        const day = dateOf(local(record[key], calendar));
        const implied =
          optional && day === dateOf(local(record.startsAt, calendar));
        return day && !implied ? formatDate(day) : '';
      },
      read(typed, { today }) {
        if (!optional || typed[date.name].trim()) {
          readDate(required(typed[date.name]), today);
        }
        return {};
      },
    },
    {
      ...time,
      keys: [key],
      control: (
        <TypedField
          {...time}
          placeholder="hh:mm"
          keyboardType="numbers-and-punctuation"
          {...VERBATIM}
        />
      ),
      show: (record, calendar) => clockOf(local(record[key], calendar)),
      read(typed, { today, offsets }) {
        // A mistake in the date is reported at the date.
        const day = ifReadable(() =>
          readDate(typed[date.name].trim() || typed.startDate, today),
        );
        return {
          [key]: readParkTime(
            required(typed[time.name]),
            day ?? today,
            offsets,
          ),
        };
      },
    },
  ];
}

const [startDate, startTime] = dateAndTime('start', 'Start');

/** An end with no date of its own moves with the start's. */
export const showStart: [Field, Field] = [
  { ...startDate, keys: ['startsAt', 'endsAt'] },
  startTime,
];
export const showEnd = dateAndTime('end', 'End');

export function ParkTimeNote() {
  return <Fact icon="schedule">{`In park time (${usePark()?.timeZone})`}</Fact>;
}
