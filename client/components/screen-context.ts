import { createContext, type ReactNode } from 'react';

/** What an inner screen's back button does. The navigator or the site gives it. */
export const BackContext = createContext<(() => void) | undefined>(undefined);

/** Drawn under every screen's header, such as the offline banner. */
export const BannerContext = createContext<ReactNode>(null);

/** The action of inner screens that have none of their own. The site gives it. */
export const BarActionContext = createContext<ReactNode>(null);

/** False while another screen is in front of this one. */
export const ScreenFocusContext = createContext(true);
