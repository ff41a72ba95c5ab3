import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { LaunchFailure } from './src/components/LaunchFailure';
import { MessageHost } from './src/components/MessageHost';
import { ServicesContext } from './src/context/services';
import { Themed, ThemeProvider } from './src/context/theme';
import { useLaunch } from './src/hooks/useLaunch';
import { RootStack } from './src/navigation/RootStack';
import type { Services } from './src/types/services.type';

type Props = {
  services: Services;
  /** A platform's own parts that need the theme, the language or a toast. */
  children?: ReactNode;
};

export default function App({ services, children }: Props): ReactNode {
  const { app, retry } = useLaunch(services);
  if (!app) return null;

  return (
    <ServicesContext value={services}>
      {app === 'failed' ? (
        <Themed choice="system">
          <LaunchFailure onRetry={retry} />
        </Themed>
      ) : (
        <Provider store={app.store}>
          <I18nextProvider i18n={app.translator}>
            <SafeAreaProvider>
              <ThemeProvider>
                <MessageHost>
                  <RootStack />
                  {children}
                </MessageHost>
              </ThemeProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </Provider>
      )}
    </ServicesContext>
  );
}
