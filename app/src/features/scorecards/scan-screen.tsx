import { formatCount, type ScorecardReading, type UploadPurpose } from '@golf/core';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAccount } from '../../account/context';
import { createApiClient } from '../../api/client';
import { describeError } from '../../api/errors';
import { useServices } from '../../services/context';
import type { Photo } from '../../services/photos';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Column, Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { openPaywallIfRequired } from '../../ui/toasts';
import { CardArt } from './card-art';
import { PhotoViewer } from './photo-viewer';
import { readPhoto, type CardSide } from './read-photo';
import { usePhotoCapture } from './use-photo-capture';

const UPLOAD_TIMEOUT_MS = 90_000;

const TEXTS_BY_PURPOSE = {
  course: {
    title: 'Add course by scan',
    headline: 'The card does the typing',
    summary: 'Pars, hole handicaps and ratings are read from your photo. You check them before anything is saved.',
    otherSideHint: 'Are there ratings or holes on the other side? Add it too.',
  },
  round: {
    title: 'Upload scorecard',
    headline: 'From pencil to result',
    summary: 'Photograph a filled-in card, check the scores, and the round counts like any other.',
    otherSideHint: 'Is the other nine on the back? Add that side too.',
  },
};

interface ScanScreenProps {
  /** A `course` scan opens the camera at once. */
  purpose: UploadPurpose;
  /** Receives one or two sides. */
  onDone(sides: CardSide[]): void;
  onBack(): void;
}

function describeReading({ pars, tees, players }: ScorecardReading, purpose: UploadPurpose): string {
  const holesText = formatCount(pars.filter((cell) => cell.value !== null).length, 'hole');
  const rowsText = purpose === 'course' ? formatCount(tees.length, 'tee') : formatCount(players.length, 'player');
  return `${holesText} · ${rowsText}`;
}

export function ScanIntroduction({ purpose }: Pick<ScanScreenProps, 'purpose'>): ReactNode {
  const { headline, summary } = TEXTS_BY_PURPOSE[purpose];
  return (
    <Column>
      <CardArt />
      <Text variant="title" role="heading" aria-level={2}>
        {headline}
      </Text>
      <Text color="textMuted">{summary}</Text>
    </Column>
  );
}

function PhotoPanel({ photo, children }: { photo: Photo; children: ReactNode }): ReactNode {
  return (
    <Panel>
      <PhotoViewer photos={[photo]} heightFraction={0.35} />
      {children}
    </Panel>
  );
}

export function ScanScreen({ purpose, onDone, onBack }: ScanScreenProps): ReactNode {
  const colors = useColors();
  const { serverUrl, createId } = useServices();
  const api = createApiClient({ serverUrl, token: useAccount().token, timeoutMs: UPLOAD_TIMEOUT_MS });
  const [sides, setSides] = useState<CardSide[]>([]);
  const upload = useMutation({ mutationFn: (photo: Photo) => readPhoto(api, createId(), purpose, photo) });
  const addSide = (side: CardSide): void => {
    if (sides.length === 0 && side.reading) setSides([side]);
    else onDone([...sides, side]);
  };
  const uploadPhoto = (photo: Photo): void =>
    upload.mutate(photo, { onSuccess: addSide, onError: openPaywallIfRequired });
  const { openCamera, openLibrary, cameraScreen, permissionNotice } = usePhotoCapture(uploadPhoto);
  useEffect(() => {
    if (purpose === 'course') openCamera();
  }, [purpose, openCamera]);
  if (cameraScreen) return cameraScreen;

  const { title, otherSideHint } = TEXTS_BY_PURPOSE[purpose];
  const [firstSide] = sides;
  const sourceButtons = (
    <>
      <Button label="Choose from library" variant="secondary" icon={Images} onPress={openLibrary} />
      <Button label="Take a photo" variant={firstSide ? 'secondary' : 'primary'} icon={Camera} onPress={openCamera} />
    </>
  );
  if (upload.isPending) {
    return (
      <Screen title={title} onBack={onBack}>
        <PhotoPanel photo={upload.variables}>
          <ListRow
            title="Reading the card…"
            subtitle="This takes a few seconds."
            trailing={<ActivityIndicator aria-label="Reading" color={colors.textMuted} />}
          />
        </PhotoPanel>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={firstSide ? <Button label="Next: check the card" onPress={() => onDone(sides)} /> : sourceButtons}
    >
      {permissionNotice}
      {upload.isError && (
        <Banner message={`Upload failed. ${describeError(upload.error)}`}>
          <Button label="Try again" variant="secondary" onPress={() => uploadPhoto(upload.variables)} />
          <Button
            label="Enter by hand"
            variant="secondary"
            onPress={() => addSide({ photo: upload.variables, reading: null })}
          />
        </Banner>
      )}
      {firstSide?.reading ? (
        <>
          <PhotoPanel photo={firstSide.photo}>
            <ListRow
              title="Card read"
              subtitle={describeReading(firstSide.reading, purpose)}
              trailing={<IconButton icon={Trash} label="Remove this photo" onPress={() => setSides([])} />}
            />
          </PhotoPanel>
          <Section title="The other side">
            <Text color="textMuted">{otherSideHint}</Text>
            {sourceButtons}
          </Section>
        </>
      ) : (
        <ScanIntroduction purpose={purpose} />
      )}
    </Screen>
  );
}
