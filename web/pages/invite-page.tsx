import { Button } from '@aprumo/client/components/button';
import { Card } from '@aprumo/client/components/card';
import { IconRow } from '@aprumo/client/components/detail-rows';
import { ListRow, RowGroup } from '@aprumo/client/components/list-row';
import { Photo } from '@aprumo/client/components/photo';
import { QueryView } from '@aprumo/client/components/query-view';
import { Screen } from '@aprumo/client/components/screen';
import { Empty } from '@aprumo/client/components/states';
import { Text } from '@aprumo/client/components/text';
import { useApiQuery } from '@aprumo/client/hooks/use-api-query';
import { AccentContext } from '@aprumo/client/theme/accent';
import type { Invitation } from '@aprumo/domain/api/invites';
import { formatInviteCode } from '@aprumo/domain/typed/invite-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSiteActions } from './use-site-actions';

function OpenInvite({ code, shop }: Invitation): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button {...useSiteActions().getApp} />
      <Button
        label={t('site.invite.openApp')}
        variant="outline"
        onPress={() => location.assign(`aprumo://convite/${code}`)}
      />
    </>
  );
  return (
    <Screen title={t('site.invite.title')} gap="md" footer={footer}>
      <RowGroup>
        <ListRow
          title={shop.name}
          subtitle={shop.address}
          left={<Photo photo={shop.cover} seed={shop.id} size={64} />}
        />
      </RowGroup>
      <Card tone="accent" gap="xs" padding="xl">
        <Text align="center">{t('site.invite.code')}</Text>
        <Text variant="hero" color="accent" align="center" selectable>
          {formatInviteCode(code)}
        </Text>
      </Card>
      <Card>
        <IconRow icon="download">{t('site.invite.steps.install')}</IconRow>
        <IconRow icon="key">{t('site.invite.steps.enter')}</IconRow>
      </Card>
    </Screen>
  );
}

/** A barber works in the app, so this page only leads there. */
export default function InvitePage({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const invite = useApiQuery('GET /invites/:code', { params: { code } });
  const state = invite.error?.status === 404 ? 'unknown' : invite.data?.state;
  return (
    <AccentContext value="shop">
      {invite.data?.state === 'pending' ? (
        <OpenInvite {...invite.data} />
      ) : (
        <Screen title={t('site.invite.title')}>
          {state && state !== 'pending' ? (
            <Empty
              icon="mail"
              title={t(
                state === 'unknown'
                  ? 'site.invite.unknown'
                  : `invites.join.${state}`,
              )}
              message={t('site.invite.askAgain')}
            />
          ) : (
            <QueryView query={invite}>{() => null}</QueryView>
          )}
        </Screen>
      )}
    </AccentContext>
  );
}
