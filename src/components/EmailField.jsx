import TextField from './TextField.jsx';

export default function EmailField(props) {
  return (
    <TextField
      name="email"
      label="E-mail"
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
