import sharp from 'sharp';

export const picture = (width = 800, height = 600, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

export const jpeg = (background = 'teal') =>
  picture(800, 600, background).jpeg().toBuffer();

/** A stored photo as a visitor gets it. */
export async function served(server, path) {
  const response = await fetch(server.url + path);
  return sharp(await response.arrayBuffer());
}
