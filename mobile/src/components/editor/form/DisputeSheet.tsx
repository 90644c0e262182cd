import { Button, Card, Sheet, Txt } from '../../common';
import { fieldsThatDiffer } from './field';
import type { Dispute } from './useRecordForm';

/** Two editors changed the same fields: both versions, and the choice. */
export function DisputeSheet({
  dispute,
  onClose,
}: {
  dispute: Dispute;
  onClose(): void;
}) {
  const { fields, mine, theirs, settle } = dispute;
  return (
    <Sheet title="Someone else changed this" onClose={onClose}>
      <Txt>
        Choose which version to keep here. Changes to other fields, yours and
        theirs, are kept either way.
      </Txt>
      {fieldsThatDiffer(fields, mine, theirs).map(
        ({ name, label, say = typed => typed[name] }) => (
          <Card key={name}>
            <Txt variant="strong">{label}</Txt>
            {Object.entries({ Theirs: say(theirs), Yours: say(mine) }).map(
              ([whose, words]) =>
                words !== null && (
                  <Txt key={whose} variant="small" selectable>
                    <Txt variant="label" tone="quiet">{`${whose}: `}</Txt>
                    {words || 'Empty'}
                  </Txt>
                ),
            )}
          </Card>
        ),
      )}
      <Button label="Keep mine" onPress={() => settle('mine')} />
      <Button
        label="Keep theirs"
        variant="outlined"
        onPress={() => settle('theirs')}
      />
    </Sheet>
  );
}
