import { View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './layout';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';

export function Dot({ tone, size }: { tone: Tone; size: number }) {
  const backgroundColor = useColors()[tone];
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}

export function Bullet({ text, tone }: { text: string; tone?: Tone }) {
  return (
    <Row>
      <Dot tone={tone ?? 'accent'} size={6} />
      <AppText tone={tone}>{text}</AppText>
    </Row>
  );
}
