import IconTile from 'component/icon/IconTile';
import { WORK_CLASSES } from 'constants/workClasses';

import OptionDialog from './OptionDialog';

/** An OptionDialog of the six classes, or of other `choices` in the shape of WORK_CLASSES. */
export default function ClassDialog({ choices = WORK_CLASSES, ...dialogProps }) {
  const options = choices.map(({ key, value, label, description, icon }) => ({
    value,
    label,
    description,
    leading: <IconTile icon={icon} tone={key} size={38} />,
  }));
  return <OptionDialog options={options} {...dialogProps} />;
}
