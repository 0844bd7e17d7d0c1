import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import Notice from './Notice';
import { GUTTER, radii } from './theme';

const TOAST_CONFIG = {
  notice: ({ isVisible, props }) => (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Notice {...props} />
    </View>
  ),
};

/** @param {{message: string, tone?: string, icon?: string}} notice */
export function showToast(notice) {
  Toast.show({ type: 'notice', props: notice });
}

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 6} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: GUTTER,
    borderRadius: radii.control,
    boxShadow: '0 6px 24px black',
  },
});
