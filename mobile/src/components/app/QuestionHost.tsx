import { openQuestion } from '../../lib/prompts';
import { useStore } from '../../lib/store';
import { Button, Sheet, Txt } from '../common';

export function QuestionHost() {
  const question = useStore(openQuestion);
  if (!question) {
    return null;
  }
  const {
    title,
    message,
    action,
    cancel = 'Cancel',
    destructive,
    answer,
  } = question;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      <Txt>{message}</Txt>
      <Button
        label={action}
        variant={destructive ? 'danger' : 'filled'}
        onPress={() => answer(true)}
      />
      <Button label={cancel} variant="outlined" onPress={() => answer(false)} />
    </Sheet>
  );
}
