import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { FIXED_AREA_MAX_SCALE } from '../theme/tokens';

export function Wordmark() {
  const name = useTranslation().t('app.name');
  return (
    <AppText role="heading" variant="display" maxFontSizeMultiplier={FIXED_AREA_MAX_SCALE}>
      {name.slice(0, 1)}
      <AppText variant="display" tone="accent" maxFontSizeMultiplier={FIXED_AREA_MAX_SCALE}>
        {name.slice(1)}
      </AppText>
    </AppText>
  );
}
