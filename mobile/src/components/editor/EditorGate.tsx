import type { Park } from '@park-guide/core';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../lib/account';
import { refreshPublished } from '../../lib/lists';
import { useParkState } from '../../lib/park';
import { useGo } from '../../navigation/useGo';
import { Body, Button, Notice, Screen } from '../common';

export function SignInNotice() {
  const go = useGo();
  return (
    <Notice
      icon="lock"
      title="For the park's editors"
      message="Sign in to change the guide."
    >
      <Button label="Go to sign-in" onPress={() => go('SignIn')} />
    </Notice>
  );
}

interface Props {
  title: string;
  children(park: Park): ReactElement;
}

/** Opens a form once there is an account and a park. An expired sign-in does not close it again. */
export function EditorGate({ title, children }: Props) {
  const { profile } = useAccount();
  const { park, state } = useParkState();
  const [admitted, setAdmitted] = useState(false);
  if (profile && !admitted) {
    setAdmitted(true);
  }

  if (admitted && park) {
    return children(park);
  }
  const noPark =
    state === 'failed' ? (
      <Notice
        icon="cloud-off"
        title="Can't reach the park's server"
        message="Editing needs a connection."
      >
        <Button label="Try again" icon="refresh" onPress={refreshPublished} />
      </Notice>
    ) : (
      <Notice title="Loading…" />
    );
  return (
    <Screen title={title} exit="close">
      <Body>{admitted ? noPark : <SignInNotice />}</Body>
    </Screen>
  );
}
