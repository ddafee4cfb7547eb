import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow, RowGroup } from '../../components/list-row';
import { showErrorToast } from '../../components/show-error-toast';
import { useApi } from '../../hooks/use-api';
import { useWrite } from '../../hooks/use-api-mutation';
import { useService } from '../../services/services';
import { nav } from '../navigation/nav';

export function SettingsRows(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const sharing = useService('sharing');
  const download = useWrite(
    async () =>
      sharing.shareFile({
        name: t('account.downloadFile'),
        mimeType: 'application/json',
        text: JSON.stringify(await api.call('GET /me/export', {}), null, 2),
      }),
    { refresh: [], onError: showErrorToast },
  );

  return (
    <RowGroup>
      <ListRow
        icon="bell"
        title={t('account.notices.title')}
        onPress={() => nav.go('NoticeSettings')}
      />
      <ListRow
        icon="download"
        title={t('account.download')}
        right={
          download.isPending && (
            <ActivityIndicator aria-label={t('common.loading')} />
          )
        }
        chevron={false}
        disabled={download.isPending}
        onPress={() => download.mutate()}
      />
      <ListRow
        icon="trash-2"
        tone="danger"
        title={t('account.deletion.title')}
        onPress={() => nav.go('DeleteAccount')}
      />
    </RowGroup>
  );
}
