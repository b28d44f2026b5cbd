import type * as SwiftUI from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetContent } from './widgetContent';

// These are globals of the widget's engine. Importing them would crash Android,
// which has no @expo/ui.
declare const { HStack, Link, Spacer, Text, VStack }: typeof SwiftUI;
declare const { containerBackground, font, foregroundStyle }: typeof Modifiers;
declare const { lineLimit, minimumScaleFactor, widgetURL }: typeof Modifiers;

/**
 * Babel turns this function into text, which the widget runs in an engine of its own. It can use
 * its arguments and the globals above, and nothing else. The system picks the direction, so the
 * layout reads well both ways.
 */
export function IosWidgetView(content: WidgetContent, environment: WidgetEnvironment) {
  'widget';
  // The system draws its placeholder with no content, so the navy is spelled out here.
  if (!content.rows) {
    return (
      <VStack modifiers={[containerBackground('#0D1527', 'widget')]}>
        <Spacer />
      </VStack>
    );
  }

  const { rows, colors } = content;
  const nearest = rows[0];
  const frame = [containerBackground(colors.page, 'widget'), widgetURL(content.link)];
  const line = (text: string, color: string, size: number, weight: 'regular' | 'bold') => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );

  if (!nearest) {
    return (
      <VStack spacing={6} modifiers={frame}>
        {line(content.appName, colors.accent, 20, 'bold')}
        {line(content.emptyText, colors.text, 15, 'regular')}
      </VStack>
    );
  }

  if (environment.widgetFamily === 'systemSmall') {
    return (
      <VStack spacing={6} modifiers={frame}>
        {line(nearest.name, colors.text, 15, 'bold')}
        {line(nearest.kind, colors.accent, 14, 'bold')}
        {line(nearest.countdown, nearest.color, 20, 'bold')}
        {line(nearest.date, colors.muted, 13, 'regular')}
      </VStack>
    );
  }

  return (
    <VStack spacing={8} modifiers={frame}>
      {rows.map((row) => (
        <Link key={row.link + row.kind} destination={row.link}>
          <HStack spacing={8}>
            <VStack alignment="leading" spacing={0}>
              {line(row.countdown, row.color, 15, 'bold')}
              {line(row.date, colors.muted, 12, 'regular')}
            </VStack>
            <Spacer />
            <VStack alignment="trailing" spacing={0}>
              {line(row.name, colors.text, 15, 'bold')}
              {line(row.kind, colors.accent, 12, 'regular')}
            </VStack>
          </HStack>
        </Link>
      ))}
    </VStack>
  );
}
