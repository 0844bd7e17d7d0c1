import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStartPointStore } from '../appContext';
import { formatDistance } from '../ui/format';
import Notice from '../ui/Notice';
import LocationNotice from './components/LocationNotice';
import StartPointCard from './StartPointCard';
import StartPointSheet from './StartPointSheet';

const MAX_ACCURATE_FIX_M = 200;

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
      {startPoint?.accuracyM > MAX_ACCURATE_FIX_M && (
        <Notice
          message={`Your location may be off by ${formatDistance(startPoint.accuracyM)}, so walking times may be too.`}
          actionLabel="Adjust"
          onAction={openMapPicker}
        />
      )}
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
