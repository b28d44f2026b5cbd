import { StyleSheet } from 'react-native';

import type { IsoDate } from '../../domain/calendar';
import { formatDate } from '../../i18n/format';
import { TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Row } from '../layout';
import { Field } from './Field';

export function ReadOnlyDate({ label, value }: { label: string; value: IsoDate }) {
  return (
    <Field label={label}>
      <Row style={styles.value}>
        <AppText variant="title">{formatDate(value)}</AppText>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { minHeight: TOUCH_TARGET } });
