import { openShop } from '../support/builders';
import { jpeg } from '../support/pictures';
import { expect, press, test } from './support/fixtures';

test('a gallery photo zooms during a pinch, and resets on release', async ({
  server,
  open,
}) => {
  const shop = await openShop(server);
  await shop.owner.must.post(`${shop.path}/photos`, await jpeg());
  await shop.owner.must.post(`${shop.path}/photos`, await jpeg());
  const page = await open(`/barbearias/${shop.id}`, { hasTouch: true });
  await press(page, 'Foto 2 de 2');
  const photo = page.getByRole('dialog').getByAltText('Foto 2 de 2');
  await expect(photo).toBeInViewport({ ratio: 0.9 });
  const getPhotoWidth = async () => (await photo.boundingBox()).width;
  const initialWidth = await getPhotoWidth();

  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: 180,
        y: 320 + offset,
      })),
    });
  await dispatchTouch('touchStart', [-20, 20]);
  for (const offset of [40, 60, 80, 100, 120]) {
    await dispatchTouch('touchMove', [-offset, offset]);
  }
  await expect.poll(getPhotoWidth).toBeGreaterThan(initialWidth);

  await dispatchTouch('touchEnd', []);
  await expect.poll(getPhotoWidth).toBe(initialWidth);
});
