import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette, type Tone } from '../theme/accent';
import { radii, space } from '../theme/tokens';
import { Button, type Action } from './button';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './layout';
import { useScrollIntoView } from './scroll-into-view';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

const defaultIcons: Partial<Record<Tone, IconName>> = {
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

export function Banner({
  message,
  title,
  tone = 'accent',
  icon,
  action,
}: BannerProps): ReactElement {
  const { tint, border } = usePalette(tone);
  const isError = tone === 'danger';
  const viewRef = useScrollIntoView({ hasError: isError });
  useAnnouncement(isError ? message : null);
  return (
    <Row
      ref={viewRef}
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      align="flex-start"
      padding="md"
      style={[styles.banner, { backgroundColor: tint, borderColor: border }]}
    >
      <Icon name={icon ?? defaultIcons[tone] ?? 'info'} color={tone} />
      <Stack gap="xxs" grow>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text
          color={title ? 'body' : tone}
          weight={title ? 'regular' : 'medium'}
        >
          {message}
        </Text>
        {action && (
          <Button
            variant="outline"
            tone={tone}
            small
            style={[styles.action, { borderColor: border }]}
            {...action}
          />
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.md, borderWidth: 1 },
  action: { alignSelf: 'flex-start', marginTop: space.sm },
});
