import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../api/useIsOffline';
import { useSearchStore, useStartPointStore } from '../appContext';
import StartPointSection from '../startPoint/StartPointSection';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Screen from '../ui/Screen';
import { GUTTER } from '../ui/theme';
import BalanceBadge from './components/BalanceBadge';
import CategoryPicker from './components/CategoryPicker';
import OpenNowSwitch from './components/OpenNowSwitch';
import RatingChips from './components/RatingChips';
import SearchNotice from './components/SearchNotice';
import StayOpenStepper from './components/StayOpenStepper';
import WalkTimeCard from './components/WalkTimeCard';
import { useRunSearch } from './useRunSearch';

export default function SearchScreen({ navigation }) {
  const { filters, updateFilters, isSearching, failure } = useSearchStore();
  const { startPoint, isLocating } = useStartPointStore();
  const isOffline = useIsOffline();
  const runSearch = useRunSearch();
  const idleLabel = failure ? 'Retry' : 'Search';

  const bindFilter = (name) => ({
    value: filters[name],
    onChange: (value) => updateFilters({ [name]: value }),
  });

  return (
    <Screen
      title="Nearfoot"
      accessory={<BalanceBadge onPress={() => navigation.navigate('Account')} />}
    >
      <ScrollView
        aria-hidden={isSearching}
        style={isSearching && styles.locked}
        contentContainerStyle={styles.content}
      >
        <StartPointSection />
        <CategoryPicker {...bindFilter('placeType')} />
        <WalkTimeCard {...bindFilter('maxWalkMin')} />
        <Card>
          <OpenNowSwitch {...bindFilter('openNow')} />
          <Divider />
          <StayOpenStepper {...bindFilter('minOpenMin')} />
          <Divider />
          <RatingChips {...bindFilter('minRating')} />
        </Card>
      </ScrollView>
      <View style={styles.footer}>
        <SearchNotice />
        <Button
          icon={failure ? 'refresh' : 'search'}
          label={isSearching ? 'Searching…' : idleLabel}
          isBusy={isSearching}
          disabled={!startPoint || isLocating || isOffline}
          onPress={runSearch}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: GUTTER },
  locked: { pointerEvents: 'none', opacity: 0.6 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10 },
});
