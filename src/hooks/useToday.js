import { useFocusEffect } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useCallback, useMemo, useState } from 'react';
import { useForegroundEffect } from './useForegroundEffect';

function getStartOfToday() {
  return dayjs().startOf('day').valueOf();
}

/** Returns the start of the local day, refreshed on screen focus and app foreground. */
export function useToday() {
  const [startTime, setStartTime] = useState(getStartOfToday);
  const refreshToday = useCallback(() => setStartTime(getStartOfToday()), []);
  useFocusEffect(refreshToday);
  useForegroundEffect(refreshToday);
  return useMemo(() => new Date(startTime), [startTime]);
}
