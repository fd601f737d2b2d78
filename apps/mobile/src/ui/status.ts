import { useColors } from './theme';

export type Status = 'neutral' | 'positive' | 'negative' | 'warning';

export function useStatusColors(status: Status): { color: string; backgroundColor: string } {
  const colors = useColors();
  if (status === 'neutral') return { color: colors.text, backgroundColor: colors.surfaceSunken };
  return { color: colors[status], backgroundColor: colors[`${status}Surface`] };
}
