import { LIMITS } from '@golf/core';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { FormField } from '../../ui/form';
import { Column, Panel, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { SPACING } from '../../ui/theme';
import { BLANK_TEE } from './course-draft';
import { toTeeFormValues, type CourseFormOutput, type CourseFormValues } from './course-form';

interface CourseFieldsProps {
  control: Control<CourseFormValues, unknown, CourseFormOutput>;
  /** False for a public course, which keeps its name and town. */
  isNameEditable: boolean;
}

const styles = StyleSheet.create({ fieldRow: { alignItems: 'flex-start' }, removeButton: { marginTop: SPACING.xl } });

export function SharingRow({
  isShared,
  onChange,
}: {
  isShared: boolean;
  onChange(isShared: boolean): void;
}): ReactNode {
  return (
    <Panel>
      <ListRow
        title="Share with friends"
        subtitle={isShared ? 'Your friends can find and play this card.' : 'Only you can find this card.'}
        isMultiSelect
        isSelected={isShared}
        onPress={() => onChange(!isShared)}
      />
    </Panel>
  );
}

export function CourseFields({ control, isNameEditable }: CourseFieldsProps): ReactNode {
  const { createId } = useServices();
  const { fields: tees, append, remove } = useFieldArray({ control, name: 'tees' });
  const { field: sharing } = useController({ control, name: 'isShared' });
  return (
    <>
      {isNameEditable && (
        <Column>
          <FormField control={control} name="name" label="Course name" autoCapitalize="words" />
          <FormField control={control} name="city" label="Town" autoCapitalize="words" />
        </Column>
      )}
      <Section title="Tees">
        {tees.map((tee, index) => (
          <Panel key={tee.id} role="group" aria-label={`Tee ${index + 1}`} isPadded>
            <Row style={styles.fieldRow}>
              <Column isFlexible>
                <FormField control={control} name={`tees.${index}.name`} label="Tee name" autoCapitalize="words" />
              </Column>
              {tees.length > 1 && !tee.isSaved && (
                <View style={styles.removeButton}>
                  <IconButton icon={Trash} label={`Remove tee ${index + 1}`} onPress={() => remove(index)} />
                </View>
              )}
            </Row>
            <Row gap="md" style={styles.fieldRow}>
              <Column isFlexible>
                <FormField control={control} name={`tees.${index}.rating`} label="Rating" inputMode="decimal" />
              </Column>
              <Column isFlexible>
                <FormField control={control} name={`tees.${index}.slope`} label="Slope" inputMode="numeric" />
              </Column>
            </Row>
            {tee.isDoubtful && <Banner message="Check these against the photo." />}
          </Panel>
        ))}
        {tees.length < LIMITS.teesPerCourse && (
          <Button
            label="Add another tee"
            variant="plain"
            icon={Plus}
            onPress={() => append(toTeeFormValues(BLANK_TEE, createId))}
          />
        )}
      </Section>
      <SharingRow isShared={sharing.value} onChange={sharing.onChange} />
    </>
  );
}
