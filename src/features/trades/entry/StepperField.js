import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from '@/components/ui';

import { getInputMode } from '../../common/FormField';

/** A large number field for the form field `name`. Its buttons call `onStep` with -1 or 1. */
export function StepperField({ name, onStep, ...textFieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t(`fields.${name}`)}
      inputMode={getInputMode(name)}
      isLarge
      selectTextOnFocus
      leading={
        <IconButton
          variant="square"
          icon="remove"
          label={t(`tradeEntry.decrease.${name}`)}
          onPress={() => onStep(-1)}
        />
      }
      trailing={
        <IconButton variant="square" icon="add" label={t(`tradeEntry.increase.${name}`)} onPress={() => onStep(1)} />
      }
      {...textFieldProps}
    />
  );
}
