import { useWindowDimensions } from 'react-native';

import { FIXED_AREA_MAX_SCALE } from '../theme/tokens';

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > FIXED_AREA_MAX_SCALE;
}
