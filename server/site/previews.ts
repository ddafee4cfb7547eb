import type { Context } from '../context';
import { findCity } from '../services/cities/cities';
import { photoOf } from '../services/photos/urls';
import { shopsBySlug } from '../services/shops/links';

/** What WhatsApp and the like show of a link. They run no JavaScript. */
export interface Preview {
  title: string;
  description: string;
  /** A path on this server. Without one, the app's icon shows. */
  image?: string;
}

export const previews = {
  home: {
    title: 'Aprumo',
    description: 'Agendamento, equipe e finanças para barbearias.',
  },
  // It names no shop: looking a code up here would let codes be guessed freely.
  invite: {
    title: 'Convite para a equipe',
    description: 'Entre para a equipe da barbearia no Aprumo.',
  },
  appointments: {
    title: 'Meus agendamentos',
    description: 'Veja, remarque ou cancele os seus horários.',
  },
  deletion: {
    title: 'Excluir conta do Aprumo',
    description: 'Exclua a sua conta e os seus dados pessoais.',
  },
  missing: {
    title: 'Link não encontrado',
    description: 'Confira o endereço ou peça um novo link à barbearia.',
  },
} satisfies Record<string, Preview>;

export async function shopPreview(
  ctx: Context,
  slug: string,
): Promise<Preview> {
  const [shop] = await shopsBySlug(ctx, slug);
  if (!shop) return previews.missing;
  const place = [shop.address, findCity(shop.cityId ?? 0)?.name].filter(
    Boolean,
  );
  return {
    title: shop.name,
    description: `Agende seu horário. ${place.join(', ')}.`,
    image: photoOf(shop.coverFileId)?.largeUrl,
  };
}
