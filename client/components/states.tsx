import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { wordError } from '../locales/wording';
import { ApiError } from '../services/api/api-error';
import { usePalette, type Tone } from '../theme/accent';
import { space } from '../theme/tokens';
import { Button, type Action } from './button';
import { IconCircle, type IconName } from './icon';
import { Stack } from './layout';
import { Text } from './text';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
}

export function Empty({
  icon,
  title,
  message,
  action,
  tone = 'neutral',
}: EmptyProps): ReactElement {
  return (
    <View style={styles.centre}>
      <IconCircle name={icon} tone={tone} size={72} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="section" role="heading" aria-level={2} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </View>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  const { main } = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.centre}
    >
      <ActivityIndicator aria-hidden size="large" color={main} />
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  busy?: boolean;
}

export function ErrorState({
  error,
  onRetry,
  busy,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  // A retry cannot fix a 404.
  if (error instanceof ApiError && error.status === 404) {
    return (
      <Empty
        icon="search"
        title={t('common.notFound')}
        message={wordError(error)}
      />
    );
  }
  return (
    <Empty
      icon="cloud-off"
      title={t('common.loadFailed')}
      message={wordError(error)}
      action={{
        label: t('common.retry'),
        icon: 'refresh-cw',
        onPress: onRetry,
        busy,
      }}
    />
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  words: { width: '100%', maxWidth: 320 },
});
