import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { LiveView } from '../components/ar/LiveView';
import { NoCamera } from '../components/ar/NoCamera';
import { useIsSimulated } from '../components/simulation';
import { useIsShowing } from '../hooks/useIsShowing';
import { usePermission } from '../hooks/usePermission';
import type { ScreenProps } from '../navigation/routes';

export function ArScanScreen({ route }: ScreenProps<'ArScan'>) {
  const navigation = useNavigation();
  const permission = usePermission('camera');
  const showing = useIsShowing();
  const simulated = useIsSimulated();
  const [failed, setFailed] = useState(false);
  // Whatever held the camera may have let go of it in the meantime.
  useEffect(() => setFailed(false), [showing, simulated]);

  const { status, asksAtOnce, request } = permission;
  useEffect(() => {
    if (showing && asksAtOnce && status === 'unasked') {
      void request();
    }
  }, [showing, asksAtOnce, status, request]);

  if (status === 'checking') {
    return null;
  }
  if (status !== 'granted' || failed) {
    return (
      <NoCamera permission={permission} onRetry={() => setFailed(false)} />
    );
  }
  return (
    <LiveView
      guideTo={route.params?.guideTo}
      onGuide={guideTo =>
        navigation.dispatch(CommonActions.setParams({ guideTo }))
      }
      onCameraError={() => setFailed(true)}
    />
  );
}
