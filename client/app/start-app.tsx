import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { syncInbox } from '../services/notice-sync';
import { App, type AppProps } from './app';

export interface FrameProps {
  apiUrl: string;
  children: ReactElement;
}

/** What an entry point calls as it loads. `Frame` is drawn around the app. */
export function startApp(
  props: AppProps,
  Frame?: ComponentType<FrameProps>,
): void {
  void preventAutoHideAsync();
  const { push, crashReports } = props.services;
  push
    .syncInBackground(() => syncInbox(push, props))
    .catch((error) => crashReports.record(error));
  const app = <App {...props} />;
  registerRootComponent(() =>
    Frame ? <Frame apiUrl={props.apiUrl}>{app}</Frame> : app,
  );
}
