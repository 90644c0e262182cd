import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { usePermission } from '../../hooks/usePermission';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { Body, Button, Screen, Txt } from '../common';
import { VisitOffer } from '../simulation';
import { EnterCodeSheet } from './EnterCodeSheet';
import { Poster } from './Poster';
import { howToAllow, MapButton, SettingsButton } from './WaysOn';

interface Props {
  permission: ReturnType<typeof usePermission>;
  onRetry(): void;
}

const WHY =
  "The camera shows where each post lies and reads the park's markers. Its picture never leaves your device.";

function explain({ permission, onRetry }: Props) {
  const { status, request } = permission;
  switch (status) {
    case 'denied':
    case 'blocked':
      return {
        title: 'Camera access is off',
        message: `${WHY} ${howToAllow(permission)}`,
        action: <SettingsButton {...permission} />,
      };
    case 'unavailable':
      return {
        title: 'No camera to use',
        message:
          "The Map shows every post, and a marker's printed code opens it just the same.",
      };
    case 'granted':
      return {
        title: "The camera isn't working",
        message: 'Another app may be using it. Close that app and try again.',
        action: <Button icon="refresh" label="Try again" onPress={onRetry} />,
      };
    default:
      return {
        title: 'See the park through your camera',
        message: WHY,
        action: (
          <Button
            icon="photo-camera"
            label="Start camera"
            busy={status === 'asking'}
            onPress={request}
          />
        ),
      };
  }
}

/** AR Scan while there is no picture: why not, and every other way to a post. */
export function NoCamera(props: Props) {
  const [entering, setEntering] = useState(false);
  const { title, message, action } = explain(props);
  return (
    <Screen title="AR Scan">
      <Body>
        <Poster>
          <VisitOffer />
        </Poster>
        <View style={styles.words}>
          <Txt variant="heading" role="heading" centred>
            {title}
          </Txt>
          <Txt variant="small" tone="quiet" centred>
            {message}
          </Txt>
        </View>
        <View style={layout.tightStack}>
          {action}
          <View style={[layout.wrap, styles.others]}>
            <MapButton />
            <Button
              variant="plain"
              icon="keyboard"
              label="Enter code"
              onPress={() => setEntering(true)}
            />
          </View>
        </View>
      </Body>
      {entering && <EnterCodeSheet onClose={() => setEntering(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs, paddingHorizontal: space.sm },
  others: { justifyContent: 'space-evenly' },
});
