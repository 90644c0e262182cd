import { StyleSheet, View } from 'react-native';
import { Body, Screen } from '../components/common';
import { Caution } from '../components/editor/Caution';
import { RecordLists } from '../components/editor/console/RecordLists';
import { SignInNotice } from '../components/editor/EditorGate';
import { useAccount } from '../lib/account';
import { space } from '../styles/theme';

export function ConsoleScreen() {
  const { profile, isEditor } = useAccount();
  return (
    <Screen title="Editor Console" exit="back">
      {profile && !isEditor && (
        <View style={styles.note}>
          <Caution message="You are signed in as a viewer. Only editors can see drafts and save changes." />
        </View>
      )}
      {profile ? (
        <RecordLists />
      ) : (
        <Body>
          <SignInNotice />
        </Body>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.md, paddingBottom: 12 },
});
