import { StyleSheet } from 'react-native';

import { FittedText, Notice, RowFrame, RowGroup, Sheet, Text, ValueRow } from '@/components/ui';

/** Explains one figure. `formula` is `{ title, description, terms, result, resultTone, note }`; a term is `{ operator, label, value }`. */
export function FormulaSheet({ formula, onClose, children }) {
  const { title, description, terms, result, resultTone = 'primary', note } = formula;
  return (
    <Sheet title={title} subtitle={description} onClose={onClose}>
      <RowGroup>
        {terms.map(({ operator, label, value }) => (
          <ValueRow key={label} label={operator ? `${operator} ${label}` : label} value={value} />
        ))}
        <RowFrame isHighlighted style={styles.result}>
          <Text weight={600} tone="primary">{`= ${title}`}</Text>
          <FittedText weight={600} tone={resultTone}>
            {result}
          </FittedText>
        </RowFrame>
      </RowGroup>
      {note && <Notice>{note}</Notice>}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  result: { justifyContent: 'space-between' },
});
