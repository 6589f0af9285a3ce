import type { CourseDetail } from '@golf/core';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';

/** The directory's licence requires this credit wherever its data is shown. */
export function CourseAttribution({ courses }: { courses: readonly CourseDetail[] }): ReactNode {
  if (!courses.some((course) => course.isFromDirectory)) return null;
  return (
    <Text variant="caption" color="textMuted">
      Contains data from OpenGolfAPI (opengolfapi.org){'\n'}© OpenStreetMap contributors, ODbL 1.0
    </Text>
  );
}
