import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CheckOutcome } from './CheckOutcome';
import { DiscardGuard } from './DiscardGuard';
import { NumberField } from './NumberField';
import { useVehicleForm } from './useVehicleForm';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { DateField } from '../../../components/fields/DateField';
import { TextField } from '../../../components/fields/TextField';
import { VEHICLE_ICONS } from '../../../components/Icon';
import { Page, PAGE_CONTENT } from '../../../components/Page';
import { vehicleKindSchema, type VehicleKind } from '../../../domain/vehicleKind';
import { useVehicle } from '../../../hooks/useVehicles';
import { themedStyles } from '../../../theme/theme';
import { SPACE } from '../../../theme/tokens';
import type { ScreenProps } from '../../routes';

/** Room under the focused field for its error and the footer, which rides on the keyboard. */
const ABOVE_KEYBOARD = 120;

export function VehicleFormScreen({ navigation, route }: ScreenProps<'VehicleForm'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  // Leaving goes through state, so that the discard guard is off by then.
  const [vehicleToOpen, setVehicleToOpen] = useState<string | null>(null);
  const {
    form,
    series,
    hasChanges,
    duplicate,
    check,
    isChecking,
    checkAgain,
    asksForDate,
    nextStep,
    finishNumber,
    submit,
  } = useVehicleForm({
    editing: useVehicle(route.params.vehicleId),
    scanned: route.params.scanned,
    onSaved: setVehicleToOpen,
  });

  useEffect(() => {
    if (vehicleToOpen) navigation.popTo('Vehicle', { vehicleId: vehicleToOpen });
  }, [navigation, vehicleToOpen]);

  const kinds = vehicleKindSchema.options.map((value) => ({
    value,
    label: t(`vehicleKind.${value}`),
    icon: VEHICLE_ICONS[value],
  }));

  return (
    <Page>
      <KeyboardAwareScrollView
        ref={scroll}
        // On a small phone, the search's outcome and the fields after it are below the fold.
        onContentSizeChange={() => check && scroll.current?.scrollToEnd()}
        bottomOffset={ABOVE_KEYBOARD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PAGE_CONTENT}
      >
        <Card>
          <form.Field name="kind">
            {({ state, handleChange }) => (
              <ChoiceField<VehicleKind>
                label={t('form.kind')}
                choices={kinds}
                value={state.value}
                onChange={handleChange}
              />
            )}
          </form.Field>
          <form.Field name="number">
            {({ state, handleChange }) => (
              <NumberField
                series={series}
                value={state.value}
                error={duplicate ? t('failure.duplicate') : state.meta.errors[0]}
                onChange={handleChange}
                onFinish={finishNumber}
              />
            )}
          </form.Field>
          {check && <CheckOutcome check={check} onRetry={checkAgain} />}
          <form.Field name="manualDate">
            {({ state, handleChange }) =>
              asksForDate && (
                <DateField
                  label={t(series === 'boat' ? 'form.boatDate' : 'form.testDate')}
                  value={state.value}
                  error={state.meta.errors[0]}
                  onChange={handleChange}
                />
              )
            }
          </form.Field>
          <form.Field name="nickname">
            {({ state, handleChange }) => (
              <TextField
                label={t('form.nickname')}
                placeholder={t(series === 'boat' ? 'form.boatExample' : 'form.nicknameExample')}
                value={state.value}
                error={state.meta.errors[0]}
                onChangeText={handleChange}
              />
            )}
          </form.Field>
        </Card>
      </KeyboardAwareScrollView>

      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[styles.footer, { paddingBottom: insets.bottom + SPACE.sm }]}
      >
        {duplicate ? (
          <Button label={t('form.openDuplicate')} onPress={() => setVehicleToOpen(duplicate.id)} />
        ) : (
          <Button label={t(`form.${nextStep}`)} isBusy={isChecking} onPress={submit} />
        )}
      </KeyboardStickyView>
      <DiscardGuard isOn={hasChanges && vehicleToOpen === null} />
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
