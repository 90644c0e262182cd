import { MARKER_LENGTH, readTypedCode } from '@park-guide/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { lookUpMarker, type MarkerAnswer } from '../../lib/markers';
import { useGo } from '../../navigation/useGo';
import { Button, Sheet, TextField } from '../common';

async function lookUpTyped(typed: string): Promise<MarkerAnswer> {
  const code = readTypedCode(typed);
  return code
    ? lookUpMarker(code)
    : { refusal: `A code has ${MARKER_LENGTH} letters and digits` };
}

export function EnterCodeSheet({ onClose }: { onClose(): void }) {
  const go = useGo();
  const [typed, setTyped] = useState('');
  const { mutate, reset, data, isPending } = useMutation({
    mutationFn: lookUpTyped,
  });

  const submit = () =>
    mutate(typed, {
      onSuccess(answer) {
        if ('postId' in answer) {
          onClose();
          go('PostDetail', { id: answer.postId });
        }
      },
    });

  return (
    <Sheet title="Open a marker" onClose={onClose}>
      <TextField
        label="Marker code"
        hint={`The ${MARKER_LENGTH} characters printed under the square pattern.`}
        error={data && 'refusal' in data ? data.refusal : undefined}
        value={typed}
        onChangeText={text => {
          setTyped(text);
          reset();
        }}
        onSubmitEditing={submit}
        submitBehavior="submit"
        enterKeyHint="go"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button label="Open post" busy={isPending} onPress={submit} />
    </Sheet>
  );
}
