import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import { colors, GUTTER, radii } from '../../ui/theme';
import { CATEGORIES } from '../categories';
import Choice from './Choice';

const CATEGORY_IDS = Object.keys(CATEGORIES);

export default function CategoryPicker({ value, onChange }) {
  const scrollRef = useRef(null);
  const [contentWidth, setContentWidth] = useState(0);
  const windowWidth = useWindowDimensions().width;
  const animated = !useReducedMotion();

  useEffect(() => {
    const selectionCenter =
      (contentWidth * (CATEGORY_IDS.indexOf(value) + 0.5)) / CATEGORY_IDS.length;
    scrollRef.current.scrollTo({ x: Math.max(0, selectionCenter - windowWidth / 2), animated });
  }, [value, contentWidth, windowWidth, animated]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Type of place"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={(width) => setContentWidth(width)}
      style={styles.picker}
      contentContainerStyle={styles.content}
    >
      {Object.entries(CATEGORIES).map(([id, { label, icon }]) => {
        const isSelected = id === value;
        return (
          <Choice
            key={id}
            aria-label={label}
            isSelected={isSelected}
            onPress={() => onChange(id)}
            style={styles.tile}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={24}
              color={isSelected ? colors.accent : colors.secondaryText}
            />
            <Text variant="badge" color={isSelected ? colors.text : colors.secondaryText}>
              {label}
            </Text>
          </Choice>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { gap: 8, paddingHorizontal: GUTTER },
  tile: {
    minWidth: 73,
    paddingVertical: 9,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
