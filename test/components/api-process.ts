// A process of its own, since Jest's phone presets cannot load the server. It
// tells its parent of a busy shop, and serves it until they disconnect.
import { openBusyShop } from '../support/busy-shop';
import { startTestServer } from '../support/server';

const server = await startTestServer();
process.once('disconnect', () => void server.stop());

const { shop, people, ids, invited } = await openBusyShop(server);
process.send({
  url: server.url,
  people,
  params: { ...ids, slug: shop.slug, code: invited.code },
});
