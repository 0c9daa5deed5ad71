import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { watchConnection } from '../store/connection';
import { useAppDispatch } from '../store/hooks';
import { useProjectsUpkeep } from './frame/useProjectsUpkeep';
import { useMembershipUpkeep } from './membership/useMembershipUpkeep';
import { useRubbingsUpkeep } from './rubbings/useRubbingsUpkeep';
import { usePageLanguage } from './ui/usePageLanguage';
import { Toast } from './ui/Toast';
import { color, SERIF } from './ui/tokens';

/** The navigator, and all that runs for as long as the app is open. */
export function Shell() {
  const dispatch = useAppDispatch();
  useFonts({ [SERIF]: require('../assets/fonts/DeskSerif.ttf') });
  useEffect(() => dispatch(watchConnection()), [dispatch]);
  usePageLanguage();
  useMembershipUpkeep();
  useProjectsUpkeep();
  useRubbingsUpkeep();
  return (
    <>
      <StatusBar style="dark" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: color.ground } }} />
      <Toast />
    </>
  );
}
