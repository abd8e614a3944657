import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Chip } from '../../components/chip.tsx';
import { Column } from '../../components/column.tsx';
import { IconButton } from '../../components/icon-button.tsx';
import { Row } from '../../components/row.tsx';
import { TextField } from '../../components/text-field.tsx';
import type { FormErrors } from './form-errors.ts';

interface PeopleFieldProps {
  people: string[];
  errors: FormErrors;
  onChange: (people: string[]) => void;
}

/** The input edits the last element of `people`, so a name counts whether or not "Add person" is pressed. */
export function PeopleField({ people, errors, onChange }: PeopleFieldProps): ReactNode {
  const addedPeople = people.slice(0, -1);
  const typedPerson = people.at(-1) ?? '';
  const isFull = people.length >= STORY_LIMITS.personCount;
  const canAddPerson = typedPerson.trim() !== '' && !isFull;

  function addPerson(): void {
    if (canAddPerson) {
      onChange([...people, '']);
    }
  }

  return (
    <Column gap="md">
      <TextField
        label="Who will be there?"
        note={isFull ? `Up to ${STORY_LIMITS.personCount}` : undefined}
        icon={Users}
        placeholder={addedPeople.length === 0 ? 'Mom, my teacher' : 'Anyone else?'}
        submitBehavior="submit"
        enterKeyHint="next"
        value={typedPerson}
        error={people.map((_person, personIndex) => errors[`people.${personIndex}`]).find(Boolean)}
        onChangeText={(person) => onChange([...addedPeople, person])}
        onSubmitEditing={addPerson}
        trailing={
          <IconButton label="Add person" icon={Plus} variant="plain" isDisabled={!canAddPerson} onPress={addPerson} />
        }
      />
      {addedPeople.length > 0 && (
        <Row isWrapping>
          {addedPeople.map((person, personIndex) => (
            <Chip
              key={personIndex}
              label={person}
              accessibilityLabel={`Remove ${person}`}
              isSelected
              trailingIcon={X}
              onPress={() => onChange(people.toSpliced(personIndex, 1))}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
