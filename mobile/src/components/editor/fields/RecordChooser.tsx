import type { Resource } from '@park-guide/core';
import { useState } from 'react';
import { View } from 'react-native';
import { nouns } from '../../../config/nouns';
import { layout } from '../../../styles/layout';
import { radius, TARGET } from '../../../styles/theme';
import { themed } from '../../../styles/themed';
import {
  Button,
  FieldNote,
  Icon,
  SearchField,
  Sheet,
  Touch,
  Txt,
} from '../../common';
import type { Summary } from '../summaries';
import { spokenSummary, SummaryFace } from '../SummaryFace';
import { useOpenForm } from '../useOpenForm';
import { inOrder, matching, useSummaries } from '../useSummaries';

const MOST_SHOWN = 30;
const FEWEST_TO_SEARCH = 7;

interface OptionsProps {
  options: readonly Summary[];
  onChoose(id: string): void;
}

function Options({ options, onChoose }: OptionsProps) {
  const [search, setSearch] = useState('');
  const found = inOrder(matching(options, search));
  return (
    <View>
      {options.length >= FEWEST_TO_SEARCH && (
        <SearchField
          label="Search by name"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {found.slice(0, MOST_SHOWN).map(option => (
        <Touch
          key={option.id}
          label={spokenSummary(option)}
          onPress={() => onChoose(option.id)}
          style={layout.row}
        >
          <SummaryFace summary={option} />
        </Touch>
      ))}
      {found.length === 0 && <FieldNote hint="Nothing has that name." />}
      {found.length > MOST_SHOWN && (
        <FieldNote
          hint={`Search to see the other ${found.length - MOST_SHOWN}.`}
        />
      )}
    </View>
  );
}

export interface ChooserProps {
  label: string;
  resource: Resource;
  only?(summary: Summary): boolean;
  value: string;
  onChange(id: string): void;
  error?: string;
}

/** A field whose value is another record. */
export function RecordChooser({
  label,
  resource,
  only,
  value,
  onChange,
  error,
}: ChooserProps) {
  const styles = useStyles();
  const openForm = useOpenForm();
  const [open, setOpen] = useState(false);
  const { list, summaries } = useSummaries(resource);
  const options = only ? summaries.filter(only) : summaries;
  const chosen = options.find(({ id }) => id === value);
  const prompt = {
    loading: 'Loading…',
    failed: "Can't load the list",
    ready: options.length > 0 ? 'Choose…' : 'None yet',
  }[list.state];

  return (
    <View style={layout.tightStack}>
      <Txt variant="label">{label}</Txt>
      <Touch
        label={`${label}: ${chosen?.title ?? prompt}`}
        disabled={options.length === 0}
        onPress={() => setOpen(true)}
        style={[layout.row, styles.box, error !== undefined && styles.invalid]}
      >
        {chosen ? (
          <SummaryFace summary={chosen} />
        ) : (
          <Txt tone="quiet" style={layout.fill}>
            {prompt}
          </Txt>
        )}
        <Icon name="unfold-more" tone="quiet" />
      </Touch>
      <FieldNote error={error} />
      {!only && list.state === 'ready' && options.length === 0 && (
        <Button
          label={`Create first ${nouns[resource].one}`}
          icon="add"
          variant="outlined"
          onPress={() => openForm({ resource })}
        />
      )}
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Options
            options={options}
            onChoose={id => {
              setOpen(false);
              onChange(id);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themed(palette => ({
  box: {
    minHeight: TARGET,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.danger },
}));
