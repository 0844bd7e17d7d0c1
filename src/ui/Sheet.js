import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { use, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SetOpenSheetCountContext } from './SheetProvider';
import { colors, radii } from './theme';

const SHEET_TOP_MARGIN = 12;

// The library's own parts each announce themselves to screen readers as "Bottom Sheet".
const Background = ({ style }) => <View style={[style, styles.background]} />;
const Handle = () => <View style={styles.handle} />;
const DimBackdrop = (props) => (
  <BottomSheetBackdrop
    accessible={false}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.6}
    {...props}
  />
);
const ClearBackdrop = (props) => (
  <DimBackdrop {...props} opacity={1} style={[props.style, styles.clear]} />
);

/** A modal sheet that is open while it is mounted. With no snapPoints it fits its content. */
export default function Sheet({ snapPoints, hasClearBackdrop, onClose, children }) {
  const modalRef = useRef(null);
  const insets = useSafeAreaInsets();
  const setOpenSheetCount = use(SetOpenSheetCountContext);

  useEffect(() => {
    modalRef.current.present();
    setOpenSheetCount((count) => count + 1);
    return () => {
      setOpenSheetCount((count) => count - 1);
      Keyboard.dismiss();
    };
  }, [setOpenSheetCount]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // An unmounted sheet reports the end of its animation too, when its successor can be open already.
  const handleDismiss = () => modalRef.current && onClose();

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      snapPoints={snapPoints}
      enableDynamicSizing={!snapPoints}
      topInset={insets.top + SHEET_TOP_MARGIN}
      keyboardBehavior="extend"
      backdropComponent={hasClearBackdrop ? ClearBackdrop : DimBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      {children}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 8,
    marginBottom: 4,
    borderRadius: 3,
    backgroundColor: colors.track,
  },
  clear: { backgroundColor: 'transparent' },
});
