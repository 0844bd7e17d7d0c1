import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import AccuracyNotice from '../startPoint/components/AccuracyNotice';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Footer from '../ui/Footer';
import Screen from '../ui/Screen';
import { useNow } from '../ui/useNow';
import ExclusionsCard from './components/ExclusionsCard';
import PlaceList from './components/PlaceList';
import ResultsHeader from './components/ResultsHeader';
import SearchAgainFooter from './components/SearchAgainFooter';
import SearchTimeNotice from './components/SearchTimeNotice';
import SortSwitch from './components/SortSwitch';
import { getSearchTime } from './openStatus';
import PlaceDetailSheet from './PlaceDetailSheet';
import { sortPlaces } from './sortPlaces';

function Results({ entry, isFromHistory, accuracyM, navigation }) {
  const { request, results, excludedCounts } = entry;
  const [sortOrder, setSortOrder] = useState('walkTime');
  const [selection, setSelection] = useState({ placeId: null, isOpen: false });
  const now = useNow();

  const searchTime = getSearchTime(entry, { now, isFromHistory });
  const { isPast } = searchTime;
  const startPoint = { source: request.startSource, lat: request.startLat, lon: request.startLon };
  const pins = sortPlaces(results, sortOrder).map((place, index) => ({
    id: place.placeId,
    point: place,
    name: place.name,
    number: index + 1,
    isSelected: place.placeId === selection.placeId,
    place,
  }));
  const timeNotice = <SearchTimeNotice searchTime={searchTime} now={now} />;
  const exclusions = <ExclusionsCard excludedCounts={excludedCounts} isPast={isPast} />;

  return (
    <Screen>
      <ResultsHeader entry={entry} onBack={navigation.goBack} />
      {results.length === 0 ? (
        <EmptyState
          icon="walk"
          title="No places match."
          message="Try more walking time or fewer filters."
        >
          {isPast && timeNotice}
          {exclusions}
        </EmptyState>
      ) : (
        <PlaceList
          pins={pins}
          startPoint={startPoint}
          searchTime={searchTime}
          header={
            <>
              {timeNotice}
              <AccuracyNotice accuracyM={accuracyM} />
              <SortSwitch value={sortOrder} onChange={setSortOrder} />
            </>
          }
          footer={exclusions}
          onSelect={(placeId) => setSelection({ placeId, isOpen: false })}
          onOpen={(placeId) => setSelection({ placeId, isOpen: true })}
        />
      )}
      {isPast && <SearchAgainFooter request={request} />}
      {!isPast && results.length === 0 && (
        <Footer>
          <Button icon="options-outline" label="Back to filters" onPress={navigation.goBack} />
        </Footer>
      )}
      {selection.isOpen && (
        <PlaceDetailSheet
          pin={pins.find(({ isSelected }) => isSelected)}
          startPoint={startPoint}
          searchTime={searchTime}
          onClose={() => setSelection({ ...selection, isOpen: false })}
        />
      )}
    </Screen>
  );
}

export default function ResultsScreen({ route: { params }, navigation }) {
  return useIsFocused() ? (
    <Results key={params.entry.request.id} {...params} navigation={navigation} />
  ) : null;
}
