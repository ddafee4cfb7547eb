import type { StoreName } from '@aprumo/domain/subscription';
import type { Store } from '../../adapters/stores/store';
import type { Context } from '../../context';
import { describeError } from '../../log';
import { Refusal } from '../../refusal';

/** A store that fails gives 503, on which the app and the stores both try again. */
export async function askStore<Answer>(
  { adapters, log }: Context,
  name: StoreName,
  question: (store: Store) => Promise<Answer>,
): Promise<Answer> {
  const store = adapters.stores[name];
  if (!store) throw new Refusal('store_not_set_up');
  try {
    return await question(store);
  } catch (error) {
    log.warn({ store: name, error: describeError(error) }, 'store failed');
    throw new Refusal('store_unreachable');
  }
}
