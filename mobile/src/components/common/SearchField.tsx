import { StyleSheet, View } from 'react-native';
import { TARGET } from '../../styles/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './TextField';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props) {
  return (
    <View style={styles.field}>
      <Input
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...props}
      />
      <View style={styles.glass}>
        <Icon name="search" tone="quiet" />
      </View>
      {props.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          onPress={() => props.onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: TARGET },
  glass: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
