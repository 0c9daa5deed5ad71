import { router } from 'expo-router';
import type { AppThunk } from '../../store';
import { searched } from '../../store/search';

/** Goes to the dictionary with a character looked up in every script and hand, or with an empty search box. */
export const openDictionary =
  (char = ''): AppThunk =>
  (dispatch) => {
    dispatch(searched({ text: char, script: 'all', calligrapherId: null }));
    router.dismissTo('/');
  };
