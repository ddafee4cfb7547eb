import type { Statement } from '@aprumo/domain/api/commissions';
import { firstName } from '@aprumo/domain/format/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { copyText } from '../../../components/copy-text';
import { Stack } from '../../../components/layout';
import { Text } from '../../../components/text';
import { namePixKey } from '../../money/wording';

interface PixCodeProps {
  statement: Statement;
  /** A cached code may be for an amount already paid, or for a replaced key. */
  isStale: boolean;
  onCopied: () => void;
}

export function PixCode({
  statement,
  isStale,
  onCopied,
}: PixCodeProps): ReactElement {
  const { t } = useTranslation();
  const { pixKey, pixCode, barberName } = statement;
  if (!pixKey || !pixCode) {
    return (
      <Text variant="caption" weight="regular">
        {t('commissions.pix.missing', { name: firstName(barberName) })}
      </Text>
    );
  }
  return (
    <Card tone="accent" gap="sm" padding="md">
      <Stack gap="xxs">
        <Text variant="label">{t('commissions.pix.code')}</Text>
        <Text>{namePixKey(pixKey)}</Text>
        <Text variant="caption" color="body" weight="regular">
          {t('commissions.pix.codeHint')}
        </Text>
      </Stack>
      <Button
        label={t('commissions.pix.copy')}
        icon="copy"
        variant="outline"
        small
        disabled={isStale}
        onPress={() =>
          copyText(pixCode, t('commissions.pix.copied')).then(onCopied)
        }
      />
      <Text variant="caption" color="body" weight="regular" numberOfLines={1}>
        {pixCode}
      </Text>
    </Card>
  );
}
