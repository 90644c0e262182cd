import {
  formatDay,
  readDates,
  type Misread,
  type Park,
} from '@park-guide/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { announceFailure } from '../../lib/failures';
import { parkQuery, saveHolidays } from '../../lib/park';
import { queryClient } from '../../lib/queryClient';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import {
  Body,
  Button,
  Card,
  IconButton,
  Notice,
  TextField,
  Txt,
} from '../common';
import { required } from './form/field';
import { FormHeading } from './form/layOut';
import { useCalendar } from './form/useCalendar';
import { useLeaveGuard } from './useLeaveGuard';

/** The list is saved whole, so each change starts from the server's newest. */
async function changeHolidays(change: (dates: string[]) => string[]) {
  const { value } = await queryClient.fetchQuery({
    ...parkQuery,
    staleTime: 0,
  });
  await saveHolidays(change(value.holidays));
}

const yearOf = (date: string) => date.slice(0, 4);

export function HolidayEditor({ park }: { park: Park }) {
  const styles = useStyles();
  const { today } = useCalendar(park);
  const [typed, setTyped] = useState('');
  const [mistake, setMistake] = useState('');
  const { mutate: change, isPending } = useMutation({
    mutationFn: changeHolidays,
    onError: announceFailure,
  });
  const coming = park.holidays.filter(date => date >= today);
  useLeaveGuard(typed.trim() && 'The dates that you typed are not added yet.');

  function add() {
    try {
      const added = readDates(required(typed), today);
      setMistake('');
      change(dates => [...dates, ...added], {
        onSuccess: () => setTyped(now => (now === typed ? '' : now)),
      });
    } catch (error) {
      setMistake(`Date ${(error as Misread).message}`);
    }
  }

  return (
    <Body>
      <Txt tone="quiet">
        These are the days that “holidays” means in an exhibition's hours.
      </Txt>
      <TextField
        label="Dates to add"
        hint="One or several, such as “24 Dec, 25 Dec, 1 Jan”."
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={add}
        autoCorrect={false}
        error={mistake}
      />
      <Button label="Add" icon="add" busy={isPending} onPress={add} />
      {coming.length === 0 && (
        <Notice
          icon="event"
          title="No holidays ahead"
          message="Add this year's and next year's above."
        />
      )}
      {[...new Set(coming.map(yearOf))].map(year => (
        <View key={year} style={layout.stack}>
          <FormHeading>{year}</FormHeading>
          <Card flush>
            {coming
              .filter(date => yearOf(date) === year)
              .map((date, index) => (
                <View
                  key={date}
                  style={[layout.row, styles.day, index > 0 && styles.ruled]}
                >
                  <Txt style={layout.fill}>{formatDay(date)}</Txt>
                  <IconButton
                    icon="close"
                    tone="quiet"
                    label={`Remove ${formatDay(date)} ${year}`}
                    disabled={isPending}
                    onPress={() =>
                      change(dates => dates.filter(other => other !== date))
                    }
                  />
                </View>
              ))}
          </Card>
        </View>
      ))}
    </Body>
  );
}

const useStyles = themed(palette => ({
  day: { paddingLeft: space.md },
  ruled: { borderTopWidth: 1, borderColor: palette.quietTint },
}));
