import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { textLength } from '../../../../domain/text';
import HiddenMemoLock from '../../../components/HiddenMemoLock';
import {
  Button,
  Header,
  IconButton,
  Screen,
  Settling,
  Text,
  useToast,
} from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import CombinedCard from './CombinedCard';
import ConflictChoice from './ConflictChoice';
import JoinedValue from './JoinedValue';
import MergeSides from './MergeSides';
import type { Pairing } from './pairing';
import { useMergeChoices } from './useMergeChoices';

const LONGEST_IN_BUTTON = 12;

interface Props {
  pairing: Pairing;
  onSwap?(): void;
  onMerged(): unknown;
}

export default function MergeForm({ pairing, onSwap, onMerged }: Props): ReactElement {
  const { controls, fields, merge: words } = useStrings();
  const navigation = useNavigation();
  const toast = useToast();
  const { target, source, plan } = pairing;
  const { values, hiddenMemo, joined, trimmed, chosenIn, choose } = useMergeChoices(pairing);
  const { leave, hasLeft } = useLeaveGuard(trimmed);
  const tooFull = joined.filter(({ excess }) => excess > 0).map(({ field }) => fields[field]);
  const hidden = joined.find(({ field }) => field === 'hiddenMemo');

  async function confirm(): Promise<void> {
    if (hasLeft()) return;
    await pairing.merge(values, hiddenMemo);
    toast(words.merged(values.nickname ?? values.name ?? target.name));
    await leave(onMerged);
  }

  return (
    <Screen
      variant="form"
      header={
        <Header
          title={words.title}
          subtitle={plan.conflicts.length + tooFull.length > 0 ? words.choose : words.noConflicts}
          onBack={navigation.goBack}
          actions={
            onSwap && (
              <IconButton
                icon="swap-horizontal"
                label={words.swap}
                disabled={trimmed}
                onPress={onSwap}
              />
            )
          }
        />
      }
      footer={
        <>
          {tooFull.length > 0 && (
            <Text preset="small" tone="warning" centered>
              {words.trim.first(controls.list(tooFull))}
            </Text>
          )}
          <Settling>
            <Button
              title={
                textLength(target.name) > LONGEST_IN_BUTTON
                  ? words.title
                  : words.confirm(target.name)
              }
              label={words.confirm(target.name)}
              userText={target.name}
              disabled={tooFull.length > 0}
              onPress={confirm}
            />
          </Settling>
        </>
      }
    >
      <MergeSides target={target} source={source} />
      {plan.conflicts.map((conflict) => (
        <ConflictChoice
          key={conflict.field}
          conflict={conflict}
          value={chosenIn(conflict)}
          onChange={(option) => choose(conflict, option)}
        />
      ))}
      <CombinedCard pairing={pairing} joined={joined.filter((one) => one !== hidden)} />
      {hidden && source.id && (
        <HiddenMemoLock problem={hidden.excess > 0 ? words.trim.locked : undefined}>
          {hidden.value || hidden.editable ? (
            <JoinedValue {...hidden} />
          ) : (
            <Text tone="faint">{words.noHiddenMemo}</Text>
          )}
        </HiddenMemoLock>
      )}
      {source.id && (
        <Text preset="caption" tone="faint" centered>
          {words.restorable(source.name)}
        </Text>
      )}
    </Screen>
  );
}
