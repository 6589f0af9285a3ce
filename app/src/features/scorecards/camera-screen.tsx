import { requireDefined } from '@golf/core';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/context';
import type { CameraHandle, Photo } from '../../services/photos';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { showError } from '../../ui/toasts';

interface CameraScreenProps {
  onPhoto(photo: Photo): void;
  onOpenLibrary(): void;
  onError(): void;
  onBack(): void;
}

const useStyles = createThemedStyles((colors) => ({
  preview: { flex: 1, backgroundColor: colors.band },
  hint: { padding: SPACING.md, backgroundColor: colors.band },
}));

export function CameraScreen({ onPhoto, onOpenLibrary, onError, onBack }: CameraScreenProps): ReactNode {
  const styles = useStyles();
  const { CameraView } = useServices().photos;
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const capture = useMutation({
    mutationFn: () => requireDefined(cameraRef.current, 'cameraRef').takePhoto(),
    onSuccess: (photo) => onPhoto(photo),
    onError: showError,
  });
  return (
    <Screen
      title="Photograph the card"
      layout="fixed"
      onBack={onBack}
      footer={
        <>
          <Button label="Choose from library" variant="secondary" icon={Images} onPress={onOpenLibrary} />
          <Button
            label="Capture"
            icon={Camera}
            isDisabled={!isReady}
            isBusy={capture.isPending}
            onPress={capture.mutate}
          />
        </>
      }
    >
      <View style={styles.preview}>
        <CameraView ref={cameraRef} onReady={() => setIsReady(true)} onError={onError} />
      </View>
      <View style={styles.hint}>
        <Text color="onBandMuted" isCentered>
          Lay the card flat and fill the frame.
        </Text>
      </View>
    </Screen>
  );
}
