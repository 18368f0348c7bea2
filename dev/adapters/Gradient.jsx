import { View } from 'react-native';

export function Gradient({ colors, start, end, style }) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angle}rad, ${colors.join(', ')})`;
  return <View style={[style, styles.behindSiblings, { backgroundImage }]} />;
}

// A positioned element would otherwise paint over the icon fonts that follow it.
const styles = { behindSiblings: { zIndex: -1 } };
