import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { LIMITS, NO_TRAITS, traitsSchema } from '../../domain/fields';
import { Button, FormChipInput, FormTextField, KitProvider } from '../../src/components/ui';
import { systemClock } from '../../src/device/clock';
import { datePicker } from '../../src/device/expo/datePicker';

// iOS drops the text being composed if its input is given a `value` or a `maxLength`, or is
// replaced. A browser puts up with all three.

const onSave = jest.fn();

function Form() {
  const { control, handleSubmit } = useForm({
    defaultValues: NO_TRAITS,
    resolver: zodResolver(traitsSchema),
  });
  return (
    <KitProvider clock={systemClock} datePicker={datePicker}>
      <FormTextField control={control} name="nickname" label="Nickname" limit={LIMITS.nickname} />
      <FormChipInput control={control} name="drinks" label="Drinks" />
      <Button title="Save" onPress={handleSubmit((values) => onSave(values))} />
    </KitProvider>
  );
}

async function composeUndisturbed(label, steps) {
  const input = screen.getByLabelText(label);
  for (const text of steps) {
    await act(async () => fireEvent.changeText(input, text));
    expect(screen.getByLabelText(label)).toBe(input);
    const { value, defaultValue, maxLength } = input.props;
    expect({ value, defaultValue, maxLength }).toEqual({ defaultValue: '' });
  }
}

const save = () => act(async () => fireEvent.press(screen.getByText('Save')));

beforeEach(() => renderAsync(<Form />));

test('a name is left alone from the first key to its conversion, and then saves', async () => {
  await composeUndisturbed('Nickname', ['t', 'た', 'たn', 'たな', 'たなか', '田中', '田中　']);
  await save();

  expect(onSave.mock.lastCall[0].nickname).toBe('田中');
});

test('kana may run past the limit before converting to something that fits', async () => {
  await composeUndisturbed('Nickname', ['たなか'.repeat(15)]);
  await save();
  expect(screen.getByText('Too long. Shorten it to save.')).toBeOnTheScreen();

  await composeUndisturbed('Nickname', ['田中'.repeat(15)]);
  await save();
  expect(onSave).toHaveBeenCalledTimes(1);
});

test('converting a drink adds no chip; the return key does', async () => {
  await composeUndisturbed('Drinks', ['し', 'しょう', 'しょうちゅう', '焼酎']);
  expect(screen.queryByLabelText('Remove 焼酎')).toBeNull();

  await act(async () => fireEvent(screen.getByLabelText('Drinks'), 'submitEditing'));
  expect(screen.getByLabelText('Remove 焼酎')).toBeOnTheScreen();
});
