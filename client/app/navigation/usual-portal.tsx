import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Loading } from '../../components/states';
import { useMe } from '../../hooks/use-me';
import { usualPortal } from '../../hooks/use-workplace';
import { nav } from './nav';

/** Sends a signed-in account to where it belongs. */
export function UsualPortal(): ReactElement {
  const { data: me, isFetching } = useMe();
  // A role that was gained a moment ago may still be on its way.
  const known = useIsFocused() && !isFetching && me;
  useEffect(() => {
    if (!known) return;
    const portal = usualPortal(known);
    nav.restart(portal);
    // An owner who is sent to the customer's side has a draft to finish.
    if (portal === 'customer' && known.ownedShop) nav.go('Wizard');
  }, [known]);
  return <Loading />;
}
