import { useTranslation } from 'react-i18next';

import { useToast } from './useToast';
import { DuplicateVehicleError } from '../domain/garage/vehicleDraft';
import { TooLargeError } from '../services/storage/storedFormat';
import { NotLoadedError } from '../store/savedStore';

function causeOf(error: unknown) {
  if (error instanceof NotLoadedError) return 'notLoaded';
  if (error instanceof TooLargeError) return 'tooLarge';
  if (error instanceof DuplicateVehicleError) return 'duplicate';
  return 'save';
}

/**
 * Returns a function that awaits a write, tells the user if it failed, and says whether it
 * held.
 */
export function useReportedSave() {
  const { t } = useTranslation();
  const toast = useToast();
  return async (write: Promise<void>): Promise<boolean> => {
    try {
      await write;
      return true;
    } catch (error) {
      toast('danger', t(`failure.${causeOf(error)}`));
      return false;
    }
  };
}
