import TextField from './TextField';

/** The name of a client or project. */
export default function NameField(fieldProps) {
  return <TextField label="Name" autoCapitalize="words" autoCorrect={false} {...fieldProps} />;
}
