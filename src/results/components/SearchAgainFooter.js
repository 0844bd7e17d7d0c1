import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../api/useIsOffline';
import { useSearchStore, useStartPointStore } from '../../appContext';
import { useRunSearch } from '../../search/useRunSearch';
import Button from '../../ui/Button';
import Footer from '../../ui/Footer';
import Text from '../../ui/Text';
import { colors } from '../../ui/theme';

export default function SearchAgainFooter({ request }) {
  const navigation = useNavigation();
  const { updateFilters, isSearching } = useSearchStore();
  const { restoreFromRequest } = useStartPointStore();
  const runSearch = useRunSearch();
  const isOffline = useIsOffline();

  const searchAgain = () => {
    updateFilters(request);
    restoreFromRequest(request);
    navigation.goBack(); // This removes Results from the back history.
    navigation.navigate('Search');
    runSearch();
  };

  return (
    <Footer style={styles.footer}>
      <Button
        icon="refresh"
        label="Search again"
        disabled={isOffline || isSearching}
        onPress={searchAgain}
      />
      <Text variant="caption" isCentered maxFontSizeMultiplier={1.3}>
        {isOffline ? "You're offline" : 'Uses 1 search'}
      </Text>
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.bar },
});
