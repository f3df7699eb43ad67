import { Divider } from 'react-native-paper';

import useColors from 'hooks/useColors';

/** The line between two rows. */
export default function RowDivider() {
  return <Divider bold style={{ backgroundColor: useColors().divider }} />;
}
