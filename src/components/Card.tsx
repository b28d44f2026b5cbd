import { View, type ViewProps } from 'react-native';

import { AppText } from './AppText';
import { IconCircle } from './Icon';
import { Row } from './layout';
import type { Tone } from '../theme/colors';
import { themedStyles } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';

export function Card({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[useStyles().card, style]} />;
}

export function CardTitle({ icon, title, tone }: { icon: string; title: string; tone?: Tone }) {
  return (
    <Row>
      <IconCircle name={icon} size={32} tone={tone} />
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
    </Row>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
