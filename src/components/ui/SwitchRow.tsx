import { Row, type RowProps } from './Row';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'iconColor' | 'isEmphasized'> &
  Omit<SwitchProps, 'accessibilityLabel'>;

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  return (
    <Row {...rowProps}>
      <Switch
        accessibilityLabel={rowProps.title}
        value={value}
        onChange={onChange}
        isDisabled={isDisabled}
      />
    </Row>
  );
}
