import { useNavigation, usePreventRemove } from '@react-navigation/native';

import Screen from './Screen';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];
const MAX_FILE_NAME_LENGTH = 32;

// The end of an export's name holds its period, so the middle is what is cut.
function shortenFileName(name) {
  const partLength = MAX_FILE_NAME_LENGTH / 2 - 1;
  if (name.length <= MAX_FILE_NAME_LENGTH) return name;
  return `${name.slice(0, partLength)}…${name.slice(-partLength)}`;
}

/** A step for `file`. With `onBack`, the back button, gesture and Android Back call it instead. */
export default function StepScreen({ file, onBack, ...screenProps }) {
  const navigation = useNavigation();

  usePreventRemove(Boolean(onBack), ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });

  return <Screen subtitle={shortenFileName(file.name)} {...screenProps} />;
}
