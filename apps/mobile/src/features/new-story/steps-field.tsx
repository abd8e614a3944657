import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type TextInputInstance } from 'react-native';
import { Column } from '../../components/column.tsx';
import { Divider } from '../../components/divider.tsx';
import { FieldError } from '../../components/field-error.tsx';
import { FieldLabel } from '../../components/field-label.tsx';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { MenuButton } from '../../components/menu-button.tsx';
import type { MenuItem } from '../../components/menu-sheet.tsx';
import { Row } from '../../components/row.tsx';
import { TextInput } from '../../components/text-input.tsx';
import { Text } from '../../components/text.tsx';
import type { FormErrors } from './form-errors.ts';

const STEP_PLACEHOLDERS = ['I sit in the big chair', 'We…', 'I…'];

interface StepsFieldProps {
  steps: string[];
  errors: FormErrors;
  onChange: (steps: string[]) => void;
}

export function StepsField({ steps: storedSteps, errors, onChange }: StepsFieldProps): ReactNode {
  const steps = storedSteps.length === 0 ? [''] : storedSteps;
  const inputs = useRef<(TextInputInstance | null)[]>([]);
  const [addedStepIndex, setAddedStepIndex] = useState<number | null>(null);
  const canAddStep = steps.length < STORY_LIMITS.stepCount;

  function addStep(): void {
    setAddedStepIndex(steps.length);
    onChange([...steps, '']);
  }

  function focusNextStep(step: string, stepIndex: number): void {
    if (stepIndex < steps.length - 1) {
      inputs.current[stepIndex + 1]?.focus();
    } else if (canAddStep && step.trim() !== '') {
      addStep();
    } else {
      Keyboard.dismiss();
    }
  }

  function getMenuItems(step: string, stepIndex: number): (MenuItem | false)[] {
    const otherSteps = steps.toSpliced(stepIndex, 1);
    return [
      stepIndex > 0 && {
        title: 'Move up',
        icon: ArrowUp,
        onPress: () => onChange(otherSteps.toSpliced(stepIndex - 1, 0, step)),
      },
      stepIndex < otherSteps.length && {
        title: 'Move down',
        icon: ArrowDown,
        onPress: () => onChange(otherSteps.toSpliced(stepIndex + 1, 0, step)),
      },
      { title: 'Remove step', icon: Trash, color: 'danger', onPress: () => onChange(otherSteps) },
    ];
  }

  return (
    <Column gap="sm">
      <FieldLabel label="Step by step" note={`Up to ${STORY_LIMITS.stepCount}`} />
      <Text variant="callout" color="textSecondary">
        Write it as the child would say it: “I…” or “We…”
      </Text>
      <ListSection>
        {steps.map((step, stepIndex) => (
          <View key={stepIndex}>
            <Divider />
            <Row gap="md">
              <Text variant="bodyStrong" color="textSecondary">
                {stepIndex + 1}
              </Text>
              <TextInput
                ref={(input) => {
                  inputs.current[stepIndex] = input;
                }}
                label={`Step ${stepIndex + 1}`}
                placeholder={STEP_PLACEHOLDERS[stepIndex] ?? STEP_PLACEHOLDERS.at(-1)}
                multiline
                submitBehavior="submit"
                enterKeyHint="next"
                autoFocus={stepIndex === addedStepIndex}
                value={step}
                onChangeText={(text) => onChange(steps.with(stepIndex, text))}
                onSubmitEditing={() => focusNextStep(step, stepIndex)}
              />
              <MenuButton
                label={`Options for step ${stepIndex + 1}`}
                title={`Step ${stepIndex + 1}`}
                items={getMenuItems(step, stepIndex)}
              />
            </Row>
            <FieldError message={errors[`steps.${stepIndex}`]} />
          </View>
        ))}
        {canAddStep && <ListItem title="Add a step" icon={Plus} color="accent" onPress={addStep} />}
      </ListSection>
    </Column>
  );
}
