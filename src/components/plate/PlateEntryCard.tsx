import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { parsePlate } from '../../domain/plate';
import { BRAND } from '../../theme/colors';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FieldError } from '../fields/Field';
import { Row } from '../layout';
import { PlateInput } from './PlateInput';
import { plateMessage } from './plateMessage';

interface PlateEntryCardProps {
  title: string;
  text: string;
  onChangeText(text: string): void;
  onSubmit(plate: string): void;
  /** A second button, beside Check. */
  children?: ReactNode;
}

export function PlateEntryCard({
  title,
  text,
  onChangeText,
  onSubmit,
  children,
}: PlateEntryCardProps) {
  const { t } = useTranslation();
  const [refusedText, setRefusedText] = useState<string | null>(null);

  function submit() {
    const parsed = parsePlate(text, 'road');
    if (!parsed.ok) return setRefusedText(text);
    Keyboard.dismiss();
    onSubmit(parsed.plate);
  }

  function changeText(next: string) {
    setRefusedText(null);
    onChangeText(next);
  }

  return (
    <LinearGradient
      colors={BRAND.heroGradient}
      start={{ x: 1, y: 0 }}
      end={{ x: 0, y: 1 }}
      style={styles.card}
    >
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <PlateInput
        selectTextOnFocus
        series="road"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submit}
      />
      {refusedText === text && (
        <FieldError message={plateMessage(text, 'road')} color={BRAND.onHero} />
      )}
      <Row wrap>
        <Button icon="search" label={t('lookup.check')} onPress={submit} style={styles.check} />
        {children}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.hero },
  title: { color: BRAND.onHero },
  check: { flexGrow: 4 },
});
