import { useState } from 'react';

import type { IconName } from '../../components/Icon';
import { MenuRow } from '../../components/MenuRow';
import { OptionSheet } from '../../components/OptionSheet';
import type { Tone } from '../../theme';
import { reportStorageFailure } from '../common/reportStorageFailure';

interface PreferenceRowProps<Value extends string> {
  icon: IconName;
  tone: Tone;
  label: string;
  values: readonly Value[];
  value: Value;
  getValueLabel: (value: Value) => string;
  onChange: (value: Value) => Promise<void>;
}

export function PreferenceRow<Value extends string>({
  values,
  value,
  getValueLabel,
  onChange,
  ...rowProps
}: PreferenceRowProps<Value>) {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <MenuRow {...rowProps} value={getValueLabel(value)} onPress={() => setIsChoosing(true)} />
      <OptionSheet
        isVisible={isChoosing}
        title={rowProps.label}
        options={values.map((option) => ({ value: option, label: getValueLabel(option) }))}
        value={value}
        onSelect={(selected) => void onChange(selected).catch(reportStorageFailure)}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
