import { useReducer } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

// An address outside this list would be opened in another app instead of being refused below.
const EVERY_ORIGIN = ['*'];
const isThePageItself = ({ url }) => url === 'about:blank';

/** Shows the camera page with no cookies, files or way out, and passes on what it posts. */
export default function CameraFrame({ html, title, onMessage }) {
  const [life, revive] = useReducer((count) => count + 1, 0);

  return (
    <WebView
      key={life}
      source={{ html }}
      accessibilityLabel={title}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={revive}
      onContentProcessDidTerminate={revive}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isThePageItself}
      incognito
      thirdPartyCookiesEnabled={false}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
});
