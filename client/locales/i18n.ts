import { use as withPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type * as ptBr from './pt-br';

export type Areas = typeof ptBr;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Areas };
  }
}

export const LANGUAGE = 'pt-BR';

/** The app passes every area; the public site only those that it shows. */
export function startI18n(areas: Pick<Areas, 'common'> & Partial<Areas>): void {
  void withPlugin(initReactI18next).init({
    lng: LANGUAGE,
    resources: { [LANGUAGE]: { translation: { ...areas } } },
    initAsync: false,
    // React Native draws text, never markup.
    interpolation: { escapeValue: false },
  });
}
