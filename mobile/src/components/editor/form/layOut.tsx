import { Fragment, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../styles/theme';
import { Txt } from '../../common';
import type { Field } from './field';
import { publishedField } from './SaveBar';
import { SideBySide } from './SideBySide';

/** A field, two on one line, a heading, or a panel that holds no value of the form. */
type Part = Field | [Field, Field] | string | ComponentType;

export function FormHeading({ children }: { children: string }) {
  return (
    <Txt variant="heading" role="heading" style={styles.heading}>
      {children}
    </Txt>
  );
}

function draw(part: Part): ReactNode {
  if (typeof part === 'string') {
    return <FormHeading>{part}</FormHeading>;
  }
  if (typeof part === 'function') {
    const Panel = part;
    return <Panel />;
  }
  return Array.isArray(part) ? (
    <SideBySide>
      {part[0].control}
      {part[1].control}
    </SideBySide>
  ) : (
    part.control
  );
}

export const layOut = (...parts: Part[]) => ({
  fields: [
    ...parts.flatMap(part => (typeof part === 'object' ? part : [])),
    publishedField,
  ],
  body: parts.map((part, index) => (
    <Fragment key={index}>{draw(part)}</Fragment>
  )),
});

const styles = StyleSheet.create({
  heading: { marginTop: space.sm, marginBottom: -space.xs },
});
