import { Badge, FittedText } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { formatSignedPercent } from '@/lib/numberFormat';
import { getProfitTone } from '@/theme';

export function ProfitText({ cents, ...textProps }) {
  const { formatSignedMoney } = useFormatters();
  return (
    <FittedText tone={getProfitTone(cents)} {...textProps}>
      {formatSignedMoney(cents)}
    </FittedText>
  );
}

export function ReturnBadge({ basisPoints }) {
  return <Badge label={formatSignedPercent(basisPoints)} tone={getProfitTone(basisPoints)} />;
}
