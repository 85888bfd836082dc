import { useBottomSheet } from '@gorhom/bottom-sheet';

import { RowGroup } from './Card';
import { RadioRow } from './ListRow';
import { Sheet } from './Sheet';
import { FittedText } from './Text';

function OptionRows({ options, value, onChange }) {
  const { close } = useBottomSheet();

  function selectOption(option) {
    onChange(option.value);
    close();
  }

  return (
    <RowGroup>
      {options.map((option) => (
        <RadioRow
          key={option.label}
          title={option.label}
          trailing={
            option.detail && (
              <FittedText variant="body" tone="secondary">
                {option.detail}
              </FittedText>
            )
          }
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
    </RowGroup>
  );
}

/** A sheet that picks one of `options`, each `{ value, label, detail }`, and then closes. */
export function OptionSheet({ title, options, value, onChange, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionRows options={options} value={value} onChange={onChange} />
      {children}
    </Sheet>
  );
}
