import type { CourseDetail, Tee } from '@golf/core';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { useSchemaForm } from '../../ui/form';
import { Screen } from '../../ui/screen';
import { useDiscardConfirmation } from '../../ui/use-discard-confirmation';
import { PhotoViewer } from '../scorecards/photo-viewer';
import { listReadings, type CardSide } from '../scorecards/read-photo';
import { CardStep } from './card-step';
import { CourseAttribution } from './course-attribution';
import { createNewTeesDraft, createOwnTeesDraft, toPartialCard } from './course-draft';
import { CourseFields } from './course-fields';
import { createCourseFormSchema, toTeeFormValues } from './course-form';
import { saveCourse } from './saved-courses';

interface CourseEditorProps {
  /** A public course or the user's own. Omit to create one. */
  course?: CourseDetail;
  /** One of the user's own tees of `course`. Omit to add tees. */
  editedTee?: Tee;
  defaultName?: string;
  /** Photos of the card, whose readings prefill the form. */
  sides?: CardSide[];
  /** Offers to scan the card instead, until something is typed. */
  onScan?(): void;
  onSaved(course: CourseDetail): void;
  onBack(): void;
}

function getCardTitle({ course, editedTee, sides }: CourseEditorProps): string {
  if (sides) return 'Check the card';
  if (!course) return 'Type in a card';
  if (course.tees.length === 0) return 'Finish this card';
  return editedTee ? 'Edit the card' : 'Add a tee';
}

/** Two steps: the pars and hole handicaps, then the tees that share them. */
export function CourseEditor(props: CourseEditorProps): ReactNode {
  const { course, editedTee, defaultName = '', sides = [], onScan, onSaved, onBack } = props;
  const account = useAccount();
  const { createId } = useServices();
  const [initial] = useState(() => {
    const { card, tees } =
      course && editedTee ? createOwnTeesDraft(course, editedTee) : createNewTeesDraft(course, listReadings(sides));
    return { courseId: course?.id ?? createId(), card, tees: tees.map((tee) => toTeeFormValues(tee, createId)) };
  });
  const [card, setCard] = useState(initial.card);
  const [step, setStep] = useState<'card' | 'tees'>('card');
  const form = useSchemaForm({
    schema: createCourseFormSchema(toPartialCard(card)),
    defaultValues: {
      name: course?.name ?? defaultName,
      city: course?.city ?? '',
      isShared: course?.isShared ?? false,
      tees: initial.tees,
    },
    onSubmit: async (values) => {
      const source = sides.length > 0 ? 'scan' : 'typed';
      onSaved(await saveCourse(account, course, { param: { id: initial.courseId }, json: { ...values, source } }));
    },
  });
  const hasUnsavedInput = form.formState.isDirty || card !== initial.card;
  const { requestDiscard, discardSheet } = useDiscardConfirmation(hasUnsavedInput, onBack);

  if (step === 'card') {
    return (
      <CardStep
        overline={course?.name}
        title={getCardTitle(props)}
        actions={
          onScan &&
          !hasUnsavedInput && <IconButton icon={Camera} label="Scan the card instead" color="onBand" onPress={onScan} />
        }
        sides={sides}
        card={card}
        onChange={setCard}
        onNext={() => setStep('tees')}
        onBack={requestDiscard}
      >
        {course && <CourseAttribution courses={[course]} />}
        {discardSheet}
      </CardStep>
    );
  }
  return (
    <Screen
      overline={course?.name}
      title="Tees and ratings"
      onBack={() => setStep('card')}
      footer={
        <>
          <Banner message={form.formError} />
          <Button label="Save course" isBusy={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <PhotoViewer photos={sides.map((side) => side.photo)} />
      <CourseFields control={form.control} isNameEditable={course?.owner !== 'public'} />
    </Screen>
  );
}
