import type { ReactElement } from 'react';
import { View } from 'react-native';
import RadioChoice from '../controls/RadioChoice';
import Columns from '../layout/Columns';
import Stack from '../layout/Stack';
import Field, { type FieldProps } from './Field';

interface Props<T> extends FieldProps {
  options: readonly { value: T; title: string; subtitle?: string }[];
  value: T | undefined;
  sideBySide?: boolean;
  onChange(value: T): unknown;
}

export default function RadioGroup<T extends string | number>({
  options,
  value,
  sideBySide,
  onChange,
  ...field
}: Props<T>): ReactElement {
  const Layout = sideBySide ? Columns : Stack;
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label}>
        <Layout gap="sm">
          {options.map((option) => (
            <RadioChoice
              key={option.value}
              title={option.title}
              subtitle={option.subtitle}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Layout>
      </View>
    </Field>
  );
}
