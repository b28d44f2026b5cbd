import { useTranslation } from 'react-i18next';

import { Field, useFieldStyles } from '../../../components/fields/Field';
import { TextField } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout';
import { PlateInput } from '../../../components/plate/PlateInput';
import type { Series } from '../../../domain/plate';
import { useColors } from '../../../theme/theme';
import { useAppNavigation } from '../../routes';

interface NumberFieldProps {
  series: Series;
  value: string;
  error?: string;
  onChange(text: string): void;
  onFinish(): void;
}

export function NumberField({ series, value, error, onChange, onFinish }: NumberFieldProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const colors = useColors();
  const { box } = useFieldStyles();
  const label = t(`plate.label.${series}`);

  if (series === 'boat') {
    return (
      <TextField
        label={label}
        error={error}
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
      />
    );
  }
  return (
    <Field label={label} error={error}>
      <Row>
        <Column fill>
          <PlateInput
            size="compact"
            series={series}
            value={value}
            onChangeText={onChange}
            onEndEditing={onFinish}
          />
        </Column>
        {series === 'road' && (
          <IconButton
            icon="camera"
            color={colors.accent}
            label={t('form.scan')}
            onPress={() => navigation.navigate('Scan', { fills: 'form' })}
            style={box}
          />
        )}
      </Row>
    </Field>
  );
}
