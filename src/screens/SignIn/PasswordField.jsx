import { useState } from 'react';
import { StyleSheet } from 'react-native';
import IconAction from '../../components/IconAction.jsx';
import TextField from '../../components/TextField.jsx';
import { GAP } from '../../constants/layout.js';

export default function PasswordField(props) {
  const [shown, setShown] = useState(false);

  return (
    <TextField
      name="password"
      label="Password"
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      right={
        <IconAction
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what is typed' : 'Show what is typed'}
          onPress={() => setShown(!shown)}
          style={styles.eye}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ eye: { marginVertical: -2, marginRight: -GAP } });
