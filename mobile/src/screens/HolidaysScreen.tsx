import { Screen } from '../components/common';
import { EditorGate } from '../components/editor/EditorGate';
import { HolidayEditor } from '../components/editor/HolidayEditor';

export function HolidaysScreen() {
  return (
    <EditorGate title="Holidays">
      {park => (
        <Screen title="Holidays" exit="close">
          <HolidayEditor park={park} />
        </Screen>
      )}
    </EditorGate>
  );
}
