import type { ReactNode } from 'react';
import { App } from '../src/App';
import type { Services } from '../src/services/services';
import type { AppStore } from '../src/store/appStore';
import { DialogHost } from './services/DialogHost';
import { getTextScale } from './textScale';

interface BrowserAppProps {
  store: AppStore;
  services: Services;
  children?: ReactNode;
}

/** `App` with everything that a browser window adds to it. */
export function BrowserApp({ store, services, children }: BrowserAppProps) {
  return (
    <App store={store} services={services} textScale={getTextScale()}>
      <DialogHost />
      {children}
    </App>
  );
}
