import IconTile from 'component/icon/IconTile';
import { CATEGORIES } from 'constants/categories';

import OptionDialog from './OptionDialog';

const OPTIONS = CATEGORIES.map(({ value, label, icon }) => ({
  value,
  label,
  leading: <IconTile icon={icon} size={32} />,
}));

/** An OptionDialog of the eight categories. */
export default function CategoryDialog(dialogProps) {
  return <OptionDialog title="Category" options={OPTIONS} {...dialogProps} />;
}
