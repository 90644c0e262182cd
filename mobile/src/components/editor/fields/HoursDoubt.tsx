import type { HoursProblem } from '@park-guide/core';
import { StyleSheet } from 'react-native';
import { Txt } from '../../common';
import { Caution } from '../Caution';

/** Points at the part of some opening hours that was not understood. */
export function HoursDoubt({
  typed,
  problem,
}: {
  typed: string;
  problem: HoursProblem;
}) {
  const { start, end, text, advice } = problem;
  return (
    <Caution
      message={`${text ? `“${text}” was not understood. ` : ''}${advice}`}
    >
      <Txt>
        {typed.slice(0, start)}
        <Txt variant="strong" tone="danger" style={styles.doubted}>
          {text}
        </Txt>
        {typed.slice(end)}
      </Txt>
      <Txt variant="small" tone="warning">
        You can still save. Visitors then see these hours as typed, with no open
        or closed status.
      </Txt>
    </Caution>
  );
}

const styles = StyleSheet.create({
  doubted: { textDecorationLine: 'underline' },
});
