import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { DOUBLE_TAP_MS } from '../constants/timing.js';
import { t } from '../i18n.js';
import { PurchaseCancelledError } from '../libs/billing/localBilling.js';
import { acceptEntitlement, billingService } from '../stores/premium.js';
import { showToast } from '../stores/toasts.js';

/** The plans, `purchase(planId)` and `restore()`. `problem` says why the last one unlocked nothing. */
export function usePaywall() {
  const navigation = useNavigation();
  const plans = useQuery({ queryKey: ['plans'], queryFn: () => billingService().getPlans() });
  const [problem, setProblem] = useState(null);
  const isUnlocked = useRef(false);

  async function unlockWith(request) {
    // A second tap must not buy again.
    if (isUnlocked.current) return;
    setProblem(null);
    try {
      isUnlocked.current = await acceptEntitlement(await request(billingService()));
    } catch (error) {
      setProblem(
        error instanceof PurchaseCancelledError
          ? t('The purchase was cancelled. Nothing has changed.')
          : t('The store could not complete this. Nothing has changed.')
      );
      return;
    }
    if (!isUnlocked.current) {
      setProblem(t('There is no current subscription to restore.'));
      return;
    }
    showToast(t('Premium library unlocked'));
    // Otherwise the second tap of a double tap would land on a library's Remove button.
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    plans,
    problem,
    purchase: (planId) => unlockWith((billing) => billing.purchase(planId)),
    restore: () => unlockWith((billing) => billing.restore())
  };
}
