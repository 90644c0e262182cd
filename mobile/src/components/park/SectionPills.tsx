import type { Section } from '@park-guide/core';
import { sectionKinds } from '../../config/kinds';
import { Pill, PillRow } from '../common';

interface Props {
  label: string;
  sections: readonly Section[];
  withIcons?: boolean;
  /** Null means all. */
  value: Section | null;
  onChange(section: Section | null): void;
}

export function SectionPills({
  label,
  sections,
  withIcons,
  value,
  onChange,
}: Props) {
  return (
    <PillRow label={label} role="radiogroup">
      <Pill
        role="radio"
        label="All"
        on={value === null}
        onPress={() => onChange(null)}
      />
      {sections.map(section => (
        <Pill
          key={section}
          role="radio"
          label={sectionKinds[section].label}
          icon={withIcons ? sectionKinds[section].icon : undefined}
          on={section === value}
          onPress={() => onChange(section)}
        />
      ))}
    </PillRow>
  );
}
