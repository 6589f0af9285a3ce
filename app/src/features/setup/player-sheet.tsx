import { formatHandicapIndex, handicapIndexTextSchema, nameSchema, type Player } from '@golf/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormField, useSchemaForm } from '../../ui/form';
import { HandicapField } from '../../ui/handicap-field';
import { Sheet } from '../../ui/sheet';

export const playerFormSchema = z.object({ name: nameSchema, handicapIndex: handicapIndexTextSchema });

interface PlayerSheetProps {
  /** Omit to add a guest. */
  player?: Player;
  onSave(values: z.output<typeof playerFormSchema>): Promise<void>;
  onClose(): void;
  /** True when `children` hold unsaved changes. */
  hasOtherChanges?: boolean;
  children?: ReactNode;
}

export function PlayerSheet({ player, onSave, onClose, hasOtherChanges, children }: PlayerSheetProps): ReactNode {
  const form = useSchemaForm({
    schema: playerFormSchema,
    defaultValues: { name: player?.name ?? '', handicapIndex: player ? formatHandicapIndex(player.handicapIndex) : '' },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <Sheet
      title={player?.name ?? 'Add a guest'}
      hasUnsavedInput={form.formState.isDirty || hasOtherChanges}
      onClose={onClose}
      footer={
        <Button label={player ? 'Save player' : 'Add guest'} isBusy={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!player}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('handicapIndex')}
      />
      <HandicapField control={form.control} name="handicapIndex" onSubmitEditing={form.submitForm} />
      <Banner message={form.formError} />
      {children}
    </Sheet>
  );
}
