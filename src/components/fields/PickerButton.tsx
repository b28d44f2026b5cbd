import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Touchable } from '../Touchable';
import { useFieldStyles } from './Field';

interface PickerButtonProps {
  label: string;
  text: string;
  icon: string;
  isEmpty?: boolean;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
export function PickerButton({ label, text, icon, isEmpty, onPress }: PickerButtonProps) {
  const { box } = useFieldStyles();
  return (
    <Touchable label={`${label}, ${text}`} onPress={onPress} style={box}>
      <Row spread>
        <AppText tone={isEmpty ? 'muted' : undefined}>{text}</AppText>
        <Icon name={icon} size={15} tone="accent" />
      </Row>
    </Touchable>
  );
}
