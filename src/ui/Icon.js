import { Ionicons } from '@react-native-vector-icons/ionicons';
import { colors } from './theme';

export default function Icon({ name, size = 20, color = colors.secondaryText }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
