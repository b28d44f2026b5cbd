import { useReducer, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Switch } from 'react-native';

import { devServices, ministry } from './devServices';
import { AppText } from '../src/components/AppText';
import { Button } from '../src/components/Button';
import { Icon } from '../src/components/Icon';
import { Row } from '../src/components/layout';
import { LinkRow, PlainRow, RowGroup } from '../src/components/RowGroup';
import { dateInJerusalem } from '../src/domain/jerusalem';
import { parseLink, type Destination } from '../src/domain/links';
import type { AppCore } from '../src/store/appCore';
import { PALETTES } from '../src/theme/colors';
import { countedFrom, widgetContent } from '../src/widget/widgetContent';

const { reminders, scanner, widget } = devServices;

const SWITCHES: Record<string, (isOn: boolean) => void> = {
  'Registry is down': (isOn) => (ministry.faults.all = isOn ? 'serverError' : undefined),
  'Notifications are denied': (isOn) => (reminders.status = isOn ? 'blocked' : 'granted'),
  'Camera is denied': (isOn) => (scanner.status = isOn ? 'blocked' : 'granted'),
  'Camera is broken': (isOn) => (scanner.isBroken = isOn),
  'No plate in view': (isOn) => (scanner.inView = isOn ? [] : ['76-543-21']),
};

/** A tab on the screen's edge that switches faults on, and shows what the stand-ins were told. */
export function DevPanel({ core }: { core: AppCore }) {
  const [isOpen, toggle] = useReducer((wasOpen) => !wasOpen, false);
  const [switchedOn, setSwitchedOn] = useState<Record<string, boolean>>({});

  async function flip(label: string, isOn: boolean) {
    SWITCHES[label]?.(isOn);
    await core.reminders.refresh();
    setSwitchedOn((current) => ({ ...current, [label]: isOn }));
  }

  function open(destination: Destination) {
    toggle();
    reminders.tap(destination);
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={12}
        onPress={toggle}
        style={styles.tab}
      >
        <Icon name="flask" size={9} />
      </Pressable>
    );
  }

  const widgetRows = widget.snapshot
    ? countedFrom(dateInJerusalem(new Date()), widgetContent(widget.snapshot)).rows
    : [];
  return (
    <Modal onRequestClose={toggle}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <Button label="Close" onPress={toggle} />
        <RowGroup title="Faults">
          {Object.keys(SWITCHES).map((label) => (
            <PlainRow key={label}>
              <Row spread>
                <AppText>{label}</AppText>
                <Switch
                  aria-label={label}
                  value={switchedOn[label] ?? false}
                  onValueChange={(isOn) => flip(label, isOn)}
                />
              </Row>
            </PlainRow>
          ))}
        </RowGroup>
        <RowGroup title="Widget">
          {widgetRows.map(({ name, kind, countdown, link }) => (
            <LinkRow
              key={link + kind}
              title={name}
              detail={`${kind} ${countdown}`}
              onPress={() => open(parseLink(link) ?? {})}
            />
          ))}
        </RowGroup>
        <RowGroup title="Notifications, in Jerusalem time">
          {reminders.shown.map((shown, index) => (
            <LinkRow
              key={index}
              title={shown.title}
              detail={shown.body}
              onPress={() => open(shown)}
            />
          ))}
          {[...reminders.scheduled.values()].map((reminder) => (
            <LinkRow
              key={reminder.id}
              title={reminder.title}
              detail={`${reminder.body}\n${reminder.fireAt.toLocaleString('he', { timeZone: 'Asia/Jerusalem' })}`}
              onPress={() => open(reminder)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '55%',
    end: 0,
    width: 14,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  panel: { backgroundColor: PALETTES.dark.page },
  content: { gap: 12, paddingHorizontal: 16, paddingVertical: 56 },
});
