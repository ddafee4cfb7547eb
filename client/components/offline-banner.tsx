import { dayOf, timeOf, wallAtOffset } from '@aprumo/domain/days';
import { formatShortDate } from '@aprumo/domain/format/days';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../hooks/use-api';
import { useSession } from '../services/session';
import { palettes, space } from '../theme/tokens';
import { Icon } from './icon';
import { Row } from './layout';
import { BannerContext } from './screen-context';
import { Text } from './text';

type Shown = { savedAt: number }[];

const ShownContext = createContext<Dispatch<SetStateAction<Shown>> | null>(
  null,
);

/** Tells the screen's banner the age of something that cannot be read again. */
export function useSavedAt(savedAt: number, failed = false): void {
  const setShown = use(ShownContext);
  const stale = !useOnline() || failed;
  useEffect(() => {
    if (!stale || !savedAt || !setShown) return;
    const entry = { savedAt };
    setShown((all) => [...all, entry]);
    return () => setShown((all) => all.filter((each) => each !== entry));
  }, [stale, savedAt, setShown]);
}

function OfflineBanner({ shown }: { shown: Shown }): ReactElement | null {
  const { t } = useTranslation();
  const clockSkewMs = useSession((session) => session.clockSkewMs);
  const online = useOnline();
  if (online && shown.length === 0) return null;

  function wordOldest(): string {
    const oldest = Math.min(...shown.map(({ savedAt }) => savedAt));
    const instant = new Date(oldest + clockSkewMs);
    const wall = wallAtOffset(instant, -instant.getTimezoneOffset());
    return t(`common.offline.${online ? 'unanswered' : 'saved'}`, {
      day: formatShortDate(dayOf(wall)),
      time: timeOf(wall),
    });
  }

  return (
    <Row gap="sm" justify="center" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={16} color="warning" />
      <Text variant="caption" color="warning">
        {shown.length > 0 ? wordOldest() : t('common.offline.plain')}
      </Text>
    </Row>
  );
}

/** Goes around one screen, and gives it a banner while the app is offline. */
export function WithOfflineBanner({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [shown, setShown] = useState<Shown>([]);
  const banner = <OfflineBanner shown={shown} />;
  return (
    <ShownContext value={setShown}>
      <BannerContext value={banner}>{children}</BannerContext>
    </ShownContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: palettes.warning.tint,
  },
});
