import { formatBalance, formatDuration } from '../../domain/time/duration';
import { useLocale } from '../../locales/LocaleProvider';
import { AppText, type AppTextProps } from './AppText';

interface DurationTextProps extends AppTextProps {
  minutes: number;
  /** Shows the sign. */
  isBalance?: boolean;
}

/** Shows `7:05`, and is spoken as "7 hours 5 minutes". */
export function DurationText({ minutes, isBalance, ...textProps }: DurationTextProps) {
  const { formatSpokenBalance, formatSpokenDuration } = useLocale();
  const spokenText = isBalance ? formatSpokenBalance(minutes) : formatSpokenDuration(minutes);
  return (
    <AppText isTabular aria-label={spokenText} {...textProps}>
      {isBalance ? formatBalance(minutes) : formatDuration(minutes)}
    </AppText>
  );
}

/** A shortfall is red only once its period is over. */
export function getBalanceTone(
  minutes: number,
  isInProgress: boolean,
): 'positive' | 'negative' | 'text' {
  if (minutes > 0) return 'positive';
  return minutes < 0 && !isInProgress ? 'negative' : 'text';
}
