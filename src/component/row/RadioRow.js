import Icon from 'component/icon/Icon';
import useColors from 'hooks/useColors';

import Row from './Row';

/** A Row that is one choice among several. */
export default function RadioRow({ isSelected, ...rowProps }) {
  const colors = useColors();
  const indicator = (
    <Icon
      name={isSelected ? 'radio-button-on' : 'radio-button-off'}
      size={24}
      color={isSelected ? colors.primary : colors.outline}
    />
  );
  return <Row role="radio" aria-checked={isSelected} accessory={indicator} {...rowProps} />;
}
