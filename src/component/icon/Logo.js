import Svg, { Path } from 'react-native-svg';

import useColors from 'hooks/useColors';

/** A disc with its top right quarter lifted out. It is drawn for the gradient. */
export default function Logo({ size }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 60 60" aria-hidden>
      <Path d="M26 8a26 26 0 1 0 26 26H26z" fill={colors.onGradient} />
      <Path d="M34 0a26 26 0 0 1 26 26H34z" fill={colors.logoAccent} />
    </Svg>
  );
}
