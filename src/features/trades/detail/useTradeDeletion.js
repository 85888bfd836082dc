import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components/ui';
import { findHoldingError } from '@/domain/holding';
import { toMilli } from '@/domain/money';
import { removeTrade } from '@/domain/position';
import { useFormatters } from '@/i18n/useFormatters';
import { formatPrice } from '@/lib/numberFormat';
import { useServices } from '@/services/ServicesContext';
import { useLedgerActions } from '@/store/hooks';

import { closeScreen } from '../../common/navigation';
import { useAsyncAction } from '../../common/useAsyncAction';
import { useConfirmDeletion } from '../../common/useConfirmDeletion';

/** Returns a handler that deletes `trade` after confirmation, or explains why it cannot be deleted. */
export function useTradeDeletion(position, trade) {
  const { t } = useTranslation();
  const { formatError, formatQty } = useFormatters();
  const { confirmAction } = useServices();
  const confirmDeletion = useConfirmDeletion();
  const { deleteTrade } = useLedgerActions();
  const showToast = useShowToast();

  return useAsyncAction(async () => {
    const holdingError = findHoldingError(removeTrade(position, trade.id).trades);
    if (holdingError) {
      await confirmAction({
        title: t('trade.deleteBlockedTitle'),
        message: formatError(holdingError),
        confirmLabel: t('common.ok'),
      });
      return;
    }
    const isConfirmed = await confirmDeletion(
      t(`trade.deleteTitle.${trade.side}`, {
        qty: formatQty(trade.qty),
        price: formatPrice(toMilli(trade.price)),
      }),
    );
    if (!isConfirmed) return;
    // Leaving first keeps the not-found state from showing during the exit animation.
    closeScreen();
    await deleteTrade(trade.securityId, trade.id);
    showToast({ message: t('common.deleted') });
  });
}
