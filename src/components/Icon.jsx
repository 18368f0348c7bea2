import { Ionicons } from '@react-native-vector-icons/ionicons/static';

import { colors } from '../theme';

/** A decorative Ionicon. The enclosing control carries the accessible label. */
export function Icon({ name, size = 20, color = colors.secondary }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
