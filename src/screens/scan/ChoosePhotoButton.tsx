import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

export function ChoosePhotoButton({ onPress }: { onPress(): Promise<void> }) {
  const { t } = useTranslation();
  return (
    <Button grow variant="onHero" icon="image" label={t('scan.choosePhoto')} onPress={onPress} />
  );
}
