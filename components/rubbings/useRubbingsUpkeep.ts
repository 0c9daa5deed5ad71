import { useRootNavigationState } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { resumeDownloads } from '../../store/downloading';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { remindersOf } from '../../store/model/reminders';
import { useScheduleQuery } from '../../store/rubbings';
import { notifications } from '../../store/services/notifications';
import { selectLanguage } from '../../store/settings';
import { useOnWake } from '../ui/useOnWake';
import { openRubbing } from './openRubbing';
import { useToday } from './useToday';

/** Resumes downloads, keeps weeks of notifications scheduled, and opens the viewer when one is tapped. */
export function useRubbingsUpkeep(): void {
  const dispatch = useAppDispatch();
  useOnWake(useCallback(() => dispatch(resumeDownloads()), [dispatch]));

  const enabled = useAppSelector((state) => state.settings.dailyPushEnabled);
  const time = useAppSelector((state) => state.settings.dailyPushTime);
  const language = useAppSelector(selectLanguage);
  const { data: features } = useScheduleQuery(useToday(), { skip: !enabled });
  useEffect(() => {
    // Until a schedule arrives, what is already pending stands.
    if (enabled && !features) return;
    notifications
      .schedule(remindersOf(enabled && features ? features : [], time, language, new Date()))
      .catch(() => {});
  }, [enabled, features, language, time]);

  // A tap that launched the app waits until there is a navigator to go through.
  const navigable = Boolean(useRootNavigationState()?.key);
  useEffect(() => {
    if (navigable) return notifications.onOpened(({ workId, pageIndex }) => openRubbing(workId, pageIndex));
  }, [navigable]);
}
