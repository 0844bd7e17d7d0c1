import Text from './Text';
import { colors } from './theme';
import Touchable from './Touchable';

export default function TextButton({ label, ...touchableProps }) {
  return (
    <Touchable {...touchableProps}>
      <Text variant="label" color={colors.accent} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}
