import type { Colors } from '../theme/colors';
import { FONT } from '../theme/tokens';

/** The look that the stack's and the tabs' headers share. */
export function headerOptions(colors: Colors) {
  return {
    headerTitleAlign: 'center',
    headerTintColor: colors.text,
    headerTitleAllowFontScaling: false,
    headerTitleStyle: { fontFamily: FONT.heavy, fontWeight: 'normal', fontSize: 18 },
  } as const;
}
