import { showToast } from '../ui/toast';

const SUCCESS = { tone: 'success', icon: 'checkmark-circle' };
const INFORMATION = { tone: 'info', icon: 'information-circle-outline' };

// 'pending' has no toast, because PendingNotice stays on screen for it.
const TOASTS = {
  credited: { ...SUCCESS, message: 'Purchase complete. Your searches are ready.' },
  restored: { ...SUCCESS, message: 'Purchases restored.' },
  cancelled: { ...INFORMATION, message: "Purchase cancelled. You weren't charged." },
  nothingToRestore: { ...INFORMATION, message: 'No purchases to restore.' },
  noSearchesRestored: {
    ...INFORMATION,
    message: 'Purchases restored, but they have no searches left.',
  },
  failed: { tone: 'danger', message: "The purchase didn't go through. Try again." },
  restoreFailed: { tone: 'danger', message: "Can't reach the store. Try again." },
  rejected: {
    tone: 'danger',
    message: "The store didn't confirm this purchase. Your balance is unchanged.",
  },
};

export function showPurchaseOutcome(outcome) {
  if (TOASTS[outcome]) showToast(TOASTS[outcome]);
}
