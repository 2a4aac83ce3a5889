import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { t } from '../i18n.js';
import { PurchaseCancelledError } from '../libs/billing/localBilling.js';
import { ServerError } from '../network/errors.js';
import { billingService, unlockPremium } from '../stores/premium.js';
import { showToast } from '../stores/toasts.js';
import { untilSettled } from '../stores/untilSettled.js';

function problemWith({ error, data: isUnlocked }) {
  if (error instanceof PurchaseCancelledError) {
    return t('The purchase was cancelled. Nothing has changed.');
  }
  if (error instanceof ServerError) return error.message;
  if (error) return t('The store could not complete this. Nothing has changed.');
  return isUnlocked === false ? t('There is no current subscription to restore.') : null;
}

/** The plans, `purchase(planId)` and `restore()`. `problem` says why the last one unlocked nothing. */
export function usePaywall() {
  const navigation = useNavigation();
  const plans = useQuery({ queryKey: ['plans'], queryFn: () => billingService().getPlans() });
  const unlocking = useMutation({ mutationFn: unlockPremium });

  function onSuccess(isUnlocked) {
    if (!isUnlocked) return;
    showToast(t('Premium library unlocked'));
    if (navigation.isFocused()) navigation.goBack();
  }

  const unlockWith = (request) => untilSettled(unlocking, request, { onSuccess });

  return {
    plans,
    problem: problemWith(unlocking),
    isBusy: unlocking.isPending,
    purchase: (planId) => unlockWith((billing) => billing.purchase(planId)),
    restore: () => unlockWith((billing) => billing.restore())
  };
}
