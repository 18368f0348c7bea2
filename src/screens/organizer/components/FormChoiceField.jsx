import { useController } from 'react-hook-form';

import { Chip, ChipGroup, FieldFrame } from '../../../components';

/** Selects one of `values`, each shown as `getLabel(value)`. */
export function FormChoiceField({
  control,
  name,
  label,
  hint,
  values,
  getLabel,
}) {
  const { field } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {values.map(value => (
          <Chip
            key={value}
            role="radio"
            label={getLabel(value)}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
