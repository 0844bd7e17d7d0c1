const { Portal, PortalProvider } = require('@gorhom/portal');
const { useImperativeHandle } = require('react');

// The packaged mock renders a modal in place, where SheetProvider hides it from accessibility queries.
function BottomSheetModal({ ref, children }) {
  useImperativeHandle(ref, () => ({ present: () => undefined }));
  return <Portal>{children}</Portal>;
}

module.exports = {
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
