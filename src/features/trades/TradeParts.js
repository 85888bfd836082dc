import { useTranslation } from 'react-i18next';

import { Badge, FittedText, TintedTile } from '@/components/ui';
import { isOppositeSide, isOutOfGrid } from '@/domain/grid';
import { toMilli } from '@/domain/money';

export function SideTile({ side }) {
  const { t } = useTranslation();
  return (
    <TintedTile tone={side}>
      <FittedText variant="label" tone={side}>
        {t(`side.${side}`)}
      </FittedText>
    </TintedTile>
  );
}

/** The "out of grid" and "opposite side" badges that apply to `trade`. */
export function LevelBadges({ trade, gridLevels, variant }) {
  const { t } = useTranslation();
  return (
    <>
      {isOutOfGrid(gridLevels, toMilli(trade.price)) && (
        <Badge variant={variant} tone="warning" label={t('level.outOfGrid')} />
      )}
      {isOppositeSide(trade) && <Badge variant={variant} label={t('level.oppositeSide')} />}
    </>
  );
}
