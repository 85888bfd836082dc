import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Row, useShowToast } from '@/components/ui';
import { hasSameGrid } from '@/domain/grid';
import { createSecuritySchema } from '@/domain/input/schemas';
import { FIELD_RULES } from '@/domain/limits';
import { getSecurityTitle } from '@/domain/position';
import { useServices } from '@/services/ServicesContext';
import { useLedgerActions } from '@/store/hooks';
import { SPACING } from '@/theme';

import { DeleteButton } from '../../common/DeleteButton';
import { FormScreen, FormScrollView } from '../../common/FormScreen';
import { closeScreen, replaceWithSecurity, returnToSecurities } from '../../common/navigation';
import { useDecimalMark } from '../../common/useDecimalMark';
import { useFormSubmission } from '../../common/useFormSubmission';
import { useSecurityCommands } from '../useSecurityCommands';
import { SecurityFields } from './SecurityFields';

const NEW_SECURITY_VALUES = {
  sharesPerLevel: FIELD_RULES.sharesPerLevel.emptyValue,
  levels: FIELD_RULES.levels.emptyValue,
};

/** Returns the text of each field of `schema`. A missing value or a 0 is an empty field. */
function buildFormValues(schema, security) {
  const values = { ...security, startPrice: security.startPrice?.toFixed(3) };
  return Object.fromEntries(Object.keys(schema.shape).map((fieldName) => [fieldName, String(values[fieldName] || '')]));
}

function RemovalButtons({ position, finishForm }) {
  const { t } = useTranslation();
  const { archived } = position.security;
  // Unsaved edits matter only if the security still exists, so only a deletion skips the discard prompt.
  const { toggleArchived, deleteSecurity } = useSecurityCommands(position, ({ isDeleted }) =>
    isDeleted ? finishForm(returnToSecurities) : returnToSecurities(),
  );
  return (
    <Row gap={SPACING.cardGap}>
      <Button
        variant="outlined"
        tone="text"
        icon={archived ? 'arrow-undo-outline' : 'archive-outline'}
        label={t(archived ? 'common.restore' : 'common.archive')}
        isStretched
        onPress={toggleArchived}
      />
      <DeleteButton onPress={deleteSecurity} />
    </Row>
  );
}

/** Edits the security of `position`, or creates one if it is omitted. */
export function SecurityForm({ position }) {
  const { t } = useTranslation();
  const { confirmAction } = useServices();
  const actions = useLedgerActions();
  const showToast = useShowToast();
  const decimalMark = useDecimalMark();
  const schema = useMemo(() => createSecuritySchema(decimalMark), [decimalMark]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: buildFormValues(schema, position?.security ?? NEW_SECURITY_VALUES),
  });
  const { submitForm, finishForm } = useFormSubmission(form, { onValid: position ? updateSecurity : createSecurity });

  async function createSecurity(values) {
    const { id } = await actions.addSecurity(values);
    finishForm(() => replaceWithSecurity(id));
  }

  function confirmGridChange() {
    return confirmAction({
      title: t('securityForm.gridChangeTitle', { name: getSecurityTitle(position.security) }),
      message: t('securityForm.gridChangeMessage', { count: position.trades.length }),
      confirmLabel: t('securityForm.changeGrid'),
      cancelLabel: t('common.cancel'),
    });
  }

  async function updateSecurity(values) {
    const isReassigningTrades = position.trades.length > 0 && !hasSameGrid(position.security, values);
    if (isReassigningTrades && !(await confirmGridChange())) return;
    await actions.updateSecurity(position.security.id, values);
    showToast({ message: t('common.saved') });
    finishForm(closeScreen);
  }

  return (
    <FormScreen
      title={t(position ? 'securityForm.editTitle' : 'securityForm.newTitle')}
      isSaving={form.formState.isSubmitting}
      onSave={submitForm}
    >
      <FormScrollView>
        <SecurityFields control={form.control} />
        {position && <RemovalButtons position={position} finishForm={finishForm} />}
      </FormScrollView>
    </FormScreen>
  );
}
