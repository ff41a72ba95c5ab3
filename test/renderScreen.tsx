import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configureStore } from '@reduxjs/toolkit';
import { act, render } from '@testing-library/react-native';
import { type ComponentType, Fragment } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Circle, G, Path, Svg } from 'react-native-svg';
import { Provider } from 'react-redux';

import { MessageHost } from '../src/components/MessageHost';
import { ServicesContext } from '../src/context/services';
import { texts } from '../src/i18n/en';
import { createTranslator } from '../src/i18n/translator';
import { TypedTimeField } from '../src/platform/web/TypedTimeField';
import { clockRead } from '../src/store/clock.slice';
import { type AppStore, rootReducer, type Tools } from '../src/store/root';
import type { Routes, ScreenProps } from '../src/types/routes.type';
import type { Services } from '../src/types/services.type';

import { ISTANBUL, istanbul } from './lists';

const Stack = createNativeStackNavigator();

/** The real rules and queue, with nothing stored or sent. */
export function bareStore(now = istanbul('03-10 07:00')): AppStore {
  const extraArgument = {
    device: { now: () => now, timeZone: () => ISTANBUL },
  } as Tools;
  const store = configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(clockRead({ now, timeZone: ISTANBUL }));
  return store;
}

/** One screen, in English. */
export async function renderScreen<Name extends keyof Routes>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  store: AppStore,
  {
    services,
    params,
  }: { services?: Partial<Services>; params?: Routes[Name] } = {},
) {
  const translator = createTranslator().addResourceBundle(
    'en',
    'translation',
    texts,
  );
  await translator.changeLanguage('en');
  render(
    <ServicesContext
      value={
        {
          svg: { Svg, G, Path, Circle },
          textScale: 1,
          Form: Fragment,
          TimeField: TypedTimeField,
          ...services,
        } as Services
      }
    >
      <Provider store={store}>
        <I18nextProvider i18n={translator}>
          <MessageHost>
            <NavigationContainer>
              <Stack.Navigator>
                <Stack.Screen
                  name={name}
                  component={component as ComponentType}
                  initialParams={params}
                />
              </Stack.Navigator>
            </NavigationContainer>
          </MessageHost>
        </I18nextProvider>
      </Provider>
    </ServicesContext>,
  );
  // Lets what starts on mounting, such as a bar's animation, settle.
  await act(async () => undefined);
}
