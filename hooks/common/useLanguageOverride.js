import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { setLanguageOverride } from '../../redux/slices/preferencesSlice.js';

/** Shows the app in `language` while the caller is mounted. Null keeps the device's choice. */
export function useLanguageOverride(language) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(setLanguageOverride(language));
    return () => {
      dispatch(setLanguageOverride(null));
    };
  }, [dispatch, language]);
}
