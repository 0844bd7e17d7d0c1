import { BottomSheetTextInput, useBottomSheet } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import { colors, fonts, GUTTER, radii } from '../../ui/theme';
import Touchable from '../../ui/Touchable';

const MAX_QUERY_LENGTH = 200;

export default function PlaceField({ value, onChange }) {
  const [isFocused, setIsFocused] = useState(false);
  const { expand } = useBottomSheet();

  const handleFocus = () => {
    setIsFocused(true);
    expand();
  };

  return (
    <Row gap={10} style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search" />
      <BottomSheetTextInput
        aria-label="Type a place"
        placeholder="Type a place"
        placeholderTextColor={colors.secondaryText}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        onChangeText={onChange}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable aria-label="Clear text" onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close-circle" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: GUTTER,
    marginVertical: 10,
    paddingLeft: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  clear: { alignItems: 'center' },
});
