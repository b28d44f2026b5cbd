import {
  FlexWidget,
  ListWidget,
  TextWidget,
  type ColorProp,
  type FlexWidgetStyle,
} from 'react-native-android-widget';

import type { WidgetContent, WidgetRow } from './widgetContent';
import { WIDGET_ROWS } from '../domain/garage/widgetSnapshot';
import { RADIUS, SPACE } from '../theme/tokens';

// The library calls these components as plain functions: no hooks, fragments or null results.
// It draws them to a left-to-right bitmap, so what should be on the right comes last.

const MIN_ROW_HEIGHT = 44;

interface WidgetProps {
  content: WidgetContent;
  height: number;
}

export function SmallAndroidWidget({ content }: WidgetProps) {
  const { colors, appName, emptyText } = content;
  const [nearest] = content.rows;
  if (!nearest) {
    return (
      <FlexWidget {...opens(content.link, `${appName}, ${emptyText}`)} style={frameOf(content)}>
        <Line text={appName} color={colors.accent} size={20} bold />
        <Line text={emptyText} color={colors.text} size={13} />
      </FlexWidget>
    );
  }
  return (
    <FlexWidget {...opens(nearest.link, spoken(nearest))} style={frameOf(content)}>
      <Line text={nearest.name} color={colors.text} size={15} bold />
      <Line text={nearest.kind} color={colors.accent} size={14} bold />
      <Line text={nearest.countdown} color={nearest.color} size={15} bold />
      <Line text={nearest.date} color={colors.muted} size={13} />
    </FlexWidget>
  );
}

export function MediumAndroidWidget({ content, height }: WidgetProps) {
  const { colors, rows } = content;
  if (rows.length === 0) return <SmallAndroidWidget content={content} height={height} />;

  const rowStyle: FlexWidgetStyle = {
    width: 'match_parent',
    height: Math.max(MIN_ROW_HEIGHT, Math.floor((height - 2 * SPACE.sm) / WIDGET_ROWS)),
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
  };
  // A list, because separate tap targets that are made in one millisecond cancel each other.
  return (
    <FlexWidget accessibilityLabel={content.appName} style={frameOf(content)}>
      <ListWidget>
        {rows.map((row) => (
          <FlexWidget key={row.link + row.kind} {...opens(row.link, spoken(row))} style={rowStyle}>
            <FlexWidget style={{ marginRight: SPACE.sm }}>
              <Line text={row.countdown} color={row.color} size={14} bold />
              <Line text={row.date} color={colors.muted} size={12} />
            </FlexWidget>
            <FlexWidget style={{ flex: 1, width: 0, alignItems: 'flex-end' }}>
              <Line text={row.name} color={colors.text} size={14} bold />
              <Line text={row.kind} color={colors.accent} size={12} />
            </FlexWidget>
          </FlexWidget>
        ))}
      </ListWidget>
    </FlexWidget>
  );
}

interface LineProps {
  text: string;
  color: ColorProp;
  size: number;
  bold?: boolean;
}

function Line({ text, color, size, bold }: LineProps) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      style={{ color, fontSize: size, fontWeight: bold ? 'bold' : 'normal' }}
    />
  );
}

function frameOf({ colors }: WidgetContent): FlexWidgetStyle {
  return {
    width: 'match_parent',
    height: 'match_parent',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.page,
  };
}

function opens(uri: string, accessibilityLabel: string) {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel };
}

function spoken({ name, kind, countdown, date }: WidgetRow): string {
  return [name, kind, countdown, date].join(', ');
}
