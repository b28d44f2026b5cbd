import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, CardTitle } from '../../components/Card';
import { Column } from '../../components/layout';
import { Page, PAGE_CONTENT } from '../../components/Page';
import { Wordmark } from '../../components/Wordmark';
import { useServices } from '../../hooks/useAppCore';
import { RADIUS, SPACE } from '../../theme/tokens';

export function AboutAppScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  const topics = [
    { icon: 'database', title: t('about.sourceTitle'), text: t('about.source') },
    { icon: 'exclamation', title: t('about.disclaimerTitle'), text: t('app.disclaimer') },
    { icon: 'eye-slash', title: t('about.limitsTitle'), text: t('about.limits') },
    { icon: 'shield-alt', title: t('about.privacyTitle'), text: t('about.privacy') },
  ];
  return (
    <Page edges={['bottom']}>
      <ScrollView contentContainerStyle={PAGE_CONTENT}>
        <Column gap="xs" style={styles.brand}>
          <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.icon} />
          <Wordmark />
          <AppText variant="caption" tone="muted">
            {t('about.version', { version: device.appVersion })}
          </AppText>
        </Column>
        {topics.map(({ icon, title, text }) => (
          <Card key={title}>
            <CardTitle icon={icon} title={title} />
            <AppText>{text}</AppText>
          </Card>
        ))}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: SPACE.md },
  icon: { width: 80, height: 80, borderRadius: RADIUS.sheet },
});
