import { StyleSheet, View } from 'react-native';
import { space } from '../../../styles/theme';
import { FieldNote, Pill, PillRow, Txt, type IconName } from '../../common';
import { useControl } from './TypedField';

export interface Choice {
  label: string;
  icon?: IconName;
}

interface Props {
  name: string;
  label: string;
  hint?: string;
  choices: [value: string, Choice][];
}

export function ChoiceField({ name, label, hint, choices }: Props) {
  const { value, onChange, error } = useControl(name, label);
  return (
    <View>
      <Txt variant="label">{label}</Txt>
      <View style={styles.outdented}>
        <PillRow label={label} role="radiogroup" wrap>
          {choices.map(([choice, look]) => (
            <Pill
              key={choice}
              role="radio"
              label={look.label}
              icon={look.icon}
              on={choice === value}
              onPress={() => onChange(choice)}
            />
          ))}
        </PillRow>
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

// A row of pills brings its own gutter.
const styles = StyleSheet.create({
  outdented: { marginHorizontal: -space.md },
});
