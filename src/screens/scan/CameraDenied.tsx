import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ChoosePhotoButton } from './ChoosePhotoButton';
import { ScanHeader } from './ScanHeader';
import { ScanStatus } from './ScanStatus';
import { EmptyState } from '../../components/EmptyState';
import { Page, PAGE_CONTENT } from '../../components/Page';
import { PlateEntryCard } from '../../components/plate/PlateEntryCard';
import { useServices } from '../../hooks/useAppCore';
import type { PlateScan } from '../../hooks/usePlateScan';

/** Room under the field for its error and the Check button. */
const ABOVE_KEYBOARD = 130;

interface CameraDeniedProps {
  scan: PlateScan;
  onPlate(plate: string): void;
}

export function CameraDenied({ scan, onPlate }: CameraDeniedProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const [text, setText] = useState('');
  return (
    <Page edges={['top', 'bottom']}>
      <ScanHeader />
      <KeyboardAwareScrollView
        bottomOffset={ABOVE_KEYBOARD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PAGE_CONTENT}
      >
        <EmptyState
          icon="video-slash"
          title={t('scan.deniedTitle')}
          body={t('scan.deniedBody')}
          action={{ label: t('actions.openSettings'), onPress: device.openSettings }}
        />
        {!scan.isLive && <ScanStatus scan={scan} onPlate={onPlate} />}
        <PlateEntryCard
          title={t('scan.typeInstead')}
          text={text}
          onChangeText={setText}
          onSubmit={onPlate}
        >
          <ChoosePhotoButton onPress={scan.choosePhoto} />
        </PlateEntryCard>
      </KeyboardAwareScrollView>
    </Page>
  );
}
