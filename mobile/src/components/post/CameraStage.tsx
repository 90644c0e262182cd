import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { usePermission } from '../../hooks/usePermission';
import { toast } from '../../lib/prompts';
import { Notice, Screen } from '../common';

interface Props {
  title: string;
  /** `giveUp` is for a camera that is allowed but fails to start. */
  children(giveUp: () => void): ReactNode;
}

/** The page of a camera activity. Without a camera it returns to the post. */
export function CameraStage({ title, children }: Props) {
  const navigation = useNavigation();
  const { status, request } = usePermission('camera');

  const giveUp = useCallback(() => {
    toast(
      `${title} needs the camera. Allow it in your settings, then try again.`,
    );
    navigation.goBack();
  }, [navigation, title]);

  useEffect(() => {
    if (status === 'unasked') {
      void request();
    } else if (
      status === 'denied' ||
      status === 'blocked' ||
      status === 'unavailable'
    ) {
      giveUp();
    }
  }, [status, request, giveUp]);

  return (
    <Screen title={title} exit="close">
      {status === 'granted' ? (
        children(giveUp)
      ) : (
        <Notice title="Starting the camera…" />
      )}
    </Screen>
  );
}
