import type { CourseDetail, Tee } from '@golf/core';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/sheet';
import { showError } from '../../ui/toasts';
import { getCourseKey } from './saved-courses';

interface DeleteTeeButtonProps {
  course: CourseDetail;
  tee: Tee;
  /** Called when `course` has no tee left. */
  onLastTeeDeleted(): void;
}

export function DeleteTeeButton({ course, tee, onLastTeeDeleted }: DeleteTeeButtonProps): ReactNode {
  const { api, queryClient } = useAccount();
  const [isAsking, setIsAsking] = useState(false);
  const isLastTee = course.tees.length === 1;
  const deletion = useMutation({
    mutationFn: async () => {
      await api.courses[':id'].tees[':teeId'].$delete({ param: { id: course.id, teeId: tee.id } });
      if (isLastTee) onLastTeeDeleted();
      else await queryClient.invalidateQueries({ queryKey: getCourseKey(course.id) });
    },
    onError: showError,
    onSettled: () => setIsAsking(false),
  });
  return (
    <>
      <Button label="Delete tee" variant="secondary" icon={Trash} isFlexible onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={isLastTee && course.owner === 'user' ? `Delete ${course.name}?` : `Delete the ${tee.name} tee?`}
          message="Rounds already played on it keep their card."
          confirmLabel="Delete"
          isBusy={deletion.isPending}
          onConfirm={deletion.mutate}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
