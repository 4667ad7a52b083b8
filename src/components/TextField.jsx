import { useField } from 'formik';
import FieldFrame from './FieldFrame.jsx';
import TextBox from './TextBox.jsx';

/** A labelled TextBox bound to the surrounding Formik form. */
export default function TextField({ name, label, hint, style, ...props }) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  const problem = touched ? error : undefined;

  return (
    <FieldFrame label={label} hint={hint} error={problem} style={style}>
      <TextBox
        label={label}
        value={value}
        invalid={Boolean(problem)}
        onChangeText={(text) => setValue(text)}
        onBlur={() => setTouched(true)}
        {...props}
      />
    </FieldFrame>
  );
}
