import { observer } from 'mobx-react-lite';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { Chip } from '../../components/chip.tsx';
import { Column } from '../../components/column.tsx';
import { Row } from '../../components/row.tsx';
import { SymbolIcon } from '../../components/symbol-icon.tsx';
import { SymbolPicture } from '../../components/symbol-picture.tsx';
import { TextField } from '../../components/text-field.tsx';
import { RADII, SPACING } from '../../components/theme.ts';
import { useSymbolCatalog } from '../../components/use-symbol-catalog.ts';

const SITUATION_SUGGESTIONS = [
  { label: 'Haircut', symbolId: 'scissors', situation: 'Getting a haircut' },
  { label: 'New school', symbolId: 'school', situation: 'Starting a new school' },
  { label: 'Flying', symbolId: 'airplane', situation: 'Flying on an airplane' },
  { label: 'Party', symbolId: 'balloon', situation: 'Going to a party' },
  { label: 'Dentist', symbolId: 'tooth', situation: 'Going to the dentist' },
  { label: 'New baby', symbolId: 'baby', situation: 'Meeting the new baby' },
];

interface SituationFieldProps {
  value: string;
  error: string | undefined;
  onChange: (situation: string) => void;
}

export const SituationField = observer(function SituationField({
  value,
  error,
  onChange,
}: SituationFieldProps): ReactNode {
  const { skinTone } = useAppContext().stores.settings.get();
  const catalog = useSymbolCatalog();
  const deferredValue = useDeferredValue(value);
  const matchingSymbolId = deferredValue === '' ? undefined : catalog?.suggest(deferredValue, skinTone)[0];
  return (
    <Column gap="lg">
      <TextField
        label="Situation"
        isLabelHidden
        variant="heading"
        placeholder="Type it, or tap an idea below"
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        value={value}
        error={error}
        onChangeText={onChange}
        leading={<SymbolPicture symbolIds={[matchingSymbolId ?? 'pencil']} tint="sky" style={styles.picture} />}
      />
      <Row isWrapping>
        {SITUATION_SUGGESTIONS.map(({ label, symbolId, situation }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === situation}
            leading={<SymbolIcon symbolId={symbolId} size={20} />}
            onPress={() => onChange(situation)}
          />
        ))}
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({
  picture: { width: 80, height: 80, marginVertical: SPACING.md, borderRadius: RADII.field },
});
