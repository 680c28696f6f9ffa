import { useState, type ReactElement } from 'react';
import { dayAt, localDate } from '../../../../domain/day';
import { daysInMonth, EARLIEST_BIRTH_YEAR, type Birthday } from '../../../../domain/fields';
import { useLanguage, useStrings } from '../../../context/LanguageContext';
import Button from '../controls/Button';
import SwitchRow from '../controls/SwitchRow';
import { useKit } from '../KitContext';
import Rows from '../layout/Rows';
import Stack from '../layout/Stack';
import Sheet from '../overlays/Sheet';
import DateField from './DateField';
import NumberGrid from './NumberGrid';

/** Where the picker starts: a leap year, so that February 29 survives being given a year. */
const STARTING_YEAR = 1988;

interface Props {
  label: string;
  value: Birthday | undefined;
  onChange(birthday: Birthday): void;
  onClose(): void;
}

export default function BirthdaySheet({ label, value, onChange, onClose }: Props): ReactElement {
  const { clock, datePicker } = useKit();
  const { actions, controls, dates, fields } = useStrings();
  const language = useLanguage();
  const [{ year, month, day }, setDraft] = useState<Partial<Birthday>>(value ?? {});

  function knowYear(known: boolean): void {
    setDraft(known ? { year: STARTING_YEAR, month: month ?? 1, day: day ?? 1 } : { month, day });
  }

  function chooseMonth(chosen: number): void {
    setDraft({ month: chosen, day: day && day <= daysInMonth(chosen) ? day : undefined });
  }

  function chooseDate(chosen: string): void {
    const date = localDate(chosen);
    setDraft({ year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() });
  }

  function finish(): void {
    if (month && day) onChange(year ? { year, month, day } : { month, day });
    onClose();
  }

  function drawChoice(): ReactElement {
    if (!year || !month) {
      return (
        <>
          <NumberGrid
            label={controls.month}
            count={12}
            columns={6}
            value={month}
            titleOf={dates.month}
            onChange={chooseMonth}
          />
          <NumberGrid
            label={controls.day}
            count={daysInMonth(month ?? 1)}
            columns={7}
            value={day}
            onChange={(chosen) => setDraft({ month, day: chosen })}
          />
        </>
      );
    }
    const choice = {
      label: fields.date,
      value: dayAt(new Date(year, month - 1, day)),
      min: `${EARLIEST_BIRTH_YEAR}-01-01`,
      max: dayAt(clock.now()),
      onChange: chooseDate,
    };
    if (datePicker.presentation === 'dialog') return <DateField {...choice} />;
    return (
      <Stack centered>
        <datePicker.Picker {...choice} mode="date" language={language} onDismiss={onClose} />
      </Stack>
    );
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <>
          <Rows>
            <SwitchRow title={controls.knowYear} value={Boolean(year)} onChange={knowYear} />
          </Rows>
          <Button title={actions.done} disabled={!month || !day} onPress={finish} />
        </>
      }
    >
      {drawChoice()}
    </Sheet>
  );
}
