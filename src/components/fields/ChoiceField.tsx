import { useHasLargeText } from '../../hooks/useHasLargeText';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Touchable } from '../Touchable';
import { Field, useFieldStyles } from './Field';

interface ChoiceFieldProps<Value extends string> {
  label: string;
  value: Value;
  choices: { value: Value; label: string; icon?: string }[];
  onChange(value: Value): unknown;
}

/** A few choices side by side, three to a line at most. */
export function ChoiceField<Value extends string>({
  label,
  value,
  choices,
  onChange,
}: ChoiceFieldProps<Value>) {
  const { box } = useFieldStyles();
  const styles = useStyles();
  const flexBasis = useHasLargeText() ? '45%' : '30%';
  return (
    <Field label={label}>
      <Row wrap role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map((choice) => {
          const isChosen = choice.value === value;
          const tone = isChosen ? 'accent' : 'muted';
          return (
            <Touchable
              key={choice.value}
              role="radio"
              label={choice.label}
              aria-checked={isChosen}
              onPress={() => onChange(choice.value)}
              style={[box, styles.choice, { flexBasis }, isChosen && styles.chosen]}
            >
              {choice.icon && <Icon name={choice.icon} size={18} tone={tone} />}
              <AppText variant={isChosen ? 'label' : 'caption'} tone={tone} centred>
                {choice.label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  choices: { alignItems: 'stretch' },
  choice: {
    flexGrow: 1,

    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint.accent },
}));
