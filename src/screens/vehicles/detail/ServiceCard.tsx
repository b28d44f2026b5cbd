import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadlineCard, ReminderField } from './DeadlineCard';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { DateField } from '../../../components/fields/DateField';
import { FieldPair } from '../../../components/fields/FieldPair';
import { NumberPickerField } from '../../../components/fields/NumberPickerField';
import { ReadOnlyDate } from '../../../components/fields/ReadOnlyDate';
import { addMonths, type IsoDate } from '../../../domain/calendar';
import { serviceByInterval } from '../../../domain/garage/deadlineEdits';
import type { Vehicle } from '../../../domain/garage/vehicle';
import { useServices } from '../../../hooks/useAppCore';
import { useDeadline, type DeadlineEditor } from '../../../hooks/useDeadline';
import { useToday } from '../../../hooks/useToday';

const USUAL_MONTHS = 12;
const INTERVAL_MONTHS = Array.from({ length: 24 }, (_, index) => index + 1);

export function ServiceCard({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const today = useToday();
  const editor = useDeadline(vehicle, 'service');
  const { deadline } = editor;
  // An interval is stored only once the last service's date is known.
  const [draftMonths, setDraftMonths] = useState<number>();
  const months = deadline?.serviceIntervalMonths ?? draftMonths;
  const lastDone = deadline?.serviceIntervalMonths ? deadline.lastDoneDate : undefined;

  function changeMode(mode: 'date' | 'interval') {
    setDraftMonths(mode === 'interval' ? (months ?? USUAL_MONTHS) : undefined);
    if (mode === 'date' && deadline?.serviceIntervalMonths) void editor.setDate(deadline.dueDate);
  }

  return (
    <DeadlineCard editor={editor} actions={<MarkDoneButton editor={editor} months={months} />}>
      <ChoiceField
        label={t('service.mode')}
        value={months ? 'interval' : 'date'}
        choices={[
          { value: 'date', label: t('service.byDate') },
          { value: 'interval', label: t('service.byInterval') },
        ]}
        onChange={changeMode}
      />
      {months !== undefined && (
        <FieldPair>
          <DateField
            label={t('service.last')}
            value={lastDone}
            latestDate={today}
            onChange={(date) => editor.repeatFrom(date, months)}
          />
          <NumberPickerField
            label={t('service.interval')}
            value={months}
            options={INTERVAL_MONTHS}
            describe={(count) => t('service.months', { count })}
            onChange={(chosen) =>
              lastDone ? editor.repeatFrom(lastDone, chosen) : setDraftMonths(chosen)
            }
          />
        </FieldPair>
      )}
      {(deadline || !months) && (
        <FieldPair>
          {deadline && months ? (
            <ReadOnlyDate label={t('service.next')} value={deadline.dueDate} />
          ) : (
            <DateField
              label={t('service.next')}
              value={deadline?.dueDate}
              onChange={editor.setDate}
            />
          )}
          {deadline && <ReminderField editor={editor} />}
        </FieldPair>
      )}
    </DeadlineCard>
  );
}

/** With no interval to count from, it asks for the next service's date. */
function MarkDoneButton({ editor, months }: { editor: DeadlineEditor; months?: number }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const { deadline, replace } = editor;
  if (!deadline) return null;

  const markDone = () =>
    months ? replace({ ...deadline, ...serviceByInterval(today, months) }) : setIsPicking(true);
  const pickNext = (dueDate: IsoDate) => {
    setIsPicking(false);
    void replace({ ...deadline, lastDoneDate: today, dueDate });
  };

  return (
    <>
      <Button
        grow
        variant="success"
        icon="check"
        label={t('service.markDone')}
        onPress={markDone}
      />
      {isPicking && (
        <DatePicker
          title={t('service.mode')}
          initialDate={addMonths(today, USUAL_MONTHS)}
          onPick={pickNext}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
