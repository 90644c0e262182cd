import { credentials, InvalidInput, readInput } from '@park-guide/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import {
  Body,
  Button,
  FieldNote,
  Screen,
  TextField,
  Txt,
} from '../components/common';
import { signIn, useAccount } from '../lib/account';
import { useGo } from '../navigation/useGo';

export function SignInScreen() {
  const navigation = useNavigation();
  const go = useGo();
  const [resuming] = useState(useAccount().expired);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const passwordInput = useRef<TextInput>(null);

  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => signIn(readInput(credentials, { email, password })),
  });
  const submit = () =>
    mutate(undefined, {
      onSuccess: () => (resuming ? navigation.goBack() : go('Console')),
    });

  const mistakes = error instanceof InvalidInput ? error.errors : [];
  const mistakeIn = (label: string) => {
    const found = mistakes.find(({ field }) => field === label.toLowerCase());
    return found && `${label} ${found.message}`;
  };

  return (
    <Screen title="Editor sign-in" exit="close">
      <Body>
        <Txt tone="quiet">
          {resuming
            ? 'Your sign-in has expired. Sign in again to carry on where you were.'
            : "For the park's staff. Visitors need no account."}
        </Txt>
        <TextField
          label="Email"
          value={email}
          onChangeText={setEmail}
          error={mistakeIn('Email')}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <TextField
          ref={passwordInput}
          label="Password"
          value={password}
          onChangeText={setPassword}
          error={mistakeIn('Password')}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        {mistakes.length === 0 && <FieldNote error={error?.message} />}
        <Button label="Sign in" busy={isPending} onPress={submit} />
      </Body>
    </Screen>
  );
}
