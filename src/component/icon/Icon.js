import Ionicons from '@expo/vector-icons/Ionicons';

/** A decorative Ionicon. `color` is a color value, which is what Paper passes. */
export default function Icon({ name, size = 20, color }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
