import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { Row } from './Row';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, detail, value, onChange }: Props): ReactElement {
  const control = <Switch aria-label={label} value={value} onValueChange={onChange} />;
  return <Row label={label} detail={detail} trailing={control} />;
}
