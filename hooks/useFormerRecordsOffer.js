import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Routes } from '../constants/routes.js';
import { useFormerAccount } from '../stores/formerRecords.js';

/** Opens the offer to keep or erase a lost account's records, once for each sign-in or start. */
export function useFormerRecordsOffer() {
  const navigation = useNavigation();
  const former = useFormerAccount();
  const offer = useEffectEvent(() => navigation.push(Routes.formerRecords, { former }));
  useEffect(() => {
    if (former?.id) offer();
  }, [former?.id]);
}
