import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const SetOpenSheetCountContext = createContext(null);

/** Hosts the sheets, and hides the screens behind an open one from screen readers. */
export default function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
