import type { Invite } from '@aprumo/domain/api/invites';
import { formatDayMonth } from '@aprumo/domain/format/days';
import { formatInviteCode } from '@aprumo/domain/typed/invite-code';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/text';
import { toast } from '../../../components/toast';
import { useWorkplace } from '../../../hooks/use-workplace';
import { useService } from '../../../services/services';

async function copy(text: string, said: string): Promise<void> {
  if (await setStringAsync(text)) toast.success(said);
}

/** A pending invite's code, and the ways to hand it over. */
export function InviteCode({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const sharing = useService('sharing');
  const shop = useWorkplace().shop.name;
  const code = formatInviteCode(invite.code);
  const { url } = invite;
  return (
    <Stack>
      <Card tone="accent" gap="xs">
        <Text variant="caption" color="body" align="center">
          {t('invites.code')}
        </Text>
        <Text variant="hero" color="accent" align="center" tabular selectable>
          {code}
        </Text>
        <Text variant="caption" color="body" align="center">
          {t('invites.validUntil', { day: formatDayMonth(invite.expiresOn) })}
        </Text>
      </Card>
      <Row gap="sm" wrap>
        <Button
          label={t('invites.copyCode')}
          icon="copy"
          variant="outline"
          small
          grow
          onPress={() => copy(code, t('invites.codeCopied'))}
        />
        <Button
          label={t('invites.copyLink')}
          icon="link"
          variant="outline"
          small
          grow
          onPress={() => copy(url, t('invites.linkCopied'))}
        />
      </Row>
      <Button
        label={t('invites.send')}
        icon="share-2"
        onPress={() => sharing.shareText(t('invites.message', { shop, url, code }))}
      />
    </Stack>
  );
}
