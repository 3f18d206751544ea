import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

const REFRESH_INTERVAL_MS = 10_000;

const UNITS = [
  ['days', 86_400_000],
  ['hours', 3_600_000],
  ['minutes', 60_000],
] as const;

export interface ElapsedTime {
  /** Such as "5 min". */
  duration: string;
  /** Such as "5 min ago". */
  relative: string;
}

/** The time since the ISO 8601 `timestamp`, kept current. A time in the future counts as now. */
export function useElapsedTime(timestamp: string): ElapsedTime {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const elapsedMs = nowMs - Date.parse(timestamp);
  const unit = UNITS.find(([, unitMs]) => elapsedMs >= unitMs);
  if (!unit) {
    return { duration: t('time.underMinute'), relative: t('time.justNow') };
  }
  const duration = t(`time.${unit[0]}`, { count: Math.floor(elapsedMs / unit[1]) });
  return { duration, relative: t('time.ago', { duration }) };
}
