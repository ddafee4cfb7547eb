import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/icon-button';
import { useUnreadCount } from '../../hooks/use-notices';
import { nav } from '../navigation/nav';

/** How staff, who have no Avisos tab, reach their inbox. */
export function NoticeBell(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="bell"
      label={t('notices.title')}
      count={useUnreadCount()}
      onPress={() => nav.go('Notices')}
    />
  );
}
