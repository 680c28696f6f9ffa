import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { dayAt } from '../../domain/day';
import type { Meeting } from '../../domain/edits';
import { useServices } from '../context/AppContext';
import { useStrings } from '../context/LanguageContext';
import { useBook } from '../hooks/useBook';
import { useTonight } from '../hooks/useTonight';
import { space } from '../theme';
import ShopPicker from './ShopPicker';
import { Card, DatePickerSheet, SwitchRow, TextButton } from './ui';

interface Props {
  value: Meeting | null | undefined;
  /** The night that it is for, if not tonight. */
  night?: string;
  /** `null` when it is turned off. */
  onChange(meeting: Meeting | null): void;
}

/** The encounter that someone new is saved with. It can be moved, or turned off. */
export default function MeetingCard({ value, night: given, onChange }: Props): ReactElement {
  const { dates, fields, forms } = useStrings();
  const words = forms.meeting;
  const { clock } = useServices();
  const book = useBook();
  const { night, meeting: tonights } = useTonight();
  const [turnedOff, setTurnedOff] = useState<Meeting>();
  const [choosing, setChoosing] = useState<'shop' | 'date'>();
  const meeting = value ?? turnedOff ?? ((given ?? night) === night ? tonights : undefined);

  function describe({ shopId, date }: Meeting): string {
    const shop = book.shop(shopId)?.name ?? forms.unknownShop;
    return date === night ? words.tonight(shop) : words.earlier(shop, dates.day(date, night));
  }

  function choose(what: typeof choosing): void {
    Keyboard.dismiss();
    setChoosing(what);
  }

  function toggle(on: boolean): void {
    if (!meeting) return choose('shop');
    setTurnedOff(meeting);
    onChange(on ? meeting : null);
  }

  return (
    <Card rows>
      <SwitchRow
        icon="location-outline"
        title={meeting ? describe(meeting) : words.none}
        value={Boolean(value)}
        onChange={toggle}
      />
      {value && (
        <View style={styles.changes}>
          <TextButton icon="beer-outline" title={words.changeShop} onPress={() => choose('shop')} />
          <TextButton
            icon="calendar-outline"
            title={words.changeDate}
            onPress={() => choose('date')}
          />
        </View>
      )}
      {choosing === 'shop' && (
        <ShopPicker
          value={meeting?.shopId}
          onChange={(shopId) => onChange({ shopId, date: meeting?.date ?? given ?? night })}
          onClose={() => setChoosing(undefined)}
        />
      )}
      {choosing === 'date' && meeting && (
        <DatePickerSheet
          mode="date"
          label={fields.date}
          value={meeting.date}
          max={dayAt(clock.now())}
          onChange={(date) => onChange({ ...meeting, date })}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  changes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: space.lg,
  },
});
