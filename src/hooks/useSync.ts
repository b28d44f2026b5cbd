import { useTranslation } from 'react-i18next';

import { useAppCore } from './useAppCore';
import { useToast } from './useToast';

/** What a pull does on every page but the report. A sync that fails says so. */
export function useSync() {
  const { t } = useTranslation();
  const core = useAppCore();
  const toast = useToast();
  return async () => {
    if (!(await core.sync())) toast('danger', t('failure.sync'));
  };
}
