import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStartPointStore } from '../appContext';
import Sheet from '../ui/Sheet';
import SheetHeader from '../ui/SheetHeader';
import { GUTTER } from '../ui/theme';
import PlaceField from './components/PlaceField';
import Shortcuts from './components/Shortcuts';
import Suggestions from './components/Suggestions';

const SNAP_POINTS = ['74%', '100%'];
const MIN_QUERY_LENGTH = 3;

// The text lives inside the sheet: state from outside reaches it a render late and drops characters.
function SheetContent({ onType, onClose, ...actions }) {
  const [text, setText] = useState('');
  const insets = useSafeAreaInsets();
  const query = text.trim();

  const handleChange = (nextText) => {
    setText(nextText);
    onType();
  };

  return (
    <>
      <SheetHeader title="Start point" onClose={onClose} />
      <PlaceField value={text} onChange={handleChange} />
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom + GUTTER }}
      >
        {query.length >= MIN_QUERY_LENGTH ? (
          <Suggestions query={query} {...actions} />
        ) : (
          <Shortcuts {...actions} />
        )}
      </BottomSheetScrollView>
    </>
  );
}

export default function StartPointSheet({ onPickOnMap, onClose }) {
  const { choosePoint, locateDevice, isLocating, locationProblem } = useStartPointStore();
  const [hasRequestedFix, setHasRequestedFix] = useState(false);

  // The fix can also arrive later, when the user returns from Settings.
  const hasFix = hasRequestedFix && !isLocating && !locationProblem;
  useEffect(() => {
    if (hasFix) onClose();
  }, [hasFix, onClose]);

  const handleLocate = () => {
    locateDevice();
    setHasRequestedFix(true);
  };
  const handleChoose = (point) => {
    choosePoint(point);
    onClose();
  };

  return (
    <Sheet snapPoints={SNAP_POINTS} onClose={onClose}>
      <SheetContent
        onChoose={handleChoose}
        onLocate={handleLocate}
        onType={() => setHasRequestedFix(false)}
        onPickOnMap={onPickOnMap}
        onClose={onClose}
      />
    </Sheet>
  );
}
