import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { ApiFailure } from '../../src/api/failure';
import {
  BirthdayField,
  Button,
  ChipInput,
  CodeField,
  KitProvider,
  Sheet,
  TextField,
  useConfirm,
  useMenu,
} from '../../src/components/ui';
import { datePicker } from '../../src/device/expo/datePicker';
import { StorageFailure } from '../../src/store/storage/failures';

const stillClock = { now: () => Date.parse('2027-01-07T12:00:00Z'), after: () => () => undefined };
const heard = jest.fn();

function Kit({ children }) {
  return (
    <KitProvider clock={stillClock} datePicker={datePicker}>
      {children}
    </KitProvider>
  );
}

const show = (element) => renderAsync(element, { wrapper: Kit });
const tap = (name, role = 'button') =>
  act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test('a button ignores a second tap until the first has finished', async () => {
  let finish;
  const save = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  await show(<Button title="Save" onPress={save} />);

  await tap('Save');
  await tap('Save');
  expect(save).toHaveBeenCalledTimes(1);

  await act(async () => finish());
  await tap('Save');
  expect(save).toHaveBeenCalledTimes(2);
});

test.each([
  [new StorageFailure(), /storage may be full\. Nothing is lost/],
  [new ApiFailure('offline'), /^No connection/],
  [new TypeError('x is undefined'), /^Something went wrong/],
])('a press that fails with %s says why', async (error, wording) => {
  await show(<Button title="Save" onPress={() => Promise.reject(error)} />);
  await tap('Save');

  expect(screen.getByText(wording)).toBeOnTheScreen();
});

test('a menu over a sheet leads to a confirmation without a second modal', async () => {
  function Encounter() {
    const menu = useMenu();
    const confirm = useConfirm();
    const ask = () =>
      confirm({ title: 'Sure?', choices: [{ value: 'yes', title: 'Yes' }] }).then(heard);
    const items = [{ title: 'Delete', icon: 'trash', onPress: ask }];
    return (
      <Sheet title="Encounter" onClose={jest.fn()}>
        <Button title="More" onPress={() => menu({ title: 'Actions', items })} />
      </Sheet>
    );
  }
  await show(<Encounter />);

  for (const answer of ['Cancel', 'Yes']) {
    await tap('More');
    await tap('Delete');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    await tap(answer);
  }
  expect(heard.mock.calls).toEqual([[undefined], ['yes']]);
});

test('a sheet closes when another screen covers its own', async () => {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();
  const onClose = jest.fn();
  await show(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Form">
          {() => <Sheet title="Birthday" onClose={onClose} />}
        </Stack.Screen>
        <Stack.Screen name="Detail">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => navigation.navigate('Detail'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a field shows a value that it is given from outside', async () => {
  await show(<TextField label="Reading" value="" onChangeText={heard} />);
  await screen.rerenderAsync(<TextField label="Reading" value="たなか" onChangeText={heard} />);

  expect(screen.getByLabelText('Reading')).toHaveDisplayValue('たなか');
  expect(heard).not.toHaveBeenCalled();
});

test('text that is not a chip yet counts, until a suggestion completes it', async () => {
  function Drinks() {
    const [drinks, setDrinks] = useState(['梅酒']);
    heard(drinks);
    return (
      <ChipInput label="Drinks" value={drinks} onChange={setDrinks} suggestions={['ハイボール']} />
    );
  }
  await show(<Drinks />);

  await type('Drinks', 'はい');
  expect(heard).toHaveBeenLastCalledWith(['梅酒', 'はい']);

  await tap('Add ハイボール');
  expect(heard).toHaveBeenLastCalledWith(['梅酒', 'ハイボール']);
});

test('February 29 can be chosen without a year, and February 30 cannot', async () => {
  await show(<BirthdayField label="Birthday" value={{ month: 3, day: 30 }} onChange={heard} />);
  await tap('Birthday: Mar 30');
  await tap('Feb', 'radio');
  expect(screen.queryByRole('radio', { name: '30' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();

  await tap('29', 'radio');
  await tap('Done');
  expect(heard.mock.calls).toStrictEqual([[{ month: 2, day: 29 }]]);
});

test('a pasted code may be spaced and full-width', async () => {
  await show(<CodeField label="Code" value="" onChangeText={jest.fn()} onComplete={heard} />);
  await type('Code', '１２３ ４５６');

  expect(heard).toHaveBeenCalledWith('123456');
});
