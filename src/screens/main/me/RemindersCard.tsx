import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { dayAt } from '../../../../domain/day';
import { HEADS_UP_DAYS, type ReminderSettings } from '../../../../domain/reminders';
import {
  Card,
  DatePickerSheet,
  Field,
  ListRow,
  Segmented,
  Stack,
  SwitchRow,
  useFailureToast,
} from '../../../components/ui';
import { useServices, useStores } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { useToday } from '../../../hooks/useToday';

export default function RemindersCard(): ReactElement {
  const { openExactAlarmSettings } = useServices().notifier;
  const { reminders } = useStores();
  const { dates, reminders: words } = useStrings();
  const { enabled, time, headsUpDays } = useStore(reminders.choices);
  const { plan, obstacle } = useStore(reminders);
  const today = useToday();
  const showFailure = useFailureToast();
  const [pickingTime, setPickingTime] = useState(false);

  const choose = (choice: Partial<ReminderSettings>): Promise<unknown> =>
    reminders.choices.update(() => choice).catch(showFailure);

  function outlook(): string {
    if (!plan || obstacle) return words.onTheDay;
    return plan[0] ? words.next(dates.day(dayAt(plan[0].at), today)) : words.noBirthdays;
  }

  return (
    <Card title={words.title} icon="gift" rows>
      <SwitchRow title={words.enabled} value={enabled} onChange={(on) => choose({ enabled: on })} />
      {enabled && (
        <>
          <ListRow
            title={words.time}
            subtitle={outlook()}
            numeral={time}
            chevron
            onPress={() => setPickingTime(true)}
          />
          {openExactAlarmSettings && (
            <ListRow
              title={words.exactAlarms}
              subtitle={words.exactAlarmsHint}
              chevron
              onPress={openExactAlarmSettings}
            />
          )}
          <Stack padded>
            <Field label={words.headsUp}>
              <Segmented
                label={words.headsUp}
                options={HEADS_UP_DAYS.map((value) => ({
                  value,
                  title: words.headsUpChoice(value),
                }))}
                value={headsUpDays}
                onChange={(days) => choose({ headsUpDays: days })}
              />
            </Field>
          </Stack>
        </>
      )}
      {pickingTime && (
        <DatePickerSheet
          mode="time"
          label={words.time}
          value={time}
          onChange={(picked) => choose({ time: picked })}
          onClose={() => setPickingTime(false)}
        />
      )}
    </Card>
  );
}
