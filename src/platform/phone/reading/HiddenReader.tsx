import {
  type ComponentRef,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { ADDRESS } from '../address';

import { fromPage, toPage } from './webReader';

const PAGE = { uri: `${ADDRESS}/app/reader.html` };

function fail(): void {
  fromPage.tell({ kind: 'failed' });
}

/** Holds the web reader's page while it is in use. Photos are handed to it on the phone, and go no further. */
export function HiddenReader(): ReactNode {
  const view = useRef<ComponentRef<typeof WebView>>(null);
  const [isOpen, setOpen] = useState(false);
  useEffect(
    () =>
      toPage.add(request =>
        typeof request === 'string'
          ? setOpen(request === 'open')
          : view.current?.injectJavaScript(
              `window.denkReader(${JSON.stringify(request)}); true;`,
            ),
      ),
    [],
  );
  if (!isOpen) return null;

  return (
    <View aria-hidden pointerEvents="none" style={styles.unseen}>
      <WebView
        ref={view}
        source={PAGE}
        onShouldStartLoadWithRequest={({ url }) => url === PAGE.uri}
        onMessage={event => fromPage.tell(JSON.parse(event.nativeEvent.data))}
        onError={fail}
        onHttpError={fail}
        onContentProcessDidTerminate={fail}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS suspends a web view that is not on screen.
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0.01 },
});
