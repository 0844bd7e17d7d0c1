import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStartPointStore } from '../appContext';
import AccuracyNotice from './components/AccuracyNotice';
import LocationNotice from './components/LocationNotice';
import StartPointCard from './StartPointCard';
import StartPointSheet from './StartPointSheet';

/** The start point card of the Search screen, with its warnings and its sheet. */
export default function StartPointSection() {
  const navigation = useNavigation();
  const { startPoint, locationProblem, locateDevice, cancelLocation } = useStartPointStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const closeSheet = useCallback(() => {
    cancelLocation();
    setIsSheetOpen(false);
  }, [cancelLocation]);

  const openMapPicker = () => {
    closeSheet();
    navigation.navigate('MapPicker');
  };

  return (
    <>
      <StartPointCard onPress={() => setIsSheetOpen(true)} />
      <AccuracyNotice
        accuracyM={startPoint?.accuracyM}
        actionLabel="Adjust"
        onAction={openMapPicker}
      />
      {isSheetOpen ? (
        <StartPointSheet onPickOnMap={openMapPicker} onClose={closeSheet} />
      ) : (
        <LocationNotice
          problem={locationProblem}
          onRetry={locateDevice}
          onPickOnMap={openMapPicker}
        />
      )}
    </>
  );
}
